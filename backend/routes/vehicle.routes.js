import { OPS_MAX_LENGTH, RANGE_KM } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { clearable, cursor, line, oneOf, searchWords } from './fields.js';

const filters = {
  q: searchWords,
  status: oneOf('in_service', 'out_of_service', 'retired').default('in_service'),
  sort: oneOf('plate', 'battery').default('plate'),
  cursor,
};

const details = Joi.object({
  model: line(OPS_MAX_LENGTH.vehicleModel),
  plate: line(OPS_MAX_LENGTH.plate)
    .uppercase()
    .pattern(/[A-Z\d]/, 'not_a_plate')
    .message('a plate has letters or digits'),
  colour: line(OPS_MAX_LENGTH.colour),
  rangeKm: clearable(Joi.number().integer().min(RANGE_KM.least).max(RANGE_KM.most)),
  outOfService: Joi.boolean(),
});

const newVehicle = details.fork(['model', 'plate', 'colour'], (field) => field.required());

const service = { outOfService: Joi.boolean().required() };

export function addVehicleRoutes(router, allow, vehicles) {
  const managers = allow.ops('manage');

  router.get('/ops/vehicles', allow.ops('read'), validate({ query: filters }), vehicles.list);
  router.post('/ops/vehicles', managers, validateCreate(newVehicle), vehicles.create);
  router.patch('/ops/vehicles/:id', managers, validateById(details), vehicles.update);
  router.put(
    '/ops/vehicles/:id/service',
    allow.ops('dispatch'),
    validateById(service),
    vehicles.update,
  );
  router.post('/ops/vehicles/:id/retire', managers, validateById(), vehicles.retire);
  router.post('/ops/vehicles/:id/restore', managers, validateById(), vehicles.restore);
}
