import { DRIVER_ANSWER_MS, DRIVER_SEARCH_MS } from '@tyari/common/limits.js';
import { isOpen, mayTakeStep, RIDE_STEPS } from '@tyari/common/rideStates.js';
import { locked } from '../models/columns.js';
import { later } from '../utils/clock.js';
import { Refusal } from '../utils/refusal.js';
import { pushesFor } from './ridePushes.js';

export const SYSTEM = { id: null, role: 'system' };

const WAIT_MS = { requested: DRIVER_SEARCH_MS, assigned: DRIVER_ANSWER_MS };
const STAMPS = ['createdAt', ...Object.values(RIDE_STEPS).flatMap((step) => step.stamp ?? [])];

export function maySeeRide(actor, { riderId, driverId }) {
  if (actor.role === 'rider') return actor.id === riderId;
  if (actor.role === 'driver') return actor.id === driverId;
  return true;
}

function refusalOf(step, { status }, role) {
  if (!isOpen(status) && RIDE_STEPS[step].to) return new Refusal('ride_closed');
  const isLateCancel = step === 'cancel' && !mayTakeStep(role, 'release', status);
  return new Refusal(isLateCancel ? 'too_late_to_cancel' : 'step_not_allowed');
}

/** When the tap happened: never before the ride's last step, and never in the future. */
function timeOfTap(ride, now, ageMs = 0) {
  const lastStepAt = Math.max(...STAMPS.map((stamp) => ride[stamp] ?? 0));
  return new Date(Math.min(now, Math.max(now - ageMs, lastStepAt)));
}

function enterState(ride, { to, stamp }, { now, happenedAt }) {
  if (stamp) ride[stamp] = happenedAt;
  if (!to) return;
  ride.set({
    status: to,
    statusAt: now,
    deadlineAt: to in WAIT_MS ? later(now, WAIT_MS[to]) : null,
  });
}

/**
 * The one way in which a booked ride changes. With the ride locked, `choose(ride, transaction)`
 * answers `{ step, note?, write? }`, or nothing if there is nothing left to do. If RIDE_STEPS allows
 * the step, `write({ now, happenedAt })` adds what is particular to it. Tells whether the ride moved.
 */
export function createRideMover({ db, bus, clock, opsLog }) {
  const hasSeen = async (rideId, idempotencyKey, transaction) =>
    idempotencyKey &&
    (await db.RideEvent.count({ where: { rideId, idempotencyKey }, transaction })) > 0;

  return ({ rideId, actor, ageMs, idempotencyKey }, choose) =>
    db.transaction(async (transaction) => {
      const ride = await db.Ride.findByPk(rideId, locked(transaction));
      if (!ride || !maySeeRide(actor, ride)) throw new Refusal('not_found');
      if (await hasSeen(rideId, idempotencyKey, transaction)) return false;

      const choice = await choose(ride, transaction);
      if (!choice) return false;
      const { step, note, write } = choice;
      if (!mayTakeStep(actor.role, step, ride.status)) throw refusalOf(step, ride, actor.role);

      const now = clock.now();
      const times = { now, happenedAt: timeOfTap(ride, now, ageMs) };
      const formerDriverId = ride.driverId;
      await write?.(times);
      enterState(ride, RIDE_STEPS[step], times);
      ride.version += 1;
      await ride.save({ transaction });

      const { id, version, status, riderId } = ride;
      const driverId = ride.driverId ?? formerDriverId;
      const pushDue = pushesFor({ step, actorRole: actor.role, riderId, driverId }).length > 0;
      await db.RideEvent.create(
        {
          rideId,
          version,
          step,
          status,
          actorRole: actor.role,
          actorId: actor.id,
          driverId,
          note,
          idempotencyKey,
          happenedAt: times.happenedAt,
          recordedAt: now,
          pushDue,
        },
        { transaction, returning: false },
      );
      if (actor.role === 'ops') await opsLog.record(actor, `ride.${step}`, { id }, transaction);
      await bus.publish('ride', { id, version, status, riderId, driverId, pushDue }, transaction);
      return true;
    });
}
