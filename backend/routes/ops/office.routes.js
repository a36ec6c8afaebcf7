import { ETA_SCALE, MAX_LENGTH, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { createOfficeController } from '../../controllers/ops/office.controller.js';
import { validate } from '../../middlewares/validate.middleware.js';
import { line, phone } from '../fields.js';
import { callableNumber, clearable, cursor, one, oneOf, optionalId } from './fields.js';

const settings = {
  dispatchPhone: clearable(callableNumber),
  companyName: line(OPS_MAX_LENGTH.companyName),
  companyAddress: clearable(line(OPS_MAX_LENGTH.companyAddress)),
  companyTaxNumber: clearable(line(OPS_MAX_LENGTH.companyTaxNumber)),
  etaScale: Joi.number().min(ETA_SCALE.least).max(ETA_SCALE.most).precision(2),
};

export const newAccount = Joi.object({
  phone: phone.required(),
  firstName: line(MAX_LENGTH.firstName).required(),
  convertRider: Joi.boolean(),
});

const logFilters = {
  actorId: optionalId,
  subjectType: oneOf('ride', 'feedback', 'driver', 'vehicle', 'area', 'settings', 'account'),
  cursor,
};

const page = validate({ query: { cursor } });
const kindOfChoice = validate({ params: { kind: oneOf('drivers', 'vehicles', 'accounts') } });

export function addOfficeRoutes(router, { allow, services }) {
  const office = createOfficeController(services.ops);
  const ops = allow.roles('ops');

  router.get('/ops/settings', ops, office.showSettings);
  router.patch('/ops/settings', ops, validate({ body: settings }), office.updateSettings);

  router.get('/ops/accounts', ops, page, office.listAccounts);
  router.post('/ops/accounts', ops, validate({ body: newAccount }), office.addAccount);
  router.post('/ops/accounts/:id/deactivate', ops, one(), office.deactivateAccount);
  router.post('/ops/accounts/:id/reactivate', ops, one(), office.reactivateAccount);

  router.get('/ops/deletions', ops, page, office.listDeletions);
  router.post('/ops/deletions/:id/release', ops, one(), office.releaseDriver);

  router.get('/ops/log', ops, validate({ query: logFilters }), office.listChanges);
  router.get('/ops/choices/:kind', ops, kindOfChoice, office.listChoices);
}
