import { isInsideAreas, metresBetween } from '@tyari/common/geo.js';
import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { worldPerTest } from '../../../test/support/jestWorld.js';
import { northOf, TORARICA } from '../../../test/support/places.js';
import { hourOfWeek, zoneOf } from '../../services/waiting/demand.js';
import { planMoves } from '../../services/waiting/moves.js';
import { chooseStand } from '../../services/waiting/stands.js';
import { createZoneTimer } from '../../services/waiting/zoneTimes.js';

const at = (metres, more) => ({ ...northOf(TORARICA, metres), label: `at ${metres}`, ...more });

/** One straight road, which takes a start `secondsToRoad` to get onto. It notes each start. */
function straightRoad() {
  const starts = [];
  const driveOf = (from, to) => ({
    seconds: (from.secondsToRoad ?? 0) + metresBetween(from, to) / 6,
  });
  return {
    starts,
    async drivesToEach(cars, pins) {
      starts.push(...cars.map(({ label }) => label));
      return pins.map((pin) => cars.map((car) => driveOf(car, pin)));
    },
  };
}

describe('moves, with bookings at two ends of a road', () => {
  const zones = [0, 500, 3000].map((metres) => ({
    spot: at(metres),
    stand: at(metres),
    share: metres === 500 ? 0 : 0.5,
  }));

  async function adviceFor(...cars) {
    const moves = planMoves(await createZoneTimer(straightRoad())({ cars, zones }));
    return [...moves].map(({ place }) => place?.label ?? 'stay').slice(0, 2);
  }

  test('of three cars at one end, one goes to the other', async () => {
    expect(await adviceFor(at(500), at(0), at(0))).toEqual(['at 3000', 'stay']);
  });

  test.each([
    ['waits near', at(2900)],
    ['is on its way to', at(500, { waitAt: at(3000) })],
    ['is finishing a trip at', at(3000, { freeAt: new Date() })],
  ])('none goes if another car %s the other end', async (_name, other) => {
    expect(await adviceFor(at(0), at(0), other)).toEqual(['stay', 'stay']);
  });

  test('a car is routed again only once it has moved', async () => {
    const road = straightRoad();
    const withSecondsToZones = createZoneTimer(road);
    for (const metres of [1000, 1005, 2000])
      await withSecondsToZones({ cars: [at(metres)], zones });
    expect(road.starts).toEqual(['at 0', 'at 500', 'at 3000', 'at 1000', 'at 2000']);
  });
});

test.each([
  [5, 'at 200'],
  [40, 'at 100'],
])('with the fuel station %i s off the road, cars wait %s', async (secondsToRoad, label) => {
  const points = [
    at(0, { category: 'street', secondsToRoad: 30 }),
    at(100, { category: 'shop' }),
    at(200, { category: 'fuel', secondsToRoad }),
  ];
  const around = [at(-900), at(900)];
  expect(await chooseStand({ points, around, routeEngine: straightRoad() })).toMatchObject({
    label,
  });
});

describe('on the server', () => {
  const world = worldPerTest();
  const LEONSBERG = { lat: 5.8696, lng: -55.1005 };
  const waitAtOf = async (driver) => (await ok(driver.get('/driver/shift'))).shift.waitAt;

  async function advisedDriver() {
    const driver = await world.addDriver({ at: LEONSBERG });
    await world.advance(0);
    return { driver, place: await waitAtOf(driver) };
  }

  async function after(ms, driver, { lat, lng }) {
    world.clock.advance(ms);
    await ok(driver.post('/driver/location', { lat, lng }));
    await world.advance(0);
    return waitAtOf(driver);
  }

  test('on day one, a driver at the edge of town is sent to a named place in it, and ops see that', async () => {
    const ops = await world.addOps();
    const { place } = await advisedDriver();

    expect(place).toMatchObject({ label: expect.stringMatching(/\w/) });
    expect(isInsideAreas(place, await world.services.areas.active())).toBe(true);
    expect(metresBetween(place, TORARICA)).toBeLessThan(metresBetween(LEONSBERG, TORARICA) - 2000);
    expect((await ok(ops.get('/ops/live'))).shifts).toMatchObject([{ waitAt: place }]);
  });

  test('advice stands while other cars come, and ends on arrival', async () => {
    const { driver, place } = await advisedDriver();
    const other = await world.addDriver({ at: { lat: place.lat, lng: place.lng } });
    expect(await after(MINUTE, driver, LEONSBERG)).toEqual(place);

    await ok(other.put('/driver/shift', { onShift: false }));
    expect(await after(20 * MINUTE, driver, LEONSBERG)).toEqual(place);
    expect(await after(5 * MINUTE, driver, place)).not.toEqual(place);
  });

  test.each([
    ['a ride', async () => (await world.addRider()).book()],
    ['a break', (driver) => ok(driver.patch('/driver/shift', { pause: 'break' }))],
    ['the end of the shift', (driver) => ok(driver.put('/driver/shift', { onShift: false }))],
  ])('advice ends at once with %s, and is not kept', async (_name, act) => {
    const { driver, place } = await advisedDriver();
    expect(place).not.toBeNull();
    await act(driver);
    expect(await waitAtOf(driver)).toBeNull();

    await world.advance(0);
    expect(await world.sql('SELECT wait_at FROM drivers')).toEqual([{ wait_at: null }]);
  });

  test('a car with no range to spare is sent nowhere', async () => {
    const driver = await world.addDriver({ at: LEONSBERG });
    await ok(driver.patch('/driver/shift', { batteryPercent: 11 }));
    expect(await after(0, driver, LEONSBERG)).toBeNull();
  });

  test('a booking is counted once, by zone and hour of the week, though two servers count', async () => {
    const servers = [world, await world.addServer()];
    const countOnBoth = () => Promise.all(servers.map((s) => s.services.demand.countNewBookings()));
    for (const rider of [await world.addRider(), await world.addRider()]) {
      await rider.book();
      await countOnBoth();
    }

    expect(await world.sql('SELECT * FROM booking_counts')).toEqual([
      { hour_of_week: hourOfWeek(world.clock.now()), zone: zoneOf(TORARICA), bookings: 2 },
    ]);
  });

  test('past bookings outweigh the map, at their time of the week only', async () => {
    await world.sql('INSERT INTO booking_counts VALUES ($hour, $zone, 900)', {
      hour: hourOfWeek(world.clock.now()),
      zone: zoneOf(LEONSBERG),
    });
    async function metresFromBusiestAfter(ms) {
      world.clock.advance(ms);
      const [busiest] = (await world.services.demand.expected()).sort((a, b) => b.share - a.share);
      return metresBetween(busiest.spot, LEONSBERG);
    }

    expect(await metresFromBusiestAfter(7 * DAY)).toBeLessThan(700);
    expect(await metresFromBusiestAfter(HOUR)).toBeGreaterThan(5000);
  });
});
