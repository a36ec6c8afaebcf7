import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { createVehicleController } from '../../controllers/ops/fleet.controller.js';
import { validate } from '../../middlewares/validate.middleware.js';
import { line } from '../fields.js';
import { cursor, one, oneOf, search } from './fields.js';

const filters = { q: search, status: oneOf('in_service', 'retired').default('in_service'), cursor };

const details = Joi.object({
  model: line(OPS_MAX_LENGTH.vehicleModel),
  plate: line(OPS_MAX_LENGTH.plate)
    .uppercase()
    .pattern(/[A-Z\d]/)
    .message('a plate has letters or digits'),
  colour: line(OPS_MAX_LENGTH.colour),
});

const newVehicle = details.prefs({ presence: 'required' });

export function addVehicleRoutes(router, { allow, services }) {
  const vehicles = createVehicleController(services.ops);
  const ops = allow.roles('ops');

  router.get('/ops/vehicles', ops, validate({ query: filters }), vehicles.list);
  router.post('/ops/vehicles', ops, validate({ body: newVehicle }), vehicles.create);
  router.patch('/ops/vehicles/:id', ops, one(details), vehicles.update);
  router.post('/ops/vehicles/:id/retire', ops, one(), vehicles.retire);
  router.post('/ops/vehicles/:id/restore', ops, one(), vehicles.restore);
}
