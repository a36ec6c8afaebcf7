import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { ageMs, lat, lng, paragraph } from './fields.js';

// An impossible position is no reason to turn a call for help away.
const orIgnored = (coordinate) =>
  Joi.alternatives(
    coordinate,
    null,
    Joi.number()
      .unsafe()
      .custom(() => null),
  );
const press = { lat: orIgnored(lat), lng: orIgnored(lng), ageMs };
const closing = { note: paragraph(OPS_MAX_LENGTH.note).required() };

export function addAlarmRoutes(router, allow, alarms) {
  const desk = allow.ops('dispatch');

  router.post('/alarms', allow.roles('rider', 'driver'), validateCreate(press), alarms.raise);
  router.post('/ops/alarms/:id/take', desk, validateById(), alarms.take);
  router.post('/ops/alarms/:id/close', desk, validateById(closing), alarms.close);
}
