import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import {
  upload,
  validate,
  validateById,
  validateCreate,
} from '../middlewares/validate.middleware.js';
import {
  callableNumber,
  clearable,
  cursor,
  day,
  id,
  line,
  oneOf,
  phone,
  searchWords,
} from './fields.js';

const filters = {
  q: searchWords,
  status: oneOf('active', 'on_shift', 'unchecked', 'deactivated').default('active'),
  cursor,
};

const clockTime = Joi.string()
  .trim()
  .replace(/^(\d)(?=[:.])/, '0$1')
  .replace('.', ':')
  .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
  .message('{#label} must be a time such as 07:30')
  .required();

const hours = Joi.object({
  start: clockTime,
  end: clockTime
    .invalid(Joi.ref('start'))
    .messages({ 'any.invalid': 'a shift cannot end when it starts' }),
  days: Joi.array().items(Joi.number().integer().min(1).max(7)).min(1).unique().sort().required(),
});

const details = Joi.object({
  phone,
  fullName: line(MAX_LENGTH.fullName),
  vehicleId: clearable(id),
  workPhone: clearable(callableNumber),
  vettedOn: clearable(day),
  trainedOn: clearable(day),
  hours: clearable(hours),
  convertRider: Joi.boolean(),
});

const newDriver = details.fork(['phone', 'fullName'], (field) => field.required());

const pause = { paused: Joi.boolean().required() };
const car = { vehicleId: id.required() };

const absence = { from: day.required(), to: day };

export function addDriverRoutes(router, allow, drivers) {
  const managers = allow.ops('manage');
  const desk = allow.ops('dispatch');

  router.get('/photos/:id', allow.anyone, validateById(), drivers.showPhoto);
  router.get('/ops/drivers', allow.ops('read'), validate({ query: filters }), drivers.list);
  router.post('/ops/drivers', managers, validateCreate(newDriver), drivers.create);
  router.get('/ops/drivers/:id', allow.ops('read'), validateById(), drivers.show);
  router.patch('/ops/drivers/:id', managers, validateById(details), drivers.update);
  router.post('/ops/drivers/:id/photo', managers, validateById(), upload, drivers.setPhoto);
  router.delete('/ops/drivers/:id/photo', managers, validateById(), drivers.setPhoto);
  router.put('/ops/drivers/:id/pause', desk, validateById(pause), drivers.setPaused);
  router.put('/ops/drivers/:id/car', desk, validateById(car), drivers.moveToCar);
  router.post('/ops/drivers/:id/end-shift', desk, validateById(), drivers.endShift);
  router.post('/ops/drivers/:id/absences', desk, validateById(absence), drivers.addAbsence);
  router.delete(
    '/ops/drivers/:id/absences',
    desk,
    validate({ params: { id }, query: absence }),
    drivers.removeAbsence,
  );
  router.post(
    '/ops/drivers/:id/deactivate',
    managers,
    validateById({ despiteRide: Joi.boolean() }),
    drivers.deactivate,
  );
  router.post('/ops/drivers/:id/reactivate', managers, validateById(), drivers.reactivate);
}
