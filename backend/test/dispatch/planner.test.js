import { CITY_CENTRE } from '@tyari/common/city.js';
import { metresBetween } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import fc from 'fast-check';
import { northOf } from '../../../test/support/places.js';
import { planRides } from '../../services/dispatch/planner.js';
import { createRoadPlanner } from '../../services/dispatch/roadPlanner.js';

const now = new Date('2027-01-08T12:00:00Z');
const inSeconds = (seconds) => new Date(+now + seconds * SECOND);
const TRIP = { tripMetres: 4500, tripSeconds: 600 };
const SEARCH = { seed: 597, numRuns: 300 };

const near = (degrees) => fc.integer({ min: -8000, max: 8000 }).map((n) => degrees + n / 100_000);
const position = { lat: near(CITY_CENTRE.lat), lng: near(CITY_CENTRE.lng) };
const moment = (min, max) => fc.integer({ min, max }).map(inSeconds);
const numbered = (key, shape, maxLength) =>
  fc
    .array(fc.record(shape), { maxLength, size: 'max' })
    .map((items) => items.map((item, index) => ({ ...item, [key]: index })));

const anyFleet = fc.record({
  rides: numbered(
    'id',
    {
      pickup: fc.record(position),
      createdAt: moment(-420, 0),
      deadlineAt: moment(-5, 180),
      barredDriverIds: fc.array(fc.nat(3), { maxLength: 2 }),
      isStranded: fc.boolean(),
    },
    8,
  ).map((rides) => rides.map((ride) => ({ ...ride, ...TRIP }))),
  cars: numbered('driverId', { ...position, freeAt: fc.option(moment(-90, 200), { freq: 2 }) }, 20),
});

/** Roads with erratic detours, on which one pair in ten has no route. */
function driveOf(car, pickup) {
  const metres = Math.round(metresBetween(car, pickup));
  return metres % 10 === 1 ? null : { metres, seconds: Math.ceil(metres / (3 + (metres % 7))) };
}

const planInFull = ({ rides, cars }) => {
  const drives = rides.map(({ pickup }) => cars.map((car) => driveOf(car, pickup)));
  return planRides({ rides, cars, drives, now });
};

/** Checks each ride, given its match and the drive of the nearest car that it could have had idle. */
function holdsForEveryRide(check) {
  const property = fc.property(anyFleet, ({ rides, cars }) => {
    const matches = planInFull({ rides, cars });
    const leftIdle = cars.filter((car) => !car.freeAt && matches.every((m) => m.car !== car));
    for (const ride of rides) {
      const drives = leftIdle
        .filter(({ driverId }) => !ride.barredDriverIds.includes(driverId))
        .map((car) => driveOf(car, ride.pickup)?.seconds ?? Infinity);
      check({ match: matches.find((m) => m.ride === ride), idleSeconds: Math.min(...drives) });
    }
  });
  fc.assert(property, SEARCH);
}

describe('in every plan', () => {
  test('a ride has at most one car, and a car at most one ride', () => {
    const property = fc.property(anyFleet, (fleet) => {
      const parties = planInFull(fleet).flatMap(({ ride, car }) => [ride, car]);
      expect(new Set(parties).size).toBe(parties.length);
    });
    fc.assert(property, SEARCH);
  });

  test('the car can get there, and is not barred from the ride', () =>
    holdsForEveryRide(({ match }) => {
      if (!match) return;
      expect(driveOf(match.car, match.ride.pickup)).not.toBeNull();
      expect(match.ride.barredDriverIds).not.toContain(match.car.driverId);
    }));

  test('no car left idle is nearer, and no ride goes without while one is left idle', () =>
    holdsForEveryRide(({ match, idleSeconds }) => {
      expect(match?.pickupSeconds ?? Infinity).toBeLessThanOrEqual(idleSeconds);
    }));

  test('a car that is waited for wins by a minute, is free in time and is not overdue', () =>
    holdsForEveryRide(({ match, idleSeconds }) => {
      if (!match?.car.freeAt) return;
      expect(match.pickupSeconds + 60).toBeLessThanOrEqual(idleSeconds);
      expect(Math.max(match.car.freeAt, now)).toBeLessThan(+match.ride.deadlineAt);
      expect(+match.car.freeAt).toBeGreaterThanOrEqual(+inSeconds(-60));
    }));
});

describe('on one straight road', () => {
  const at = (metres) => ({ ...northOf(CITY_CENTRE, metres), metres });

  /** Rides, oldest first, and idle cars, by their metres from the centre. Gives `[car, ride]` pairs. */
  function pairsOf(rideMetres, carMetres, secondsWaited = []) {
    const rides = rideMetres.map((metres, index) => ({
      pickup: at(metres),
      createdAt: inSeconds(-(secondsWaited[index] ?? 0)),
      deadlineAt: inSeconds(100),
      ...TRIP,
    }));
    const cars = carMetres.map((metres, driverId) => ({ ...at(metres), driverId }));
    const drives = rideMetres.map((to) =>
      carMetres.map((from) => ({ metres: Math.abs(to - from), seconds: Math.abs(to - from) / 6 })),
    );
    return planRides({ rides, cars, drives, now }).map((m) => [m.car.metres, m.ride.pickup.metres]);
  }

  test('a car takes the near ride and not the oldest', () => {
    expect(pairsOf([-3000, 2500], [2000])).toEqual([[2000, 2500]]);
  });

  test('a ride gives up its nearest car if another serves it nearly as well', () => {
    expect(pairsOf([0, 1000], [400, -500]).sort()).toEqual([
      [-500, 0],
      [400, 1000],
    ]);
  });

  test('a ride that has waited long wins, unless only the other can be reached in ten minutes', () => {
    expect(pairsOf([-1200, 1000], [0], [150, 0])).toEqual([[0, -1200]]);
    expect(pairsOf([-3200, 3000], [0], [150, 0])).toEqual([[0, 3000]]);
  });

  test('a rider on the outskirts wins over a slightly nearer one in the centre', () => {
    expect(pairsOf([1000, 5500], [3000])).toEqual([[3000, 5500]]);
  });
});

describe('routing only the cars that a plan picks', () => {
  function countingPlanner() {
    const routed = [];
    const { plan } = createRoadPlanner({
      bestCaseGuesser: async () => (car, pickup) => {
        const metres = Math.floor(metresBetween(car, pickup));
        return { metres, seconds: metres / 9, isGuess: true };
      },
      async drivesToEach(cars, pickups) {
        routed.push(cars.length * pickups.length);
        return pickups.map((pickup) => cars.map((car) => driveOf(car, pickup)));
      },
    });
    return { plan, routed };
  }
  const waitsOf = (matches) => matches.map((m) => [m.ride.id, m.pickupSeconds]).sort();

  test('gives every ride the same wait as routing all of them', () => {
    const property = fc.asyncProperty(anyFleet, async (fleet) => {
      const matches = await countingPlanner().plan({ ...fleet, now });
      expect(waitsOf(matches)).toEqual(waitsOf(planInFull(fleet)));
    });
    return fc.assert(property, SEARCH);
  });

  test('ends also if the same car is listed twice', async () => {
    const rides = [{ id: 1, pickup: CITY_CENTRE, deadlineAt: inSeconds(180), ...TRIP }];
    const cars = Array(30).fill({ driverId: 1, ...CITY_CENTRE });
    expect(await countingPlanner().plan({ rides, cars, now })).toHaveLength(1);
  });

  test('routes eight of 1,000 cars for a lone ride, and each again only once it moves', async () => {
    const { plan, routed } = countingPlanner();
    const rides = [{ id: 1, pickup: CITY_CENTRE, deadlineAt: inSeconds(180), ...TRIP }];
    const cars = Array.from({ length: 1000 }, (_, driverId) => ({
      driverId,
      ...northOf(CITY_CENTRE, 50 * (driverId + 1)),
    }));

    await plan({ rides, cars, now });
    await plan({ rides, cars: cars.toReversed(), now });
    expect(routed).toEqual([8]);

    const moved = cars.with(0, { driverId: 0, ...northOf(CITY_CENTRE, 20) });
    expect(await plan({ rides, cars: moved, now })).toMatchObject([{ drive: { metres: 20 } }]);
  });
});
