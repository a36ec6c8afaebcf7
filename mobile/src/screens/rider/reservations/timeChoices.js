import { wallClockAt } from '@tyari/common/cityTime.js';
import { DAY, HOUR } from '@tyari/common/limits.js';
import { PICKUP_STEP_MS } from '@tyari/common/reservations.js';

export const closestOf = (times, wanted) =>
  times.reduce((best, time) => (Math.abs(time - wanted) < Math.abs(best - wanted) ? time : best));

/**
 * The picker's three columns. Each choice is the time that it leads to: the `chosen` one with just
 * its day, hour or minute changed, or else the closest of the bookable `times`.
 */
export function choicesAround(chosen, times) {
  const offsetMs = wallClockAt(chosen) - chosen;
  const stepsTo = (time, unitMs) =>
    Math.floor((time + offsetMs) / unitMs) - Math.floor((chosen + offsetMs) / unitMs);
  const within = (unitMs) => times.filter((time) => stepsTo(time, unitMs) === 0);
  const onePer = (unitMs, among) =>
    [...new Set(among.map((time) => stepsTo(time, unitMs)))].map((steps) =>
      closestOf(among, chosen + steps * unitMs),
    );

  return {
    day: onePer(DAY, times),
    hour: onePer(HOUR, within(DAY)),
    minute: onePer(PICKUP_STEP_MS, within(HOUR)),
  };
}
