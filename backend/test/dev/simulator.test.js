import { localDay } from '@tyari/common/cityTime.js';
import { metresBetween } from '@tyari/common/geo.js';
import { HOUR, MINUTE } from '@tyari/common/limits.js';
import { randomLcg } from 'd3-random';
import { standInMap } from '../../../dev/maps/standInMap.js';
import { figuresOf } from '../../../dev/simulator/figures.js';
import { SHAPES } from '../../../dev/simulator/inventedDemand.js';
import { readOptions } from '../../../dev/simulator/options.js';
import { RULES } from '../../../dev/simulator/rules.js';
import { inventedScenario, pastScenario } from '../../../dev/simulator/scenarios.js';
import { playDay, scriptDay } from '../../../dev/simulator/virtualDay.js';
import { TORARICA } from '../../../test/support/places.js';
import { startWorld } from '../../../test/support/jestWorld.js';

const map = standInMap();

describe('on the sketch', () => {
  let scenario;
  beforeAll(async () => {
    scenario = await inventedScenario(map, { perHour: [110, 110, 110], shape: SHAPES.mixed });
  });

  function play(ruleName, script) {
    const { town, demandAt } = scenario;
    const rule = RULES[ruleName](town, demandAt);
    return playDay({ town, script, fleetSize: script.starts.length, rule });
  }

  test('one car fetches the first of two riders, and the second gives up', () => {
    const { places, drive } = scenario.town;
    const [start, pickup, dropoff] = places;
    const booking = { createdAt: 0, pickup, dropoff, boardMs: MINUTE, payMs: MINUTE };
    const day = play('Oldest ride first', { bookings: [booking, booking], starts: [start] });

    const [fetch, carry] = [drive(start, pickup), drive(pickup, dropoff)];
    expect(figuresOf([day])).toMatchObject({
      served: 0.5,
      meanWait: expect.closeTo(fetch.seconds / 60),
      empty: expect.closeTo(fetch.metres / (fetch.metres + carry.metres)),
    });
  });

  test('in a rush, the planner picks up the most riders within ten minutes', () => {
    const random = randomLcg(597);
    const { town, bookingsOf } = scenario;
    const script = scriptDay({ town, bookings: bookingsOf(random), mostCars: 25, random });
    const [oldest, closest, planner] = Object.keys(RULES).map(
      (name) => figuresOf([play(name, script)]).withinTenMinutes,
    );

    expect(planner).toBeGreaterThan(closest);
    expect(planner).toBeGreaterThan(1.5 * oldest);
  });
});

test('a past day has its bookings at their time, and a retry after no_driver counts once', async () => {
  const world = await startWorld({ now: Date.parse('2027-01-08T10:00:00Z') });
  try {
    const rider = await world.addRider();
    await rider.book();
    await world.advance(4 * MINUTE);
    await rider.book();
    await (await world.addRider()).book();

    const past = (day) => pastScenario(map, { day, databaseUrl: world.databaseUrl });
    const bookings = (await past(localDay(world.clock.now()))).bookingsOf();
    expect(bookings.map(({ createdAt }) => createdAt)).toEqual([7 * HOUR, 7 * HOUR + 4 * MINUTE]);
    expect(metresBetween(bookings[0].pickup, TORARICA)).toBeLessThan(200);
    await expect(past('2027-01-07')).rejects.toThrow('No rides were booked on 2027-01-07');
  } finally {
    await world.stop();
  }
});

describe('options', () => {
  test.each([
    ['25', [25]],
    [' 15, 20,25,', [15, 20, 25]],
    ['15-35', [15, 20, 25, 30, 35]],
    ['4 - 6', [4, 5, 6]],
  ])('--cars "%s"', (text, sizes) => {
    expect(readOptions(['--cars', text]).cars).toEqual(sizes);
  });

  test.each([
    ['--cars many', '"cars" must be sizes from 1 to 500'],
    ['--cars 0-9000', '"cars" must be sizes from 1 to 500'],
    ['--day 2027-02-30', '"day" must be a date'],
    ['--day friday', '"day" must be a date'],
    ['--day 2027-01-08 --load rush', '"load" is for invented demand'],
    ['--fleet 3', "Unknown option '--fleet'"],
  ])('%s is refused', (args, message) => {
    expect(() => readOptions(args.split(' '))).toThrow(message);
  });
});
