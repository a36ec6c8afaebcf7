import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { upload, validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { line } from './fields.js';

const details = Joi.object({
  name: line(OPS_MAX_LENGTH.areaName),
  polygon: Joi.object(),
  active: Joi.boolean(),
});

const newArea = details.fork(['name', 'polygon'], (field) => field.required());

export function addAreaRoutes(router, allow, areas) {
  const managers = allow.ops('manage');

  router.get('/ops/areas', managers, areas.list);
  router.post('/ops/areas', managers, validateCreate(newArea), areas.create);
  router.post('/ops/areas/read-file', managers, upload, areas.readFile);
  router.patch('/ops/areas/:id', managers, validateById(details), areas.update);
  router.delete('/ops/areas/:id', managers, validateById(), areas.remove);
}
