import { ETA_SCALE, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate } from '../middlewares/validate.middleware.js';
import { callableNumber, clearable, cursor, line, oneOf, optionalId } from './fields.js';

const settings = {
  dispatchPhone: clearable(callableNumber),
  companyName: line(OPS_MAX_LENGTH.companyName),
  companyAddress: clearable(line(OPS_MAX_LENGTH.companyAddress)),
  companyTaxNumber: clearable(line(OPS_MAX_LENGTH.companyTaxNumber)),
  etaScale: Joi.number().min(ETA_SCALE.least).max(ETA_SCALE.most).precision(2),
};

const logFilters = {
  actorId: optionalId,
  subjectType: oneOf(
    'ride',
    'feedback',
    'rider',
    'alarm',
    'announcement',
    'driver',
    'vehicle',
    'area',
    'place',
    'settings',
    'account',
  ),
  cursor,
};

const kindOfChoice = { kind: oneOf('drivers', 'vehicles', 'accounts') };

export function addCompanyRoutes(router, allow, company) {
  const managers = allow.ops('manage');

  router.get('/ops/settings', managers, company.showSettings);
  router.patch('/ops/settings', managers, validate({ body: settings }), company.updateSettings);
  router.get('/ops/log', managers, validate({ query: logFilters }), company.listChanges);
  router.get(
    '/ops/choices/:kind',
    allow.ops('read'),
    validate({ params: kindOfChoice }),
    company.listChoices,
  );
}
