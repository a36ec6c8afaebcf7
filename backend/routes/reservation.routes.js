import { validate, validateById } from '../middlewares/validate.middleware.js';
import { booking } from './booking.routes.js';
import { moment } from './fields.js';

const newTime = { pickupAt: moment.required() };

export function addReservationRoutes(router, allow, reservations) {
  const riders = allow.roles('rider');
  const desk = allow.ops('dispatch');

  router.get('/reservations', riders, reservations.listOwn);
  router.post('/reservations', riders, validate({ body: booking }), reservations.reserve);
  router.patch('/reservations/:id', riders, validateById(newTime), reservations.move);
  router.post('/reservations/:id/cancel', riders, validateById(), reservations.cancel);

  router.get('/ops/reservations', desk, reservations.listToCome);
  router.post(
    '/ops/reservations',
    desk,
    validate({ body: booking }),
    reservations.reserveForCaller,
  );
  router.patch('/ops/reservations/:id', desk, validateById(newTime), reservations.move);
  router.post('/ops/reservations/:id/cancel', desk, validateById(), reservations.cancel);
}
