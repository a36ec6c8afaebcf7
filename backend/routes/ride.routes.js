import { MAX_LENGTH } from '@tyari/common/limits.js';
import { TRIP_STEPS } from '@tyari/common/rideStates.js';
import Joi from 'joi';
import { validate, validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { ageMs, line } from './fields.js';

const page = {
  cursor: Joi.string()
    .empty('')
    .pattern(/^\d{1,18}$/)
    .message('cursor must be the nextCursor of an earlier page'),
};

const cancellation = { reason: line(MAX_LENGTH.cancelReason), unlessStarted: Joi.boolean() };
const note = { pickupNote: line(MAX_LENGTH.pickupNote) };

const step = {
  status: Joi.string()
    .valid(...Object.keys(TRIP_STEPS))
    .required(),
  ageMs,
};

export function addRideRoutes(router, allow, rides) {
  const travellers = allow.roles('rider', 'driver');
  const riders = allow.roles('rider');
  const drivers = allow.roles('driver');
  const readers = allow.ops('read', { or: ['rider', 'driver'] });
  const cancellers = allow.ops('dispatch', { or: ['rider', 'driver'] });

  router.get('/rides', travellers, validate({ query: page }), rides.list);
  router.get('/rides/current', travellers, rides.showCurrent);
  router.get('/rides/:id', readers, validateById(), rides.show);
  router.post(
    '/rides/:id/cancel',
    cancellers,
    validateCommand(cancellation),
    rides.reportCarProblem,
    rides.cancel,
  );
  router.put('/rides/:id/pickup-note', riders, validateCommand(note), rides.editNote);
  router.post('/rides/:id/decline', drivers, validateCommand(), rides.decline);
  router.post('/rides/:id/status', drivers, validateCommand(step), rides.advance);
}
