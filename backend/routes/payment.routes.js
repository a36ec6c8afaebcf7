import { APPROVAL_REF_DIGITS, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateCommand } from '../middlewares/validate.middleware.js';
import { ageMs, amount, digits, id, language, line, moment, optionalId } from './fields.js';

const slipAt = moment.empty(['', null]);
const reason = line(OPS_MAX_LENGTH.correctionReason);
const number = Joi.string()
  .uppercase()
  .pattern(/^[A-Z]{2}-\d{1,12}$/);

const payment = {
  // Any other number is well formed, and is refused later for not being the fare.
  amount: Joi.alternatives(amount.required(), Joi.number().min(0)).required(),
  approvalRef: digits(APPROVAL_REF_DIGITS),
  ageMs,
  slipAt,
};
const correction = (fields) => validateCommand({ ...fields, driverId: optionalId });
const refund = correction({ amount, reason, slipAt, fromNet: amount });
const slipAmount = correction({ amount: amount.required(), reason: reason.required() });
const reversal = correction({ reason: reason.required() });
const waiver = validateCommand({ reason: reason.required() });
const receipt = validate({ params: { id }, query: { number, language } });
const creditNote = validate({ params: { id }, query: { number: number.required(), language } });

export function addPaymentRoutes(router, allow, payments) {
  const managers = allow.ops('manage');
  const drivers = allow.roles('driver');
  const driversAndOps = allow.ops('dispatch', { or: ['driver'] });
  const ridersAndOps = allow.ops('read', { or: ['rider'] });

  router.post('/rides/:id/payment', driversAndOps, validateCommand(payment), payments.confirm);
  router.post('/rides/:id/card-declined', drivers, validateCommand(), payments.reportDeclinedCard);
  router.post('/rides/:id/not-charged', drivers, validateCommand(), payments.reportNotCharged);
  router.get('/rides/:id/receipt.pdf', ridersAndOps, receipt, payments.printReceipt);
  router.get('/rides/:id/credit-note.pdf', ridersAndOps, creditNote, payments.printCreditNote);
  router.post('/ops/rides/:id/settle', managers, validateCommand(), payments.settle);
  router.post('/ops/rides/:id/refund', managers, refund, payments.refund);
  router.post('/ops/rides/:id/reverse', managers, reversal, payments.reverse);
  router.post('/ops/rides/:id/slip-amount', managers, slipAmount, payments.noteSlipAmount);
  router.post('/ops/rides/:id/waive', allow.ops('dispatch'), waiver, payments.waive);
}
