import { MOST_STARS } from '@tyari/common/limits.js';
import { RIDE_STATUSES } from '@tyari/common/rideStates.js';
import Joi from 'joi';
import { createOpsRideController } from '../../controllers/ops/ride.controller.js';
import { createRideController } from '../../controllers/ride.controller.js';
import { validate } from '../../middlewares/validate.middleware.js';
import { cursor, days, one, oneOf, optionalId, search } from './fields.js';

const rideFilters = {
  q: search,
  status: oneOf('open', ...RIDE_STATUSES),
  driverId: optionalId,
  ...days,
  cursor,
};

const feedbackFilters = {
  stars: Joi.number().empty('').integer().min(1).max(MOST_STARS),
  driverId: optionalId,
  handled: Joi.boolean().empty(''),
  ...days,
  cursor,
};

export function addRideRoutes(router, { allow, services }) {
  const rides = createOpsRideController(services.ops);
  const { settleCharge, markRefunded } = createRideController(services);
  const ops = allow.roles('ops');

  router.get('/ops/rides', ops, validate({ query: rideFilters }), rides.list);
  router.get('/ops/rides/:id', ops, one(), rides.show);
  router.post('/ops/rides/:id/settle', ops, one(), settleCharge);
  router.post('/ops/rides/:id/refund', ops, one(), markRefunded);

  router.get('/ops/feedback', ops, validate({ query: feedbackFilters }), rides.listFeedback);
  router.patch(
    '/ops/feedback/:id',
    ops,
    one({ handled: Joi.boolean().required() }),
    rides.markFeedback,
  );
}
