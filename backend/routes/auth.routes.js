import { SIGN_IN_CODE } from '@tyari/common/limits.js';
import { validate } from '../middlewares/validate.middleware.js';
import { digits, language, phone } from './fields.js';

const number = { phone: phone.required(), language };
const numberAndCode = { ...number, code: digits(SIGN_IN_CODE.digits).required() };

export function addAuthRoutes(router, allow, auth) {
  router.post('/auth/code', allow.anyone, validate({ body: number }), auth.sendCode);
  router.post('/auth/verify', allow.anyone, validate({ body: numberAndCode }), auth.verify);
  router.post('/auth/ops-verify', allow.anyone, validate({ body: numberAndCode }), auth.verifyOps);
  router.post('/auth/sign-out', allow.signedIn, auth.signOut);
}
