import { OPS_MAX_LENGTH, SIGN_IN_CODE } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { digits, paragraph, phone } from './fields.js';

const number = { phone: phone.required() };
const provedNumber = {
  ...number,
  code: digits(SIGN_IN_CODE.digits).required(),
  replaceAccount: Joi.boolean(),
};
const text = paragraph(OPS_MAX_LENGTH.note).required();

export function addRiderRoutes(router, allow, riders) {
  const self = allow.roles('rider');
  const desk = allow.ops('dispatch');

  router.post('/me/phone/code', self, validate({ body: number }), riders.sendCode);
  router.put('/me/phone', self, validate({ body: provedNumber }), riders.changeOwnNumber);

  router.get('/ops/riders', desk, validate({ query: number }), riders.find);
  router.get('/ops/riders/:id', desk, validateById(), riders.show);
  router.post('/ops/riders/:id/notes', desk, validateById({ text }), riders.addNote);
  router.post('/ops/riders/:id/block', desk, validateById({ reason: text }), riders.block);
  router.post('/ops/riders/:id/unblock', desk, validateById({ reason: text }), riders.unblock);
  router.post('/ops/riders/:id/phone/code', desk, validateById(number), riders.sendCode);
  router.put('/ops/riders/:id/phone', desk, validateById(provedNumber), riders.changeNumber);
  router.post('/ops/riders/:id/erase', allow.ops('manage'), validateById(), riders.requestDeletion);
}
