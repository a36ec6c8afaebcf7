import { HOUR, MINUTE } from '@tyari/common/limits.js';
import { isServed } from '../company/area.service.js';
import { covering, dutiesOf, peakDuring, placesAmong, withSpan } from './coverage.js';

/** From this long before its time, whoever is on shift counts, whatever their hours. */
const NEAR_MS = HOUR;
const DRIVER_MISSING_AFTER_MS = 5 * MINUTE;
const RIDER_EXPECTED_FREE_MS = 15 * MINUTE;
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

function riskOf(span, { spans, drivers, duties, areas, now }) {
  if (!isServed(span, areas)) return 'outside_area';

  const msLeft = span.pickupAt - now;
  const rostered = covering(duties, span);
  const expected = [
    ...rostered.filter(({ onShift, from }) => onShift || now - from < DRIVER_MISSING_AFTER_MS),
    ...drivers.filter(({ onShift }) => onShift && msLeft <= NEAR_MS),
  ];
  const [rosteredPlaces, expectedPlaces] = [rostered, expected].map((each) =>
    placesAmong(each, span),
  );
  if (expectedPlaces === 0 && rosteredPlaces === 0) return 'no_cars';
  if (expectedPlaces === 0 && msLeft <= NEAR_MS) return 'no_one_on_shift';
  if (span.isRiderOnRide && msLeft <= RIDER_EXPECTED_FREE_MS) return 'rider_on_ride';

  const needed = peakDuring(span, spans);
  if (needed > rosteredPlaces) return 'too_few_rostered';
  return needed > expectedPlaces ? 'too_few_on_shift' : null;
}

/** Adds to each of the coming reservations its gravest `risk`, or null. */
export function withRisks(reservations, { drivers, areas, now }) {
  const spans = reservations.map(withSpan);
  const outlook = { spans, drivers, duties: dutiesOf(drivers, now), areas, now };
  return spans.map((span) => ({ ...span, risk: riskOf(span, outlook) }));
}
