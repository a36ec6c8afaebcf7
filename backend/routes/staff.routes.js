import { ACCESS_LEVELS, DEFAULT_ACCESS } from '@tyari/common/access.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { cursor, line, oneOf, phone } from './fields.js';

const access = oneOf(...ACCESS_LEVELS);
const level = { access: access.required() };

export const newAccount = Joi.object({
  phone: phone.required(),
  firstName: line(MAX_LENGTH.firstName).required(),
  access: access.default(DEFAULT_ACCESS),
  convertRider: Joi.boolean(),
});

export function addStaffRoutes(router, allow, staff) {
  const managers = allow.ops('manage');

  router.get('/ops/accounts', managers, validate({ query: { cursor } }), staff.list);
  router.post('/ops/accounts', managers, validateCreate(newAccount), staff.create);
  router.patch('/ops/accounts/:id', managers, validateById(level), staff.setAccess);
  router.post('/ops/accounts/:id/deactivate', managers, validateById(), staff.deactivate);
  router.post('/ops/accounts/:id/reactivate', managers, validateById(), staff.reactivate);
}
