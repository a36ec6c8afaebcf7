// Whether the roster covers a reservation. Times are in milliseconds.
import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { BOOK_AHEAD, bookableTimes } from '@tyari/common/reservations.js';
import { duePeriodOn } from '@tyari/common/shiftHours.js';

/** A reservation is taken to need its car from this long before its time. */
export const FETCHING_MS = 15 * MINUTE;
/** The other cars are left for riders who book on the spot. */
const RESERVED_SHARE = 0.5;

/** Each stretch of fixed hours that a reservation can fall in, as a driver with `from` and `until`. */
export function dutiesOf(drivers, now) {
  // Last night's hours may still be running.
  const days = Array.from({ length: BOOK_AHEAD.mostDays + 2 }, (_, n) =>
    plusDays(localDay(now), n - 1),
  );
  return drivers
    .filter(({ hours }) => hours)
    .flatMap((driver) =>
      days
        .map((day) => duePeriodOn(day, driver))
        .filter(Boolean)
        .map(({ startsAt, endsAt }) => ({ ...driver, from: +startsAt, until: +endsAt })),
    );
}

/** Adds `from` and `until`: for how long it takes up a car. */
export const withSpan = (reservation) => ({
  ...reservation,
  from: reservation.pickupAt - FETCHING_MS,
  until: +reservation.pickupAt + reservation.tripSeconds * SECOND,
});

export const overlapping = (spans, { from, until }) =>
  spans.filter((other) => other.from < until && from < other.until);

export const covering = (duties, { from, until }) =>
  duties.filter((duty) => duty.from <= from && until <= duty.until);

/** How many reservations at once these drivers have room for. A lone car takes one. */
export function placesAmong(drivers, { barredDriverIds = [] }) {
  if (drivers.every(({ driverId }) => barredDriverIds.includes(driverId))) return 0;
  return Math.ceil(new Set(drivers.map(({ vehicleId }) => vehicleId)).size * RESERVED_SHARE);
}

/** The most of `spans` that run at once during one of them. */
export function peakDuring(span, spans) {
  const rivals = overlapping(spans, span);
  const runningAt = (moment) => overlapping(rivals, { from: moment, until: moment + 1 }).length;
  return Math.max(...rivals.map(({ from }) => runningAt(Math.max(from, span.from))));
}

/** Whether there is a place for it, without taking one from those that are `taken`. */
export function hasPlace(span, { taken, duties }) {
  const all = [span, ...taken];
  return overlapping(all, span).every(
    (each) => peakDuring(each, all) <= placesAmong(covering(duties, each), each),
  );
}

/** The last time before `pickupAt` and the first after it that can be booked, and that `works`. */
export function nearestTimes(pickupAt, now, works) {
  const times = bookableTimes(now);
  return [
    times.findLast((time) => time < pickupAt && works(time)),
    times.find((time) => time > pickupAt && works(time)),
  ]
    .filter(Boolean)
    .map((time) => new Date(time));
}
