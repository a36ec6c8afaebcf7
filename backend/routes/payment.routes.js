import { APPROVAL_REF_DIGITS } from '@tyari/common/limits.js';
import { validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { ageMs, digits, money } from './fields.js';

const payment = { amount: money.required(), approvalRef: digits(APPROVAL_REF_DIGITS), ageMs };

export function addPaymentRoutes(router, allow, payments) {
  const drivers = allow.roles('driver');
  const ops = allow.roles('ops');
  const driversAndOps = allow.roles('driver', 'ops');
  const ridersAndOps = allow.roles('rider', 'ops');

  router.post('/rides/:id/payment', driversAndOps, validateCommand(payment), payments.confirm);
  router.post('/rides/:id/card-declined', drivers, validateCommand(), payments.reportDeclinedCard);
  router.get('/rides/:id/receipt.pdf', ridersAndOps, validateById(), payments.printReceipt);
  router.post('/ops/rides/:id/settle', ops, validateCommand(), payments.settle);
  router.post('/ops/rides/:id/refund', ops, validateCommand(), payments.markRefunded);
}
