import { UTC_OFFSET_HOURS } from '@tyari/common/cityTime.js';
import { METRES_PER_DEGREE } from '@tyari/common/geo.js';
import { DAY, HOUR } from '@tyari/common/limits.js';

const ZONE_METRES = 500;
const DISTRICT_METRES = 1500;
const HOURS_PER_PART_OF_DAY = 3;
const SPOTS_ALONG = 5;
const DAYS_FROM_MONDAY_TO_1970 = 3;

/**
 * The kinds of thing that make a drive slower or quicker. `spread` is how much one is thought to
 * matter before any drive has shown it: 0.05 is about 5%. One with `lastsMs` fades in that time.
 * The ids are stored, so a kind whose meaning changes needs a new one.
 */
const KINDS = {
  city: { id: 1, spread: 0.3 },
  lastHour: { id: 2, spread: 0.07, lastsMs: 2 * HOUR },
  lastDay: { id: 3, spread: 0.05, lastsMs: 2 * DAY },
  hourOfDay: { id: 4, spread: 0.1 },
  hourOfWorkdayOrWeekend: { id: 5, spread: 0.1 },
  hourFromMonday: { id: 6, spread: 0.05 },
  length: { id: 7, spread: 0.15 },
  roadSpeed: { id: 8, spread: 0.05 },
  windingness: { id: 9, spread: 0.2 },
  startZone: { id: 10, spread: 0.05 },
  endZone: { id: 11, spread: 0.05 },
  zoneCrossed: { id: 12, spread: 0.1 },
  districtByDirection: { id: 13, spread: 0.2 },
  districtByPartOfDay: { id: 14, spread: 0.1 },
  districtLately: { id: 15, spread: 0.1, lastsMs: 2 * HOUR },
};

/** One whole number for a kind and up to three values, each of which wraps round at 4,096. */
const keyOf = ({ id }, a, b, c) =>
  ((id * 4096 + (a & 4095)) * 4096 + (b & 4095)) * 4096 + (c & 4095);

/** A trait is one thing that is true of a drive, or of a `share` of it. */
const trait = (kind, share, a = 0, b = 0, c = 0) => ({ kind, share, key: keyOf(kind, a, b, c) });

/** Shares a value between the whole numbers on either side, so that times never jump. */
function between(kind, value, { wrapAt = Infinity, group } = {}) {
  const below = Math.floor(value);
  return [
    trait(kind, below + 1 - value, below % wrapAt, group),
    trait(kind, value - below, (below + 1) % wrapAt, group),
  ];
}

const hourFromMonday = (at) => (at / HOUR + UTC_OFFSET_HOURS + DAYS_FROM_MONDAY_TO_1970 * 24) % 168;
const weekendAt = (hour) => Number(hour >= 5 * 24);

/** What all drives that start at the time `at` have in common. */
export function traitsOfMoment(at) {
  const hour = hourFromMonday(at);
  return [
    trait(KINDS.city, 1),
    trait(KINDS.lastHour, 1),
    trait(KINDS.lastDay, 1),
    ...between(KINDS.hourOfDay, hour, { wrapAt: 24 }),
    ...between(KINDS.hourOfWorkdayOrWeekend, hour, { wrapAt: 24, group: weekendAt(hour) }),
    ...between(KINDS.hourFromMonday, hour, { wrapAt: 168 }),
  ];
}

/** Metres east and north on a grid that is square enough anywhere, and fixed for a whole town. */
function onGrid({ lat, lng }, nearLat) {
  const narrowing = Math.cos((Math.round(nearLat / 10) * 10 * Math.PI) / 180);
  return { x: lng * narrowing * METRES_PER_DEGREE, y: lat * METRES_PER_DEGREE };
}

const inSquareOf = (metres) => (kind, share, spot, group) =>
  trait(kind, share, Math.floor(spot.x / metres), Math.floor(spot.y / metres), group);
const [inZone, inDistrict] = [ZONE_METRES, DISTRICT_METRES].map(inSquareOf);

/** What sets one drive apart. It goes by the straight line, since a matrix of drives has no paths. */
export function traitsOfDrive({ from, to, metres, seconds }, at) {
  const [start, end] = [onGrid(from, from.lat), onGrid(to, from.lat)];
  const [east, north] = [end.x - start.x, end.y - start.y];
  const direction = Math.round((Math.atan2(north, east) / Math.PI) * 4) & 7;
  const hour = hourFromMonday(at);
  const partOfDay = Math.floor((hour % 24) / HOURS_PER_PART_OF_DAY) * 2 + weekendAt(hour);

  const traits = [
    ...between(KINDS.length, 2 * Math.log2(1 + metres / 100)),
    ...between(KINDS.roadSpeed, metres / (seconds + 1)),
    ...between(KINDS.windingness, 4 * Math.log2((metres + 100) / (Math.hypot(east, north) + 100))),
    inZone(KINDS.startZone, 1, start),
    inZone(KINDS.endZone, 1, end),
  ];
  const share = 1 / SPOTS_ALONG;
  for (let along = share / 2; along < 1; along += share) {
    const spot = { x: start.x + east * along, y: start.y + north * along };
    traits.push(
      inZone(KINDS.zoneCrossed, share, spot),
      inDistrict(KINDS.districtByDirection, share, spot, direction),
      inDistrict(KINDS.districtByPartOfDay, share, spot, partOfDay),
      inDistrict(KINDS.districtLately, share, spot),
    );
  }
  return traits;
}
