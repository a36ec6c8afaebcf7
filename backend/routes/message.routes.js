import { ANNOUNCEMENT, AUDIENCES } from '@tyari/common/announcements.js';
import rideWords from '@tyari/common/locales/en/ride.js';
import Joi from 'joi';
import { validate, validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { line, oneOf } from './fields.js';

const preset = { code: oneOf(...Object.keys(rideWords.message)).required() };

const text = line(ANNOUNCEMENT.mostCharacters);
const announcement = {
  audience: oneOf(...AUDIENCES).required(),
  en: text.when('nl', { not: Joi.exist(), then: Joi.required() }),
  nl: text,
  minutes: Joi.number()
    .integer()
    .min(ANNOUNCEMENT.leastMinutes)
    .max(ANNOUNCEMENT.mostMinutes)
    .required(),
};

export function addMessageRoutes(router, allow, messages) {
  const travellers = allow.roles('rider', 'driver');
  const desk = allow.ops('dispatch');

  router.get('/announcement', travellers, messages.showAnnouncement);
  router.get('/cars/expected', allow.roles('rider'), messages.showCarsExpected);
  router.post('/rides/:id/messages', travellers, validateCommand(preset), messages.sendPreset);
  router.get('/ops/announcements', desk, messages.listAnnouncements);
  router.post('/ops/announcements', desk, validate({ body: announcement }), messages.announce);
  router.delete('/ops/announcements/:id', desk, validateById(), messages.endAnnouncement);
}
