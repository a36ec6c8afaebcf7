import { paymentStands } from '@tyari/common/ledger.js';
import Big from 'big.js';
import { locked } from '../../models/locks.js';
import { ATTEMPT_OF_REPLACED_CAR } from '../../models/replacedCar.model.js';
import { backdated, earlier } from '../../utils/clock.js';
import { Refusal } from '../../utils/refusal.js';
import { checkSlipTime } from './slipTime.js';

const LATE_PAYMENT_STEPS = { cancelled: 'charge_after_cancel', completed: 'pay_again' };

/** After a reversal a ride can be paid again, but not by a phone that may be resending the mistake. */
function isRepeat(last, { role }) {
  if (!last) return false;
  const onlyOpsRecordedIt = last.attempt === 1 && last.recordedByOpsId !== null;
  return paymentStands(last) || (role === 'driver' && !onlyOpsRecordedIt);
}

const chargeFor = (ride, slip) => ({ rideId: ride.id, kind: 'charge', amount: ride.fare, ...slip });

export function createPaymentService({
  db,
  clock,
  ledger,
  receipts,
  chargeQuestions,
  withLockedRide,
  moveRide,
}) {
  /** The driver and ops may both record one slip. A second, different reference joins the timeline. */
  async function keepLateReference(ride, command, { payment, approvalRef }, transaction) {
    if (!approvalRef || approvalRef === payment.approvalRef) return;
    if (await db.RideEvent.hasNote(ride.id, approvalRef, transaction)) return;
    await moveRide(ride, command, { step: 'late_reference', note: approvalRef }, transaction);
    if (payment.approvalRef) return;
    await ledger.addReference(await payment.update({ approvalRef }, { transaction }), transaction);
  }

  /** A driver's tap is timed like any other. Ops copy the time from the slip. */
  function timed(command, ride, slipAt) {
    if (command.actor.role !== 'ops') return command;
    const now = clock.now();
    const bounds = { now, earliest: ride.createdAt, tooEarly: 'slip_before_booking' };
    const happenedAt = checkSlipTime(slipAt ?? earlier(now, command.ageMs ?? 0), bounds);
    return { ...command, happenedAt };
  }

  /** If the ride was cancelled meanwhile, the card was still charged, so the charge is kept for ops. */
  const record = (command, { amount, approvalRef = null, slipAt }) =>
    withLockedRide(command, async (ride, transaction) => {
      if (!Big(amount).eq(ride.fare)) throw new Refusal('wrong_amount');
      const last = await db.Payment.findByPk(ride.id, { transaction });
      if (isRepeat(last, command.actor)) {
        return keepLateReference(ride, command, { payment: last, approvalRef }, transaction);
      }
      if (!ride.driverId) throw new Refusal('step_not_allowed');

      const wasCancelled = ride.status === 'cancelled';
      const step = LATE_PAYMENT_STEPS[ride.status] ?? 'pay';
      const { happenedAt, recordedAt } = await moveRide(
        ride,
        timed(command, ride, slipAt),
        { step },
        transaction,
      );
      const attempt = (last?.attempt ?? 0) + 1;
      await db.Payment.upsert(
        {
          rideId: ride.id,
          attempt,
          amount: ride.fare,
          approvalRef,
          confirmedByDriverId: ride.driverId,
          recordedByOpsId: command.actor.role === 'ops' ? command.actor.id : null,
          confirmedAt: happenedAt,
          state: wasCancelled ? 'unresolved' : 'taken',
        },
        { transaction },
      );
      const charge = chargeFor(ride, { attempt, approvalRef, at: happenedAt });
      await ledger.record(ride, charge, transaction);
      if (wasCancelled) await chargeQuestions.close(ride, transaction);
      else await receipts.issue(ride, { attempt, issuedAt: recordedAt }, transaction);
    });

  /**
   * A driver who was replaced cannot pay for the ride, but their terminal did charge a card. Gives
   * whether that charge is in the books.
   */
  const recordForReplacedCar = ({ rideId, actor, ageMs = 0 }, { approvalRef }) =>
    db.transaction(async (transaction) => {
      const ride = await db.Ride.findByPk(rideId, locked(transaction));
      const where = { rideId, driverId: actor.id };
      const car = await db.ReplacedCar.findOne({ where, transaction });
      if (!car) return false;
      if (car.chargeReportedAt) return true;

      const now = clock.now();
      const at = backdated(now, ageMs, now - ride.createdAt);
      await car.update({ chargeReportedAt: now, approvalRef }, { transaction });
      const charge = chargeFor(ride, { attempt: ATTEMPT_OF_REPLACED_CAR, approvalRef, at });
      await ledger.record(car, charge, transaction);
      return true;
    });

  async function confirm(command, slip) {
    try {
      await record(command, slip);
    } catch (error) {
      const isRecorded = error.code === 'not_found' && (await recordForReplacedCar(command, slip));
      throw isRecorded ? new Refusal('not_found', { problem: 'charge_recorded' }) : error;
    }
  }

  const reportDeclinedCard = (command) =>
    withLockedRide(command, async (ride, transaction) => {
      if (ride.cardDeclinedAt) return;
      const changes = { cardDeclinedAt: clock.now() };
      await moveRide(ride, command, { step: 'card_declined', changes }, transaction);
    });

  const reportNotCharged = (command) =>
    withLockedRide(command, async (ride, transaction) => {
      if (ride.chargeQuestion === 'closed') return;
      await moveRide(ride, command, { step: 'not_charged' }, transaction);
      await chargeQuestions.close(ride, transaction);
    });

  /** Keeps a charge made on a cancelled ride. The ride stays cancelled, and gets its receipt. */
  const settle = (command) =>
    withLockedRide(command, async (ride, transaction) => {
      const payment = await db.Payment.findByPk(ride.id, { transaction });
      if (payment?.state === 'settled') return;
      if (payment?.state !== 'unresolved') throw new Refusal('step_not_allowed');

      const { recordedAt } = await moveRide(ride, command, { step: 'settle' }, transaction);
      await payment.update({ state: 'settled' }, { transaction });
      await receipts.issue(ride, { attempt: payment.attempt, issuedAt: recordedAt }, transaction);
    });

  return { confirm, reportDeclinedCard, reportNotCharged, settle };
}
