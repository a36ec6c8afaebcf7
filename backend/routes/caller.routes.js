import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate } from '../middlewares/validate.middleware.js';
import { booking, trip } from './booking.routes.js';
import { language, line, phone } from './fields.js';

const number = { phone: phone.required() };
const callerTrip = {
  ...number,
  firstName: line(MAX_LENGTH.firstName).required(),
  language,
  isNew: Joi.boolean(),
  ...trip,
};

export function addCallerRoutes(router, allow, callers) {
  const desk = allow.ops('dispatch');

  router.get('/ops/callers', desk, validate({ query: number }), callers.lookUp);
  router.post('/ops/quotes', desk, validate({ body: callerTrip }), callers.quote);
  router.post('/ops/rides', desk, validate({ body: booking }), callers.book);
}
