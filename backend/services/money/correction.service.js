import Big from 'big.js';
import { Refusal } from '../../utils/refusal.js';
import { checkSlipTime } from './slipTime.js';

/** Puts a ride's money right with a new ledger entry. The ride's lock makes two people take turns. */
export function createCorrectionService({ db, clock, ledger, withLockedRide, moveRide }) {
  /**
   * Runs `correct` on what one driver's terminal took for the ride: by default the ride's own
   * driver. `charge` is their latest charge in the ledger. A replaced driver's has no `payment`.
   */
  const withMoney = (command, namedDriverId, correct) =>
    withLockedRide(command, async (ride, transaction) => {
      const terminal = { rideId: ride.id, driverId: namedDriverId ?? ride.driverId };
      const charge = await db.LedgerEntry.findOne({
        where: { ...terminal, kind: 'charge' },
        order: [['id', 'DESC']],
        transaction,
      });
      const where = { rideId: ride.id, attempt: charge?.attempt };
      const payment = charge && (await db.Payment.findOne({ where, transaction }));
      const sums = await db.ledger.readSums(terminal, transaction);
      await correct({ ride, charge, payment, sums }, transaction);
    });

  const hasReceipt = async ({ rideId, attempt }, transaction) =>
    (await db.Receipt.count({ where: { rideId, attempt }, transaction })) > 0;

  /** A payment is `refunded` exactly while nothing of it is left. */
  async function updateState({ ride, payment, left }, transaction) {
    if (!payment) return;
    let state = 'unresolved';
    if (left.eq(0)) state = 'refunded';
    else if (ride.status === 'completed') state = 'taken';
    else if (await hasReceipt(payment, transaction)) state = 'settled';
    await payment.update({ state }, { transaction });
  }

  /** With no key, a retry looks just like a second refund. So it is neither booked nor silently dropped. */
  async function checkIsNew({ rideId, driverId }, { amount, reason, slipAt }, transaction) {
    const where = {
      rideId,
      driverId,
      kind: 'refund',
      amount,
      reason,
      ...(slipAt && { at: slipAt }),
    };
    const same = await db.LedgerEntry.findOne({ where, transaction });
    if (same) throw new Refusal('refund_repeated', { number: same.creditNote });
  }

  /**
   * With no `amount`, all that is left. Giving back a cancelled ride's open charge needs no reason.
   * `fromNet` is what the caller saw was left, so that two people do not both record one slip.
   */
  const refund = (command, { amount, reason, slipAt, fromNet, driverId } = {}) =>
    withMoney(command, driverId, async ({ ride, charge, payment, sums }, transaction) => {
      if (sums.charges === 0) throw new Refusal('step_not_allowed');
      if (!amount && Big(sums.net).eq(0)) return;
      if (fromNet && !Big(fromNet).eq(sums.net)) throw new Refusal('payment_changed');
      if (!reason && (amount || !payment || ride.status === 'completed')) {
        throw new Refusal('invalid_input', { field: 'reason', problem: 'required' });
      }
      if (!reason && payment.state === 'settled') throw new Refusal('step_not_allowed');
      const left = Big(sums.net).minus(amount ?? sums.net);
      if (left.lt(0)) throw new Refusal('refund_too_large', { field: 'amount', left: sums.net });
      if (amount && !command.idempotencyKey) {
        await checkIsNew(charge, { amount, reason, slipAt }, transaction);
      }

      const now = clock.now();
      const bounds = { now, earliest: charge.at, tooEarly: 'slip_before_charge' };
      const at = checkSlipTime(slipAt ?? now, bounds);
      await moveRide(ride, command, { step: 'refund', note: reason }, transaction);
      await updateState({ ride, payment, left }, transaction);
      const entry = { kind: 'refund', amount: amount ?? sums.net, at, reason };
      await ledger.correctWithCreditNote(charge, entry, transaction);
    });

  /** The terminal never took this payment, so it comes off the day that it was counted on. */
  const reverse = (command, { reason, driverId }) =>
    withMoney(command, driverId, async ({ ride, charge, payment, sums }, transaction) => {
      if (!charge) throw new Refusal('step_not_allowed');
      if (sums.charges === 0) return;
      if (sums.refunds > 0) throw new Refusal('already_refunded');

      await moveRide(ride, command, { step: 'reverse', note: reason }, transaction);
      await payment?.update({ state: 'reversed' }, { transaction });
      const cancelsReceipt = await hasReceipt(charge, transaction);
      const correct = cancelsReceipt ? ledger.correctWithCreditNote : ledger.correct;
      await correct(charge, { kind: 'reversal', amount: sums.charged, reason }, transaction);
    });

  /** `amount` is what the slip shows. The fare and the receipt stay as they are. */
  const noteSlipAmount = (command, { amount, reason, driverId }) =>
    withMoney(command, driverId, async ({ ride, charge, payment, sums }, transaction) => {
      if (sums.charges === 0) throw new Refusal('step_not_allowed');
      const difference = Big(amount).minus(sums.charged);
      if (difference.eq(0)) return;
      const left = Big(amount).minus(sums.refunded);
      if (left.lt(0)) throw new Refusal('already_refunded', { field: 'amount', problem: 'more' });

      await moveRide(ride, command, { step: 'slip_amount', note: reason }, transaction);
      await updateState({ ride, payment, left }, transaction);
      const kind = difference.gt(0) ? 'overcharge' : 'undercharge';
      const entry = { kind, amount: difference.abs().toFixed(2), reason };
      await ledger.correct(charge, entry, transaction);
    });

  const waive = (command, { reason }) =>
    withMoney(command, null, async ({ ride, sums }, transaction) => {
      if (sums.waivedRides > 0) return;
      if (sums.unpaidRides === 0) throw new Refusal('step_not_allowed');
      await moveRide(ride, command, { step: 'waive', note: reason }, transaction);
      const entry = { rideId: ride.id, kind: 'waived', amount: ride.fare, at: ride.statusAt };
      await ledger.record(ride, { ...entry, reason }, transaction);
    });

  return { refund, reverse, noteSlipAmount, waive };
}
