import { MAX_LENGTH, SIGN_IN_CODE } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateCreate } from '../middlewares/validate.middleware.js';
import { digits, language, line, phone } from './fields.js';

const number = { phone: phone.required(), language, deviceKey: line(100) };
const numberAndCode = { ...number, code: digits(SIGN_IN_CODE.digits).required() };
const signIn = { ...numberAndCode, firstName: line(MAX_LENGTH.firstName), isNew: Joi.boolean() };

export function addAuthRoutes(router, allow, auth) {
  router.post('/auth/code', allow.anyone, validate({ body: number }), auth.sendCode);
  router.post('/auth/verify', allow.anyone, validateCreate(signIn), auth.verify);
  router.post('/auth/ops-verify', allow.anyone, validateCreate(numberAndCode), auth.verifyOps);
  router.post('/auth/sign-out', allow.signedIn, auth.signOut);
}
