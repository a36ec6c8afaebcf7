import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { ageMs, lat, lng, paragraph } from './fields.js';

// A bad position is no reason to turn a call for help away.
const press = { lat: lat.failover(null), lng: lng.failover(null), ageMs };
const closing = { note: paragraph(OPS_MAX_LENGTH.note).required() };

export function addAlarmRoutes(router, allow, alarms) {
  const desk = allow.ops('dispatch');

  router.post('/alarms', allow.roles('rider', 'driver'), validateCreate(press), alarms.raise);
  router.post('/ops/alarms/:id/take', desk, validateById(), alarms.take);
  router.post('/ops/alarms/:id/close', desk, validateById(closing), alarms.close);
}
