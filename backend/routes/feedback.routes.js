import { MAX_LENGTH, MOST_STARS, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById, validateCommand } from '../middlewares/validate.middleware.js';
import { cursor, days, optionalId, paragraph } from './fields.js';

const stars = Joi.number().integer().min(1).max(MOST_STARS);

const rating = { stars: stars.required(), feedback: paragraph(MAX_LENGTH.feedback) };
const lateText = { feedback: rating.feedback.required() };
const noteText = paragraph(OPS_MAX_LENGTH.note);
const handling = { handled: Joi.boolean().required(), note: noteText };
const note = { text: noteText.required() };

const filters = {
  stars: stars.empty(''),
  driverId: optionalId,
  handled: Joi.boolean().empty(''),
  ...days,
  cursor,
};

export function addFeedbackRoutes(router, allow, feedback) {
  const riders = allow.roles('rider');
  const desk = allow.ops('dispatch');

  router.post('/rides/:id/rating', riders, validateCommand(rating), feedback.rate);
  router.post('/rides/:id/feedback', riders, validateCommand(lateText), feedback.addLateText);
  router.get('/ops/feedback', desk, validate({ query: filters }), feedback.list);
  router.patch('/ops/feedback/:id', desk, validateById(handling), feedback.setHandled);
  router.post('/ops/rides/:id/notes', desk, validateById(note), feedback.addNote);
}
