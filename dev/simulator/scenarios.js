// A scenario gives the `town`, `bookingsOf(random)` for one day, and `demandAt(ms)`: what the
// planner expects at that time of the day.
import { momentAt } from '@tyari/common/cityTime.js';
import { DAY, HOUR } from '@tyari/common/limits.js';
import { randomLcg } from 'd3-random';
import { memoize } from 'es-toolkit/function';
import { connectDatabase } from '../../backend/config/database.js';
import { assertMigrated } from '../../backend/config/migrator.js';
import { comingHours, expectedDemand, zoneOf } from '../../backend/services/waiting/demand.js';
import { groupBy } from '../../backend/utils/groupBy.js';
import { FIRST_SERVICE_AREA } from '../../backend/migrations/006-first-service-area.js';
import { defineModels } from '../../backend/models/index.js';
import { later } from '../../backend/utils/clock.js';
import { SetupError } from '../../backend/utils/setupError.js';
import { inventBookings, tripInventor } from './inventedDemand.js';
import { openTown } from './town.js';

/** About what a month adds up to in two ordinary hours of the week. */
const BOOKINGS_IN_HISTORY = 400;

/** The expected `zones`, and `secondsFrom(spot)`, which gives the drive to each of them. */
function demandIn({ survey, areas, spotNearest, drive }, counts) {
  const zones = expectedDemand({ survey, areas, counts });
  const spots = zones.map(({ stand, spot }) => stand ?? spotNearest(spot));
  const secondsFrom = memoize((from) => spots.map((to) => drive(from, to).seconds));
  return {
    zones: zones.map((zone, index) => ({ ...zone, secondsTo: secondsFrom(spots[index]) })),
    secondsFrom,
  };
}

/** The history has the day's shape, but not its crowd: an event takes the planner by surprise. */
export async function inventedScenario(map, { perHour, shape, hasHistory }) {
  const town = await openTown(map, [{ polygon: FIRST_SERVICE_AREA }]);
  const inventTrip = tripInventor(town, { ...shape, fromCrowd: 0 }, randomLcg(0));
  const history = Array.from({ length: hasHistory ? BOOKINGS_IN_HISTORY : 0 }, inventTrip);
  const byZone = groupBy(history, ({ pickup }) => zoneOf(pickup));
  const demand = demandIn(town, new Map([...byZone].map(([zone, trips]) => [zone, trips.length])));
  return {
    town,
    bookingsOf: (random) => inventBookings({ town, perHour, shape, random }),
    demandAt: () => demand,
  };
}

async function readDay(databaseUrl, midnight) {
  await assertMigrated(databaseUrl);
  const db = defineModels(connectDatabase(databaseUrl));
  const countsAt = (hour) => db.demand.readCounts(comingHours(later(midnight, hour * HOUR)));
  try {
    return {
      areas: await db.ServiceArea.findAll({ where: { active: true }, raw: true }),
      trips: await db.demand.readWantedTrips(midnight, later(midnight, DAY)),
      hourlyCounts: await Promise.all(Array.from({ length: 24 }, (_, hour) => countsAt(hour))),
    };
  } finally {
    await db.close();
  }
}

/** Each pickup and drop-off moves to the town's nearest spot, so no address is ever cached. */
export async function pastScenario(map, { day, databaseUrl }) {
  const midnight = momentAt(day);
  const { areas, trips, hourlyCounts } = await readDay(databaseUrl, midnight);
  if (trips.length === 0) throw new SetupError(`No rides were booked on ${day}.`);
  if (areas.length === 0) throw new SetupError('No service area is switched on.');

  const town = await openTown(map, areas);
  const bookings = trips.map(({ createdAt, pickup, dropoff }) => ({
    createdAt: createdAt - midnight,
    pickup: town.spotNearest(pickup),
    dropoff: town.spotNearest(dropoff),
  }));
  const hourlyDemand = hourlyCounts.map((counts) => demandIn(town, counts));
  return {
    town,
    bookingsOf: () => bookings,
    demandAt: (ms) => hourlyDemand[Math.floor((ms % DAY) / HOUR)],
  };
}
