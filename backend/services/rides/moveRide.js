import { DRIVER_ANSWER_MS, DRIVER_SEARCH_MS } from '@tyari/common/limits.js';
import { isOpen, mayTakeStep, RIDE_STEPS } from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';
import { later } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { maySeeRide } from '../../views/ride.view.js';

export const SYSTEM = { id: null, role: 'system' };

const WAIT_MS = { requested: DRIVER_SEARCH_MS, assigned: DRIVER_ANSWER_MS };
const STAMPS = ['createdAt', ...Object.values(RIDE_STEPS).flatMap((step) => step.stamp ?? [])];

/** Refuses a step that RIDE_STEPS does not allow this role from the ride's state. */
export function checkStep({ status }, step, role) {
  if (mayTakeStep(role, step, status)) return;
  if (!isOpen(status) && RIDE_STEPS[step].to) throw new Refusal('ride_closed');
  const isLateCancel = step === 'cancel' && !mayTakeStep(role, 'release', status);
  throw new Refusal(isLateCancel ? 'too_late_to_cancel' : 'step_not_allowed');
}

/** When the tap happened: never before the ride's last step, and never in the future. */
export function timeOfTap(ride, now, ageMs = 0) {
  const lastStepAt = Math.max(...STAMPS.map((stamp) => ride[stamp] ?? 0));
  return new Date(Math.min(now, Math.max(now - ageMs, lastStepAt)));
}

function enterState(ride, { to, stamp }, { happenedAt, recordedAt }) {
  if (stamp) ride[stamp] = happenedAt;
  if (!to) return;
  // The way to the pickup shows where a driver was, so it goes as soon as they stop coming.
  if (to !== 'en_route') ride.approachGeometry = null;
  ride.set({
    status: to,
    statusAt: recordedAt,
    deadlineAt: to in WAIT_MS ? later(recordedAt, WAIT_MS[to]) : null,
  });
}

/**
 * A "command" says who asks for a change to which ride:
 * `{ rideId, actor, ageMs?, position?, idempotencyKey? }`. With `happenedAt`, that time is logged as it is.
 * A service locks the ride, decides what to do, and moves it.
 */
export function createRideMover({ db, bus, clock, opsLog, taps, rideNotifications }) {
  /** Gives what `work(ride, transaction)` gives. A command that the ride has seen is skipped. */
  const withLockedRide = ({ rideId, actor, idempotencyKey }, work) =>
    db.transaction(async (transaction) => {
      const ride = await db.Ride.findByPk(rideId, locked(transaction));
      if (!ride || !maySeeRide(actor, ride)) throw new Refusal('not_found');
      const where = { rideId, idempotencyKey };
      if (idempotencyKey && (await db.RideEvent.count({ where, transaction })) > 0) return;
      return work(ride, transaction);
    });

  /**
   * The one way in which a booked ride changes. It checks the step, saves it along with `changes`,
   * raises the version, logs the event and tells every server. Gives the event.
   */
  async function moveRide(ride, command, { step, changes = {}, reasonCode, note }, transaction) {
    const { actor, ageMs, position, idempotencyKey } = command;
    const before = ride.status;
    checkStep(ride, step, actor.role);

    const recordedAt = clock.now();
    const happenedAt = command.happenedAt ?? timeOfTap(ride, recordedAt, ageMs);
    // A step that takes the ride from its driver still concerns that driver.
    const driverId = changes.driverId ?? ride.driverId;
    enterState(ride, RIDE_STEPS[step], { happenedAt, recordedAt });
    await ride
      .set({ ...changes, version: ride.version + 1 })
      .save({ transaction, validate: false });

    const { id, version, status, riderId } = ride;
    const event = {
      rideId: id,
      version,
      step,
      status,
      actorRole: actor.role,
      actorId: actor.id,
      driverId,
      reasonCode,
      note,
      idempotencyKey,
      happenedAt,
      recordedAt,
    };
    await db.RideEvent.add(event, transaction);
    await taps.noteMove(ride, { before, event, position }, transaction);
    if (actor.role === 'ops') await opsLog.record(actor, `ride.${step}`, { id }, transaction);
    await bus.publish('ride', { id, version, status, riderId, driverId }, transaction);
    await rideNotifications.announce(ride, { before, ...event }, transaction);
    return event;
  }

  return { withLockedRide, moveRide };
}
