import { MINUTE, NO_SHOW_AFTER_MS } from '@tyari/common/limits.js';
import { noShowFrom } from '@tyari/common/reservations.js';
import {
  isCancelCode,
  NO_SHOW_REASON,
  RIDE_STEPS,
  TRIP_STEPS,
  UNSAFE_REASON,
} from '@tyari/common/rideStates.js';
import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { checkStep, timeOfTap } from './moveRide.js';

function checkCancelReason(ride, role, reason, now) {
  if (role !== 'rider' && !reason) throw new Refusal('reason_required');
  if (role !== 'driver' || reason !== NO_SHOW_REASON) return;
  if (ride.status !== 'arrived' || now < noShowFrom(ride)) {
    throw new Refusal('no_show_too_soon', {
      minutes: NO_SHOW_AFTER_MS / MINUTE,
      problem: ride.pickupAt > ride.statusAt ? 'reserved' : undefined,
    });
  }
}

/** The driver's four buttons, cancelling, and the rider's pickup note. */
export function createRideStepService({
  db,
  clock,
  alarms,
  chargeQuestions,
  carUse,
  taps,
  separations,
  withLockedRide,
  moveRide,
}) {
  async function checkOnShift(driverId, transaction) {
    const driver = await db.Driver.findByPk(driverId, locked(transaction));
    if (!driver.onShift) throw new Refusal('not_on_shift');
  }

  /** A ride has an ETA only while its car is driving somewhere. */
  async function etaAfter(step, ride, transaction) {
    if (step === 'accept') return ride.etaSeconds;
    if (step !== 'start') return null;
    return (await db.Ride.readTrip(ride.id, transaction)).tripSeconds;
  }

  const takeStep = (command, step) =>
    withLockedRide(command, async (ride, transaction) => {
      // A ride that ops completed from the slip has passed steps that were never stamped.
      if (ride[RIDE_STEPS[step].stamp] || ride.status === 'completed') return;
      const changes = { etaSeconds: await etaAfter(step, ride, transaction) };
      if (step === 'accept')
        changes.acceptedOdometerMetres = await carUse.odometerOf(ride, transaction);
      await moveRide(ride, command, { step, changes }, transaction);
      if (step === 'end') await carUse.countTrip(ride, transaction);
      if (step === 'accept') await checkOnShift(ride.driverId, transaction);
    });

  /** The driver took this step before their phone heard of the cancellation. */
  const noteOvertakenStep = (command, step) =>
    withLockedRide(command, async (ride, transaction) => {
      const at = timeOfTap(ride, clock.now(), command.ageMs);
      await taps.noteOvertaken(ride, { step, at, position: command.position }, transaction);
      if (step === 'start') await chargeQuestions.open(ride, transaction);
    });

  async function advance(command, { status }) {
    const step = TRIP_STEPS[status];
    try {
      await takeStep(command, step);
    } catch (error) {
      if (error.code === 'ride_closed') await noteOvertakenStep(command, step);
      throw error;
    }
  }

  async function keepLateReason(ride, command, note, transaction) {
    if (command.actor.role !== 'ops' || !note) return;
    if (await db.RideEvent.hasNote(ride.id, note, transaction)) return;
    await moveRide(ride, command, { step: 'late_reason', note }, transaction);
  }

  /**
   * `reason` is one of the codes that apps translate, or else typed text, which erasure removes.
   * `unlessStarted` is from someone who has not been warned that a begun trip would go unpaid.
   */
  const cancel = (command, { reason = null, unlessStarted = false } = {}) =>
    withLockedRide(command, async (ride, transaction) => {
      const [reasonCode, note] = isCancelCode(reason) ? [reason, null] : [null, reason];
      if (ride.status === 'cancelled') return keepLateReason(ride, command, note, transaction);
      const { role } = command.actor;
      checkStep(ride, 'cancel', role);
      checkCancelReason(ride, role, reason, clock.now());
      if (unlessStarted && ride.startedAt) throw new Refusal('trip_started');

      const changes = { cancelledBy: role, cancelCode: reasonCode, cancelNote: note };
      await moveRide(ride, command, { step: 'cancel', changes, reasonCode, note }, transaction);
      // After the move, so that the place of this very tap counts.
      if (role === 'driver' && reason === NO_SHOW_REASON) {
        await taps.checkWasAtPickup(ride, transaction);
      }
      await chargeQuestions.openAfterCancel(ride, transaction);
      if (role === 'driver' && reason === UNSAFE_REASON) {
        await alarms.reportConcern(ride, transaction);
        await separations.keepApart(ride, reason, transaction);
      }
    });

  const editNote = (command, { pickupNote = null }) =>
    withLockedRide(command, async (ride, transaction) => {
      if (pickupNote === ride.pickupNote) return;
      await moveRide(ride, command, { step: 'edit_note', changes: { pickupNote } }, transaction);
    });

  return { advance, cancel, editNote };
}
