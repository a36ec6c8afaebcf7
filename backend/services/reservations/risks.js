import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { isServed } from '../company/area.service.js';
import { canDoRide, NO_DRIVE } from '../dispatch/eligibility.js';
import { overlapFinder, peakOf, slotsAmong, rosterOf, takenSpanOf } from './coverage.js';

/** From this long before its time, whoever is on shift counts, whatever their hours. */
const NEAR_MS = HOUR;
const DRIVER_MISSING_AFTER_MS = 5 * MINUTE;
/** By then a car may have to set out. */
const IMMINENT_MS = 15 * MINUTE;
/** No one waits for a car for longer than this, so a later one would come as a surprise. */
const LAPSES_AFTER_MS = { free: 30 * MINUTE, onRide: 2 * HOUR };

/** Why a reservation must not become a ride any more, or null. */
export function whyVoid({ pickupAt, hasRiderLeft, isRiderOnRide, lastRideAt }, now) {
  if (hasRiderLeft) return 'account_closed';
  const waitingSince = isRiderOnRide ? now : Math.max(pickupAt, lastRideAt);
  const hasLapsed =
    now - waitingSince > LAPSES_AFTER_MS.free || now - pickupAt > LAPSES_AFTER_MS.onRide;
  return hasLapsed ? 'missed' : null;
}

function riskOf(reservation, { takenDuring, rosteredFor, drivers, areas, now }) {
  if (!isServed(reservation, areas)) return 'outside_area';

  const span = takenSpanOf(reservation);
  const msLeft = reservation.pickupAt - now;
  const rostered = rosteredFor(span);
  const due = new Set(
    msLeft < DAY ? rosteredFor({ from: now - DRIVER_MISSING_AFTER_MS, until: span.until }) : [],
  );
  const expected = [
    ...rostered.filter((driver) => driver.onShift || !due.has(driver)),
    ...(msLeft <= NEAR_MS ? drivers.filter(({ onShift }) => onShift) : []),
  ];
  const [rosteredSlots, expectedSlots] = [rostered, expected].map((each) => slotsAmong(each, span));
  if (expectedSlots === 0 && rosteredSlots === 0) return 'no_cars';
  if (expectedSlots === 0 && msLeft <= NEAR_MS) return 'no_one_on_shift';
  if (msLeft <= IMMINENT_MS && expected.every(({ isPaused }) => isPaused)) return 'all_paused';
  const isReady = (car) =>
    !car.isHeldUp && canDoRide({ car, ride: reservation, drive: NO_DRIVE, now });
  if (msLeft <= IMMINENT_MS && !expected.some(isReady)) return 'no_car_ready';
  if (msLeft <= IMMINENT_MS && reservation.isRiderOnRide) return 'rider_on_ride';

  const needed = peakOf(takenDuring(span));
  if (needed > rosteredSlots) return 'too_few_rostered';
  return needed > expectedSlots ? 'too_few_on_shift' : null;
}

/** Adds to each of the coming reservations its gravest `risk`, or null. */
export function withRisks(reservations, { drivers, areas, now }) {
  const takenDuring = overlapFinder(reservations.map(takenSpanOf));
  const outlook = { takenDuring, rosteredFor: rosterOf(drivers, now), drivers, areas, now };
  return reservations.map((reservation) => ({
    risk: riskOf(reservation, outlook),
    ...reservation,
  }));
}
