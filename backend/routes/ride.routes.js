import { APPROVAL_REF_DIGITS, MAX_LENGTH, MOST_STARS } from '@tyari/common/limits.js';
import { TRIP_STEPS } from '@tyari/common/rideStates.js';
import Joi from 'joi';
import { createRideController } from '../controllers/ride.controller.js';
import { validate } from '../middlewares/validate.middleware.js';
import { ageMs, digits, id, line, money, paragraph } from './fields.js';

const page = {
  cursor: Joi.string()
    .empty('')
    .pattern(/^\d{1,18}$/)
    .message('cursor must be the nextCursor of an earlier page'),
};

const cancellation = { reason: line(MAX_LENGTH.cancelReason) };

const step = {
  status: Joi.string()
    .valid(...Object.keys(TRIP_STEPS))
    .required(),
  ageMs,
};

const payment = { amount: money.required(), approvalRef: digits(APPROVAL_REF_DIGITS), ageMs };

const rating = {
  stars: Joi.number().integer().min(1).max(MOST_STARS).required(),
  feedback: paragraph(MAX_LENGTH.feedback),
};

const oneRide = validate({ params: { id } });
const change = (body = {}) =>
  validate({ params: { id }, headers: { 'idempotency-key': id }, body });

export function addRideRoutes(router, { allow, services }) {
  const rides = createRideController(services);
  const travellers = allow.roles('rider', 'driver');
  const drivers = allow.roles('driver');

  router.get('/rides', travellers, validate({ query: page }), rides.list);
  router.get('/rides/current', travellers, rides.showCurrent);
  router.get('/rides/:id', allow.signedIn, oneRide, rides.show);
  router.get('/rides/:id/receipt.pdf', allow.roles('rider', 'ops'), oneRide, rides.printReceipt);
  router.post('/rides/:id/cancel', allow.signedIn, change(cancellation), rides.cancel);
  router.post('/rides/:id/decline', drivers, change(), rides.decline);
  router.post('/rides/:id/status', drivers, change(step), rides.advance);
  router.post('/rides/:id/card-declined', drivers, change(), rides.reportDeclinedCard);
  router.post('/rides/:id/payment', allow.roles('driver', 'ops'), change(payment), rides.pay);
  router.post('/rides/:id/rating', allow.roles('rider'), change(rating), rides.rate);
}
