import Joi from 'joi';
import { validate } from '../middlewares/validate.middleware.js';
import { accuracy, ageMs, lat, lng, point } from './fields.js';

const batteryPercent = Joi.number().integer().min(0).max(100).empty(null);
const neededToStart = (field) => field.when('onShift', { is: true, then: Joi.required() });

const shiftSwitch = {
  onShift: Joi.boolean().required(),
  lat: neededToStart(lat),
  lng: neededToStart(lng),
  accuracy,
  batteryPercent,
  ageMs,
};

const shiftUpdate = Joi.object({
  pause: Joi.valid('break', 'charging', null),
  batteryPercent,
}).or('pause', 'batteryPercent');

const fix = point.keys({
  // A phone that stands still reports a heading of -1.
  heading: Joi.number().min(0).max(360).custom(Math.round).failover(null),
  accuracy,
  ageMs,
});

const phone = { asksIfCharged: Joi.boolean().required() };

export function addShiftRoutes(router, allow, shift) {
  const drivers = allow.roles('driver');

  router.post('/driver/location', drivers, validate({ body: fix }), shift.recordFix);
  router.get('/driver/shift', drivers, shift.show);
  router.put('/driver/shift', drivers, validate({ body: shiftSwitch }), shift.startOrEnd);
  router.patch('/driver/shift', drivers, validate({ body: shiftUpdate }), shift.update);
  router.put('/driver/phone', drivers, validate({ body: phone }), shift.describePhone);
  router.get('/driver/today', drivers, shift.showToday);
}
