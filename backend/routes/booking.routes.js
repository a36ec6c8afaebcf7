import { MAX_LENGTH } from '@tyari/common/limits.js';
import { validate } from '../middlewares/validate.middleware.js';
import { id, line, moment, place, point } from './fields.js';

export const trip = {
  pickup: place.required(),
  dropoff: place.required(),
  pickupAt: moment.empty(null),
};
export const booking = { quoteId: id.required(), pickupNote: line(MAX_LENGTH.pickupNote) };

export function addBookingRoutes(router, allow, bookings) {
  const riders = allow.roles('rider');

  router.get('/cars/nearest', riders, validate({ query: point }), bookings.showNearestCar);
  router.post('/quotes', riders, validate({ body: trip }), bookings.quote);
  router.post('/rides', riders, validate({ body: booking }), bookings.book);
}
