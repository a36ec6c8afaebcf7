// Whether the roster covers a reservation. Times are in milliseconds.
import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { BOOK_AHEAD, bookableTimes } from '@tyari/common/reservations.js';
import { duePeriodOn } from '@tyari/common/shiftHours.js';
import { groupBy } from '../../utils/groupBy.js';

/** A reservation is taken to need its car from this long before its time. */
const FETCHING_MS = 15 * MINUTE;
/** The other cars are left for riders who book on the spot. */
const RESERVED_SHARE = 0.5;

// A "span" is anything with a `from` and an `until`.

export const overlapping = (spans, { from, until }) =>
  spans.filter((other) => other.from < until && from < other.until);

/** Gives a function that finds those overlapping a span, without going through the whole week. */
export function overlapFinder(spans) {
  const hourOf = (ms) => Math.floor(ms / HOUR);
  const byHour = groupBy(spans, ({ from }) => hourOf(from));
  const longestMs = spans.reduce((most, { from, until }) => Math.max(most, until - from), 0);
  return (span) => {
    const found = [];
    for (let hour = hourOf(span.from - longestMs); hour <= hourOf(span.until); hour++) {
      found.push(...overlapping(byHour.get(hour) ?? [], span));
    }
    return found;
  };
}

/** Gives a function from a span to the drivers whose fixed hours cover it. */
export function rosterOf(drivers, now) {
  // Last night's hours may still be running.
  const days = Array.from({ length: BOOK_AHEAD.mostDays + 2 }, (_, n) =>
    plusDays(localDay(now), n - 1),
  );
  const duties = drivers
    .filter(({ hours }) => hours)
    .flatMap((driver) =>
      days
        .map((day) => duePeriodOn(day, driver))
        .filter(Boolean)
        .map(({ startsAt, endsAt }) => ({ from: +startsAt, until: +endsAt, driver })),
    );
  const dutiesDuring = overlapFinder(duties);
  return (span) =>
    dutiesDuring(span)
      .filter(({ from, until }) => from <= span.from && span.until <= until)
      .map(({ driver }) => driver);
}

/** For how long a reservation takes up a car, and whose it cannot be. */
export const takenSpanOf = ({ pickupAt, tripSeconds, barredDriverIds = [] }) => ({
  from: pickupAt - FETCHING_MS,
  until: +pickupAt + tripSeconds * SECOND,
  barredDriverIds,
});

/** A "slot" is room for one reservation at a time. A lone car has one. */
export function slotsAmong(drivers, { barredDriverIds }) {
  if (drivers.every(({ driverId }) => barredDriverIds.includes(driverId))) return 0;
  return Math.ceil(new Set(drivers.map(({ vehicleId }) => vehicleId)).size * RESERVED_SHARE);
}

/** The most of these spans that run at once. */
export function peakOf(spans) {
  const [starts, ends] = ['from', 'until'].map((edge) =>
    new Float64Array(spans.map((span) => span[edge])).sort(),
  );
  let [ended, peak] = [0, 0];
  starts.forEach((start, earlier) => {
    while (ends[ended] <= start) ended++;
    peak = Math.max(peak, earlier + 1 - ended);
  });
  return peak;
}

/** Whether there is a slot for it, without taking one from a reservation that has it. */
export function hasSlot(span, { takenDuring, rosteredFor }) {
  const fits = (each) =>
    peakOf([span, ...takenDuring(each)]) <= slotsAmong(rosteredFor(each), each);
  return fits(span) && takenDuring(span).every(fits);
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
