import { isEqual } from 'es-toolkit/predicate';
import { comingHours, expectedDemand, hourOfWeek, surveyZones, zoneOf } from './demand.js';

const BOOKINGS_COUNTED_AT_ONCE = 2000;

/** Where bookings come from. It keeps a count for each zone and hour of the week, and nothing else. */
export function createDemandService({ db, clock, placeEdits, routeEngine, areas }) {
  let surveyed = null;

  const countNewBookings = () =>
    db.transaction(async (transaction) => {
      const bookings = await db.demand.takeUncounted(BOOKINGS_COUNTED_AT_ONCE, transaction);
      const tallies = bookings
        .filter(({ pickup }) => pickup)
        .map(({ createdAt, pickup }) => ({ hour: hourOfWeek(createdAt), zone: zoneOf(pickup) }));
      await db.demand.addToCounts(tallies, transaction);
    });

  /** The zones where the next booking may come from. The map is surveyed again only after an edit. */
  async function expected() {
    const map = { mapPlaces: await placeEdits.mapPlaces(), areas: await areas.active() };
    const isAsSurveyed = isEqual(map, surveyed?.map);
    const survey = isAsSurveyed ? surveyed.survey : await surveyZones({ ...map, routeEngine });
    surveyed = { map, survey };
    const counts = await db.demand.readCounts(comingHours(clock.now()));
    return expectedDemand({ survey, counts, areas: map.areas });
  }

  return { countNewBookings, expected };
}
