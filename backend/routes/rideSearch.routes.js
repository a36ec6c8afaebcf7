import { RIDE_STATUSES } from '@tyari/common/rideStates.js';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { cursor, days, oneOf, optionalId, searchWords } from './fields.js';

const filters = {
  q: searchWords,
  status: oneOf('open', ...RIDE_STATUSES),
  riderId: optionalId,
  driverId: optionalId,
  ...days,
  cursor,
};

export function addRideSearchRoutes(router, allow, rideSearch) {
  router.get('/ops/rides', allow.ops('read'), validate({ query: filters }), rideSearch.list);
  router.get('/ops/rides/:id', allow.ops('read'), validateById(), rideSearch.show);
}
