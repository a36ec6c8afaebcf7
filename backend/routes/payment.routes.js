import { APPROVAL_REF_DIGITS } from '@tyari/common/limits.js';
import { validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { ageMs, digits, money } from './fields.js';

const payment = { amount: money.required(), approvalRef: digits(APPROVAL_REF_DIGITS), ageMs };

export function addPaymentRoutes(router, allow, payments) {
  const managers = allow.ops('manage');
  const drivers = allow.roles('driver');
  const driversAndOps = allow.ops('dispatch', { or: ['driver'] });
  const ridersAndOps = allow.ops('read', { or: ['rider'] });

  router.post('/rides/:id/payment', driversAndOps, validateCommand(payment), payments.confirm);
  router.post('/rides/:id/card-declined', drivers, validateCommand(), payments.reportDeclinedCard);
  router.post('/rides/:id/not-charged', drivers, validateCommand(), payments.reportNotCharged);
  router.get('/rides/:id/receipt.pdf', ridersAndOps, validateById(), payments.printReceipt);
  router.post('/ops/rides/:id/settle', managers, validateCommand(), payments.settle);
  router.post('/ops/rides/:id/refund', managers, validateCommand(), payments.markRefunded);
}
