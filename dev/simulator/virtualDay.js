import { SECOND } from '@tyari/common/limits.js';
import { randomLogNormal } from 'd3-random';
import { PLANNED_AHEAD_MS, searchEndOf } from '../../backend/services/dispatch/agreedTime.js';
import { anyOf } from './inventedDemand.js';

export const TICK_MS = 5 * SECOND;
/** Boarding and paying each take about a minute. Dispatch can't know just how long. */
const STOP = { medianMs: 55 * SECOND, spread: 0.4 };

/** Fixes all that is left to chance, so that every rule meets the same day. */
export function scriptDay({ town, bookings, mostCars, random }) {
  const stopMs = randomLogNormal.source(random)(Math.log(STOP.medianMs), STOP.spread);
  return {
    bookings: bookings.map((booking) => ({ ...booking, boardMs: stopMs(), payMs: stopMs() })),
    starts: Array.from({ length: mostCars }, () => anyOf(town.places, random)),
  };
}

/** The same day, with a share of its riders having booked ahead for the time at which they want a car. */
export function withReservations({ bookings, starts }, share) {
  const isAhead = (index) => Math.floor((index + 1) * share) > Math.floor(index * share);
  const reserve = (booking) => ({
    ...booking,
    isReservation: true,
    pickupAt: booking.createdAt,
    createdAt: booking.createdAt - PLANNED_AHEAD_MS,
  });
  return {
    bookings: bookings
      .map((booking, index) => (isAhead(index) ? reserve(booking) : booking))
      .sort((one, other) => one.createdAt - other.createdAt),
    starts,
  };
}

function createCar(driverId, start, town) {
  let way = null;

  /** A car on its way to a waiting place is taken to be on the straight line to it. */
  function followWay(now) {
    const { from, to, drive, leftAt, metresBefore } = way;
    const share = Math.min(1, (now - leftAt) / (drive.seconds * SECOND));
    const along = (axis) => from[axis] + (to[axis] - from[axis]) * share;
    car.spot = town.spotNearest({ lat: along('lat'), lng: along('lng') });
    car.emptyMetres = metresBefore + drive.metres * share;
    if (share === 1) [way, car.waitAt] = [null, null];
  }

  const car = {
    driverId,
    spot: start,
    trip: null,
    waitAt: null,
    emptyMetres: 0,
    paidMetres: 0,

    advanceTo(now) {
      if (car.trip?.paidAt <= now) car.trip = null;
      if (way) followWay(now);
    },

    sendToWait(stand, now) {
      const drive = town.drive(car.spot, stand);
      way = { from: car.spot, to: stand, drive, leftAt: now, metresBefore: car.emptyMetres };
      car.waitAt = stand;
    },

    /** Gives the time at which it reaches the rider. From now on, its spot is the drop-off. */
    sendOnRide({ pickup, dropoff, pickupAt = -Infinity, boardMs, payMs }, now) {
      const [fetch, carry] = [town.drive(car.spot, pickup), town.drive(pickup, dropoff)];
      const arrivedAt = now + fetch.seconds * SECOND;
      const startedAt = Math.max(arrivedAt, pickupAt) + boardMs;
      const endedAt = startedAt + carry.seconds * SECOND;
      const expectedEndAt = endedAt - boardMs + STOP.medianMs;
      car.trip = { startedAt, endedAt, expectedEndAt, paidAt: endedAt + payMs };
      car.emptyMetres += fetch.metres;
      car.paidMetres += carry.metres;
      [car.spot, way, car.waitAt] = [dropoff, null, null];
      return arrivedAt;
    },
  };
  return car;
}

/**
 * Plays a scripted day under a rule. Each ride comes back with its `waitMs`, or null if unserved. A
 * reservation's counts from the agreed time, so it is below zero if the car was early.
 */
export function playDay({ town, script: { bookings, starts }, fleetSize, rule, onBooking }) {
  const cars = starts
    .slice(0, fleetSize)
    .map((start, driverId) => createCar(driverId, start, town));
  const rides = bookings.map((booking) => ({
    ...booking,
    deadlineAt: +searchEndOf(booking, booking.createdAt),
    tripMetres: town.drive(booking.pickup, booking.dropoff).metres,
    tripSeconds: town.drive(booking.pickup, booking.dropoff).seconds,
    waitMs: null,
  }));
  const toCome = [...rides];
  let waiting = [];

  const opensAt = rides[0]?.createdAt < 0 ? -PLANNED_AHEAD_MS : 0;
  for (let now = opensAt; toCome.length + waiting.length > 0; now += TICK_MS) {
    while (toCome[0]?.createdAt <= now) {
      waiting.push(toCome.shift());
      onBooking?.();
    }
    for (const car of cars) car.advanceTo(now);

    const sent = waiting.length > 0 ? rule.assign({ rides: waiting, cars, now }) : [];
    for (const { ride, car } of sent)
      ride.waitMs = car.sendOnRide(ride, now) - (ride.pickupAt ?? ride.createdAt);
    waiting = waiting.filter(({ waitMs, deadlineAt }) => waitMs === null && deadlineAt > now);

    for (const { car, place } of rule.spread({ cars, now })) car.sendToWait(place, now);
  }
  return { rides, cars };
}
