import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { cursor, line, phone } from './fields.js';

export const newAccount = Joi.object({
  phone: phone.required(),
  firstName: line(MAX_LENGTH.firstName).required(),
  convertRider: Joi.boolean(),
});

export function addStaffRoutes(router, allow, staff) {
  const ops = allow.roles('ops');

  router.get('/ops/accounts', ops, validate({ query: { cursor } }), staff.list);
  router.post('/ops/accounts', ops, validate({ body: newAccount }), staff.create);
  router.post('/ops/accounts/:id/deactivate', ops, validateById(), staff.deactivate);
  router.post('/ops/accounts/:id/reactivate', ops, validateById(), staff.reactivate);
}
