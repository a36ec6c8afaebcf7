import { MAX_LENGTH } from '@tyari/common/limits.js';
import { OTHER_NAMES } from '../../data/otherNames.js';
import { nameKey, nameWords } from '../search/words.js';

const NAME_TAGS = [
  'name',
  'name:nl',
  'name:en',
  'name:srn',
  'brand',
  'official_name',
  'short_name',
  'alt_name',
  'loc_name',
  'old_name',
];
const ROOM_FOR_HOUSE_NUMBER = 10;

const spaced = (name) => ` ${nameWords(name).join(' ')}`;
const ENDS_OF_NAMES = Object.entries(OTHER_NAMES).map(([end, others]) => [spaced(end), others]);

/** Every name in a feature's tags, the main one first. Each is short enough to book with. */
export const namesIn = (tags) =>
  NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? [])
    .map((name) =>
      name
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, MAX_LENGTH.placeLabel - ROOM_FOR_HOUSE_NUMBER),
    )
    .filter(nameKey);

function localNamesOf(name) {
  const words = spaced(name);
  // The extension of a renamed street went by the old name too.
  const lead = words.startsWith(' verlengde ') ? 'Verlengde ' : '';
  return ENDS_OF_NAMES.filter(([end]) => words.endsWith(end)).flatMap(([, others]) =>
    others.map((other) => lead + other),
  );
}

/** The names that really differ from the main one, each once. */
export function otherThan(mainName, names) {
  const byKey = new Map(names.map((name) => [nameKey(name), name]));
  byKey.delete(nameKey(mainName));
  return [...byKey.values()];
}

/** The given other names and those that locals use. */
export const aliasesOf = (name, given) => otherThan(name, [...given, ...localNamesOf(name)]);
