import { CITY_CENTRE } from '@tyari/common/city.js';
import { MINUTE } from '@tyari/common/limits.js';
import { northOf } from '../../../test/support/places.js';
import { searchEndOf } from '../../services/dispatch/agreedTime.js';
import { isToBeSent, planRides } from '../../services/dispatch/planner.js';

// One straight road, on which places are named by their driving minutes from the centre.
const METRES_PER_MINUTE = 400;
const now = new Date('2027-01-08T12:00:00Z');
const inMinutes = (minutes) => new Date(+now + minutes * MINUTE);
const place = (minute) => ({ ...northOf(CITY_CENTRE, minute * METRES_PER_MINUTE), minute });

function driveBetween(from, to) {
  const minutes = Math.abs(from.minute - to.minute);
  return { metres: minutes * METRES_PER_MINUTE, seconds: minutes * 60 };
}

function trip(name, from, to, agreed = {}) {
  const [pickup, dropoff] = [place(from), place(to)];
  const { metres: tripMetres, seconds: tripSeconds } = driveBetween(pickup, dropoff);
  return {
    name,
    pickup,
    dropoff,
    tripMetres,
    tripSeconds,
    deadlineAt: searchEndOf(agreed, now),
    ...agreed,
  };
}

const reservation = (name, from, minutesAhead) =>
  trip(name, from, from + 10, { isReservation: true, pickupAt: inMinutes(minutesAhead) });

/** The rides that get a car now. */
function sent(rides, cars) {
  const drives = rides.map(({ pickup }) => cars.map((car) => driveBetween(car, pickup)));
  return planRides({ rides, cars, drives, now })
    .filter((match) => isToBeSent(match, now))
    .map(({ ride }) => ride.name);
}

test('the nearest car sets out with a little time to spare, and a far one is not sent early', () => {
  const cars = [place(25), place(10)];
  expect(sent([reservation('reserved', 0, 14)], cars)).toEqual([]);
  expect(sent([reservation('reserved', 0, 13)], cars)).toEqual(['reserved']);
});

test('a due reservation goes before a rider who stands beside the car, even if it will be late', () => {
  expect(sent([trip('on the spot', 20, 21), reservation('reserved', 0, 3)], [place(20)])).toEqual([
    'reserved',
  ]);
});

test('the last car takes only a ride from which it is back in time', () => {
  const [long, short] = [trip('long', 0, 20), trip('short', 2, 6)];
  const reserved = reservation('reserved', 0, 30);
  expect(sent([long, reserved], [place(0)])).toEqual([]);
  expect(sent([long, short, reserved], [place(0)])).toEqual(['short']);
});

test('a busy car that will be in time frees the idle one, unless it lacks the range or is handed over by then', () => {
  const rides = [trip('long', 0, 20), reservation('reserved', 0, 30)];
  const withBusyCar = (car) =>
    sent(rides, [place(0), { ...place(5), freeAt: inMinutes(15), ...car }]);
  expect(withBusyCar()).toEqual(['long']);
  expect(withBusyCar({ spareMetres: 3000 })).toEqual([]);
  expect(withBusyCar({ handoverAt: inMinutes(20) })).toEqual([]);
});

test('of two reservations, the earlier gets the one car', () => {
  expect(sent([reservation('first', 15, 12), reservation('second', 0, 45)], [place(0)])).toEqual([
    'first',
  ]);
});
