import { chunk, uniqBy } from 'es-toolkit/array';

const UNREACHABLE_SECONDS = 3600;
// Each takes a search of the whole town, and quotes must not queue behind many.
const STARTS_ROUTED_AT_ONCE = 4;

/** Turns `drives[to][from]` into the seconds from one start to every end. */
export const secondsFrom = (drives, from) =>
  drives.map((toOne) => toOne[from]?.seconds ?? UNREACHABLE_SECONDS);

/** To about 100 m, since a parked car's position wanders. */
const keyOf = ({ lat, lng }) => `${lat.toFixed(3)} ${lng.toFixed(3)}`;

const startOf = (each) => each.spot ?? each.waitAt ?? each;

/**
 * Gives a function that adds `secondsTo` to `{ cars, zones }`, as `planMoves` needs them. It routes
 * only from the places that were not in its last call.
 */
export function createZoneTimer(routeEngine) {
  let last = { zonesKey: null, times: new Map() };

  return async function withSecondsToZones({ cars, zones }) {
    const spots = zones.map(startOf);
    const starts = uniqBy([...spots, ...cars.map(startOf)], keyOf);
    const zonesKey = spots.map(keyOf).join();
    const known = last.zonesKey === zonesKey ? last.times : new Map();

    const unrouted = starts.filter((start) => !known.has(keyOf(start)));
    for (const some of chunk(unrouted, STARTS_ROUTED_AT_ONCE)) {
      const drives = await routeEngine.drivesToEach(some, spots);
      some.forEach((start, from) => known.set(keyOf(start), secondsFrom(drives, from)));
    }

    last = { zonesKey, times: new Map(starts.map(keyOf).map((key) => [key, known.get(key)])) };
    const timed = (each) => ({ ...each, secondsTo: known.get(keyOf(startOf(each))) });
    return { cars: cars.map(timed), zones: zones.map(timed) };
  };
}
