import Big from 'big.js';
import { Refusal } from '../utils/refusal.js';
import { fareLines } from './fare.js';

export function createPaymentService({ db, moveRide }) {
  async function issueReceipt(ride, issuedAt, transaction) {
    const lines = fareLines(await db.Quote.findByPk(ride.quoteId, { transaction }));
    const number = await db.Receipt.takeNumber(transaction);
    await db.Receipt.create(
      { rideId: ride.id, number, lines, total: ride.fare, issuedAt },
      { transaction },
    );
  }

  /** If the ride was cancelled meanwhile, the card was still charged, so the charge is kept for ops. */
  const confirm = (command, { amount, approvalRef }) =>
    moveRide(command, async (ride, transaction) => {
      if (!Big(amount).eq(ride.fare)) throw new Refusal('wrong_amount');
      if (await db.Payment.findByPk(ride.id, { transaction })) return null;
      if (!ride.driverId) throw new Refusal('step_not_allowed');
      const wasCancelled = ride.status === 'cancelled';

      const write = async ({ now, happenedAt }) => {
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
        if (!wasCancelled) await issueReceipt(ride, now, transaction);
      };
      return { step: wasCancelled ? 'charge_after_cancel' : 'pay', write };
    });

  const reportDeclinedCard = (command) =>
    moveRide(command, (ride) => {
      if (ride.cardDeclinedAt) return null;
      return { step: 'card_declined', write: ({ now }) => ride.set({ cardDeclinedAt: now }) };
    });

  const resolveCharge = (step, state) => (command) =>
    moveRide(command, async (ride, transaction) => {
      const payment = await db.Payment.findByPk(ride.id, { transaction });
      if (payment?.state === state) return null;
      if (payment?.state !== 'unresolved') throw new Refusal('step_not_allowed');

      const write = async ({ now }) => {
        await payment.update({ state, resolvedAt: now }, { transaction });
        if (state === 'settled') await issueReceipt(ride, now, transaction);
      };
      return { step, write };
    });

  return {
    confirm,
    reportDeclinedCard,
    /** Keeps a charge made on a cancelled ride. The ride stays cancelled, and gets its receipt. */
    settle: resolveCharge('settle', 'settled'),
    markRefunded: resolveCharge('refund', 'refunded'),
  };
}
