import Big from 'big.js';
import { Refusal } from '../../utils/refusal.js';

export function createPaymentService({
  db,
  clock,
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
    if (!payment.approvalRef) await payment.update({ approvalRef }, { transaction });
  }

  /** If the ride was cancelled meanwhile, the card was still charged, so the charge is kept for ops. */
  const record = (command, { amount, approvalRef }) =>
    withLockedRide(command, async (ride, transaction) => {
      if (!Big(amount).eq(ride.fare)) throw new Refusal('wrong_amount');
      const payment = await db.Payment.findByPk(ride.id, { transaction });
      if (payment) return keepLateReference(ride, command, { payment, approvalRef }, transaction);
      if (!ride.driverId) throw new Refusal('step_not_allowed');

      const wasCancelled = ride.status === 'cancelled';
      const step = wasCancelled ? 'charge_after_cancel' : 'pay';
      const { happenedAt, recordedAt } = await moveRide(ride, command, { step }, transaction);
      await db.Payment.create(
        {
          rideId: ride.id,
          amount: ride.fare,
          approvalRef,
          confirmedByDriverId: ride.driverId,
          recordedByOpsId: command.actor.role === 'ops' ? command.actor.id : null,
          confirmedAt: happenedAt,
          state: wasCancelled ? 'unresolved' : 'taken',
        },
        { transaction },
      );
      if (wasCancelled) await chargeQuestions.close(ride, transaction);
      else await receipts.issue(ride, recordedAt, transaction);
    });

  /** A driver who was replaced cannot pay for the ride, but ops must learn that a card was charged. */
  async function confirm(command, slip) {
    try {
      await record(command, slip);
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      await db.ReplacedCar.update(
        { chargeReportedAt: clock.now(), approvalRef: slip.approvalRef },
        { where: { rideId: command.rideId, driverId: command.actor.id, chargeReportedAt: null } },
      );
      throw error;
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

  const resolveCharge = (command, { step, state }) =>
    withLockedRide(command, async (ride, transaction) => {
      const payment = await db.Payment.findByPk(ride.id, { transaction });
      if (payment?.state === state) return;
      if (payment?.state !== 'unresolved') throw new Refusal('step_not_allowed');

      const { recordedAt } = await moveRide(ride, command, { step }, transaction);
      await payment.update({ state, resolvedAt: recordedAt }, { transaction });
      if (state === 'settled') await receipts.issue(ride, recordedAt, transaction);
    });

  return {
    confirm,
    reportDeclinedCard,
    reportNotCharged,
    /** Keeps a charge made on a cancelled ride. The ride stays cancelled, and gets its receipt. */
    settle: (command) => resolveCharge(command, { step: 'settle', state: 'settled' }),
    markRefunded: (command) => resolveCharge(command, { step: 'refund', state: 'refunded' }),
  };
}
