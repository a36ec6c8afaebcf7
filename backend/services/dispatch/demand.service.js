import {
  comingHours,
  expectedDemand,
  hourOfWeek,
  surveyZones,
  withDrives,
  zoneOf,
} from './demand.js';

const BOOKINGS_COUNTED_AT_ONCE = 2000;

/** Where bookings come from. It keeps a count for each zone and hour of the week, and nothing else. */
export function createDemandService({ db, clock, placeEdits, routeEngine, areas }) {
  let surveyed = null;
  let routed = null;

  const countNewBookings = () =>
    db.transaction(async (transaction) => {
      const bookings = await db.demand.takeUncounted(BOOKINGS_COUNTED_AT_ONCE, transaction);
      const tallies = bookings
        .filter(({ pickup }) => pickup)
        .map(({ createdAt, pickup }) => ({ hour: hourOfWeek(createdAt), zone: zoneOf(pickup) }));
      await db.demand.addToCounts(tallies, transaction);
    });

  async function surveyMap() {
    const places = await placeEdits.mapPlaces();
    if (surveyed?.places !== places) surveyed = { places, survey: surveyZones(places) };
    return surveyed.survey;
  }

  /** Routing the whole town takes seconds, so it is done again only when a zone or its spot changes. */
  async function drivesBetween(zones) {
    const key = zones.map(({ spot }) => [spot.lat, spot.lng]).join(' ');
    if (routed?.key !== key) {
      const spots = zones.map(({ spot }) => spot);
      routed = { key, drives: await routeEngine.drivesToEach(spots, spots) };
    }
    return routed.drives;
  }

  async function expected() {
    const counts = await db.demand.readCounts(comingHours(clock.now()));
    const zones = expectedDemand({
      survey: await surveyMap(),
      counts,
      areas: await areas.active(),
    });
    return withDrives(zones, await drivesBetween(zones));
  }

  return { countNewBookings, expected };
}
