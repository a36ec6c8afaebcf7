import { paymentStands } from '@tyari/common/ledger.js';
import Big from 'big.js';
import { Refusal } from '../../utils/refusal.js';
import { checkSlipTime } from './slipTime.js';

/** Puts a ride's money right with a new ledger entry. The ride's lock makes two people take turns. */
export function createCorrectionService({ db, clock, ledger, withLockedRide, moveRide }) {
  const withMoney = (command, correct) =>
    withLockedRide(command, async (ride, transaction) => {
      const payment = await db.Payment.findByPk(ride.id, { transaction });
      const sums = await db.ledger.sumsOf(ride.id, transaction);
      await correct({ ride, payment, sums }, transaction);
    });

  const hasReceipt = async ({ rideId, attempt }, transaction) =>
    (await db.Receipt.count({ where: { rideId, attempt }, transaction })) > 0;

  /** A payment is `refunded` exactly while nothing of it is left. */
  async function updateState({ ride, payment, left }, transaction) {
    let state = 'unresolved';
    if (left.eq(0)) state = 'refunded';
    else if (ride.status === 'completed') state = 'taken';
    else if (await hasReceipt(payment, transaction)) state = 'settled';
    await payment.update({ state }, { transaction });
  }

  /** With no `amount`, all that is left. Giving back a cancelled ride's open charge needs no reason. */
  const refund = (command, { amount, reason, slipAt } = {}) =>
    withMoney(command, async ({ ride, payment, sums }, transaction) => {
      if (!paymentStands(payment)) throw new Refusal('step_not_allowed');
      if (!amount && payment.state === 'refunded') return;
      if (!reason && (amount || ride.status === 'completed')) {
        throw new Refusal('invalid_input', { field: 'reason', problem: 'required' });
      }
      if (!reason && payment.state === 'settled') throw new Refusal('step_not_allowed');
      const left = Big(sums.net).minus(amount ?? sums.net);
      if (left.lt(0)) throw new Refusal('refund_too_large', { field: 'amount', left: sums.net });

      const now = clock.now();
      const bounds = { now, earliest: payment.confirmedAt, tooEarly: 'slip_before_charge' };
      const at = checkSlipTime(slipAt ?? now, bounds);
      await moveRide(ride, command, { step: 'refund', note: reason }, transaction);
      await updateState({ ride, payment, left }, transaction);
      const entry = { kind: 'refund', payment, amount: amount ?? sums.net, at, reason };
      await ledger.recordWithCreditNote(ride, entry, transaction);
    });

  /** The terminal never took this payment, so it comes off the day that it was counted on. */
  const reverse = (command, { reason }) =>
    withMoney(command, async ({ ride, payment, sums }, transaction) => {
      if (!payment) throw new Refusal('step_not_allowed');
      if (payment.state === 'reversed') return;
      if (sums.refunds > 0) throw new Refusal('already_refunded');

      await moveRide(ride, command, { step: 'reverse', note: reason }, transaction);
      await payment.update({ state: 'reversed' }, { transaction });
      const { charged: amount } = sums;
      const entry = { kind: 'reversal', payment, amount, at: payment.confirmedAt, reason };
      const cancelsReceipt = await hasReceipt(payment, transaction);
      await (cancelsReceipt ? ledger.recordWithCreditNote : ledger.record)(
        ride,
        entry,
        transaction,
      );
    });

  /** `amount` is what the slip shows. The fare and the receipt stay as they are. */
  const noteSlipAmount = (command, { amount, reason }) =>
    withMoney(command, async ({ ride, payment, sums }, transaction) => {
      if (!paymentStands(payment)) throw new Refusal('step_not_allowed');
      const difference = Big(amount).minus(sums.charged);
      if (difference.eq(0)) return;
      const left = Big(amount).minus(sums.refunded);
      if (left.lt(0)) throw new Refusal('already_refunded', { field: 'amount', problem: 'more' });

      await moveRide(ride, command, { step: 'slip_amount', note: reason }, transaction);
      await updateState({ ride, payment, left }, transaction);
      const entry = {
        kind: difference.gt(0) ? 'overcharge' : 'undercharge',
        payment,
        amount: difference.abs().toFixed(2),
        at: payment.confirmedAt,
        reason,
      };
      await ledger.record(ride, entry, transaction);
    });

  const waive = (command, { reason }) =>
    withMoney(command, async ({ ride, sums }, transaction) => {
      if (sums.waivedRides > 0) return;
      if (sums.unpaidRides === 0) throw new Refusal('step_not_allowed');
      await moveRide(ride, command, { step: 'waive', note: reason }, transaction);
      const entry = { kind: 'waived', amount: ride.fare, at: ride.statusAt, reason };
      await ledger.record(ride, entry, transaction);
    });

  return { refund, reverse, noteSlipAmount, waive };
}
