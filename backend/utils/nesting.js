// A GeoJSON collection of collections, the deepest input that we take, has a dozen levels.
const MOST_LEVELS = 32;

/** JSON.parse takes any depth, but whatever walks its result later would run out of stack. */
export const nestsTooDeep = (value, levelsLeft = MOST_LEVELS) =>
  typeof value === 'object' &&
  value !== null &&
  (levelsLeft === 0 || Object.values(value).some((inner) => nestsTooDeep(inner, levelsLeft - 1)));
