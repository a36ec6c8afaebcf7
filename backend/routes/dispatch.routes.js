import Joi from 'joi';
import { validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { id } from './fields.js';

const driverId = id.empty(['', null]);
const choice = { driverId, fromDriverId: id.allow(null) };
const separation = { keptApart: Joi.boolean().required(), driverId };

export function addDispatchRoutes(router, allow, dispatch) {
  const desk = allow.ops('dispatch');

  router.get('/ops/rides/:id/cars', desk, validateById(), dispatch.listCars);
  router.post('/ops/rides/:id/assign', desk, validateCommand(choice), dispatch.sendCar);
  router.post('/ops/rides/:id/book-again', desk, validateById(), dispatch.bookAgain);
  router.put('/ops/rides/:id/kept-apart', desk, validateById(separation), dispatch.setKeptApart);
}
