import { MOST_FIXES_AT_ONCE } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validateById } from '../middlewares/validate.middleware.js';
import { accuracy, point } from './fields.js';

const lateFixes = {
  fixes: Joi.array()
    .items(point.keys({ accuracy, at: Joi.date().iso().required() }))
    .min(1)
    .max(MOST_FIXES_AT_ONCE)
    .required(),
};

export function addTrackRoutes(router, allow, tracks) {
  const desk = allow.ops('dispatch');
  const drivers = allow.roles('driver');

  router.post('/rides/:id/track', drivers, validateById(lateFixes), tracks.addLateFixes);
  router.get('/ops/rides/:id/track', desk, validateById(), tracks.show);
  router.get('/ops/rides/:id/track.gpx', desk, validateById(), tracks.exportGpx);
  router.get('/ops/rides/:id/track-alerts', desk, validateById(), tracks.listAlerts);
  router.post('/ops/track-alerts/:id/check', desk, validateById(), tracks.markAlertChecked);
}
