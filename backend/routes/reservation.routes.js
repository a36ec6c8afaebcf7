import { validate, validateById } from '../middlewares/validate.middleware.js';
import { booking } from './booking.routes.js';
import { moment } from './fields.js';

const newTime = { pickupAt: moment.required() };

export function addReservationRoutes(router, allow, reservations) {
  const bookers = allow.ops('dispatch', { or: ['rider'] });

  router.get('/reservations', allow.roles('rider'), reservations.listOwn);
  router.get('/ops/reservations', allow.ops('dispatch'), reservations.listToCome);
  router.post('/reservations', bookers, validate({ body: booking }), reservations.reserve);
  router.patch('/reservations/:id', bookers, validateById(newTime), reservations.move);
  router.post('/reservations/:id/cancel', bookers, validateById(), reservations.cancel);
}
