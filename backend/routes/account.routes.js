import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { cursor, language, line } from './fields.js';

// A blank name is an error here, not a field left out.
const profile = Joi.object({ firstName: line(MAX_LENGTH.firstName).empty(), language }).or(
  'firstName',
  'language',
);

const device = {
  token: line(255).required(),
  platform: Joi.string().valid('ios', 'android', 'web').required(),
};

export function addAccountRoutes(router, allow, account) {
  const managers = allow.ops('manage');

  router.get('/me', allow.signedIn, account.show);
  router.patch('/me', allow.signedIn, validate({ body: profile }), account.update);
  router.delete('/me', allow.roles('rider', 'driver'), account.requestDeletion);
  router.put(
    '/me/device-token',
    allow.signedIn,
    validate({ body: device }),
    account.registerDevice,
  );

  router.get('/ops/deletions', managers, validate({ query: { cursor } }), account.listDeletions);
  router.post('/ops/deletions/:id/release', managers, validateById(), account.release);
}
