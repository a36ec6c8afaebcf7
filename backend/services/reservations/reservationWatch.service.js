import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { earlier } from '../../utils/clock.js';
import { reservationView } from '../../views/reservation.view.js';
import { whyVoid, withRisks } from './risks.js';

export const WATCH_EVERY_MS = 20 * SECOND;

const REMIND_BEFORE_MS = 30 * MINUTE;
/** For the desk to undo a slip or find a stand-in, before the rider hears of it. */
const DESK_GRACE_MS = 5 * MINUTE;
const WARN_AT_ONCE_WITHIN_MS = HOUR;
/** A car can be out of sight for a moment, as when its phone has no signal. */
const WARN_AFTER_NO_CAR_MS = MINUTE;

/** The risks that rule a pickup out, and how long before its time each is taken to be final. */
const FINAL_WITHIN_MS = {
  outside_area: HOUR,
  no_cars: HOUR,
  no_one_on_shift: 10 * MINUTE,
  // A pause or a silence can end at any moment.
  all_paused: -Infinity,
  no_car_ready: -Infinity,
};
const FAILURES = [...Object.keys(FINAL_WITHIN_MS), 'missed'];
const FAILURE_SHOWN_FOR_MS = HOUR;
const MOST_ALERTS = 25;

/** What has to be saved and told about a reservation with this risk: a `cancelReason`, changes, or null. */
function nextStep({ pickupAt, doubtedSince, warnedAt, remindedAt }, risk, { now, dueBy }) {
  const msLeft = pickupAt - now;
  const isTimeToRemind = !remindedAt && msLeft <= REMIND_BEFORE_MS;
  const reminder = isTimeToRemind ? { remindedAt: now, event: 'reservation_reminder' } : null;
  if (risk in FINAL_WITHIN_MS) {
    const lastedMs = dueBy - (doubtedSince ?? now);
    const hasLasted = lastedMs >= DESK_GRACE_MS;
    if (hasLasted && msLeft <= FINAL_WITHIN_MS[risk]) return { cancelReason: risk };
    const mayPass = risk === 'no_car_ready' && lastedMs < WARN_AFTER_NO_CAR_MS;
    if (!warnedAt && !mayPass && (hasLasted || msLeft <= WARN_AT_ONCE_WITHIN_MS)) {
      return { doubtedSince: doubtedSince ?? now, warnedAt: now, event: 'reservation_in_doubt' };
    }
    return doubtedSince ? null : { doubtedSince: now, ...(mayPass && reminder) };
  }
  if (doubtedSince) {
    return { doubtedSince: null, warnedAt: null, event: warnedAt && 'reservation_confirmed' };
  }
  return reminder;
}

const alertOf =
  (kind) =>
  ({ id, risk, pickupAt, riderId, riderName, riderPhone, lastRideId, doubtedSince }) => ({
    ...{ kind, id, risk, pickupAt, riderId, riderName, riderPhone },
    since: doubtedSince,
    rideId: risk === 'rider_on_ride' ? lastRideId : null,
  });

/** Watches the coming reservations, for the desk and for their riders. */
export function createReservationWatchService({
  db,
  bus,
  clock,
  background,
  areas,
  outages,
  reservationChanges,
}) {
  async function readWithRisks() {
    const reservations = await db.Reservation.readToCome();
    if (reservations.length === 0) return [];
    const now = clock.now();
    const drivers = await db.Reservation.readAbleDrivers(now);
    return withRisks(reservations, { drivers, areas: await areas.active(), now });
  }

  /** Its search runs past the agreed time, so a ride with no car in sight must not wait for that. */
  async function reviewRides(dueBy) {
    const now = clock.now();
    const searchingSince = earlier(dueBy, WARN_AFTER_NO_CAR_MS);
    for (const seen of await db.Reservation.readWithOutdatedWarning(searchingSince, now)) {
      await reservationChanges.withLocked(seen, async (reservation, transaction) => {
        if (Boolean(reservation.warnedAt) === seen.lacksCar) return;
        const step = seen.lacksCar
          ? { warnedAt: now, event: 'reservation_in_doubt' }
          : { warnedAt: null, event: 'reservation_confirmed' };
        await reservationChanges.save(reservation, step, transaction);
      });
    }
  }

  /** Reminds riders, warns them, and cancels what cannot be kept. */
  const review = background.coalesced('reviewing reservations', async () => {
    const dueBy = outages.deadlineTime();
    for (const seen of await readWithRisks()) {
      const cancelReason = whyVoid(seen, clock.now());
      const stepFor = (state) =>
        cancelReason ? { cancelReason } : nextStep(state, seen.risk, { now: clock.now(), dueBy });
      if (!stepFor(seen)) continue;

      await reservationChanges.ifStillBooked(seen, async (reservation, transaction) => {
        // Another server may have taken the step meanwhile.
        const step = stepFor(reservation);
        if (step?.cancelReason)
          await reservationChanges.cancel(reservation, step.cancelReason, transaction);
        else if (step) await reservationChanges.save(reservation, step, transaction);
      });
    }
    await reviewRides(dueBy);
  });
  bus.on('service', review);

  async function listAlerts() {
    const [coming, failed] = await Promise.all([
      readWithRisks(),
      db.Reservation.readFailedUntold(FAILURES, earlier(clock.now(), FAILURE_SHOWN_FOR_MS)),
    ]);
    return [
      ...failed.map(alertOf('reservation_failed')),
      ...coming
        .filter(({ risk }) => risk)
        .slice(0, MOST_ALERTS)
        .map(alertOf('reservation_at_risk')),
    ];
  }

  return {
    review,
    listAlerts,
    list: async () => (await readWithRisks()).map((row) => reservationView(row, 'ops')),
  };
}
