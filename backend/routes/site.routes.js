import { SIGN_IN_CODE } from '@tyari/common/limits.js';
import express from 'express';
import { validate } from '../middlewares/validate.middleware.js';
import { Refusal } from '../utils/refusal.js';
import { digits, phone } from './fields.js';

const deletionForm = { phone: phone.required(), code: digits(SIGN_IN_CODE.digits) };

// A form on another site could have each of its visitors ask for an SMS, each from their own address.
function fromOurOwnPage(req, res, next) {
  if (req.get('Sec-Fetch-Site') === 'cross-site') throw new Refusal('forbidden');
  next();
}

/** The public pages that the app stores and texts link to. They need no JavaScript and set no cookies. */
export function addSiteRoutes(router, allow, site) {
  router.get('/', allow.anyone, site.showHome);
  router.get('/privacy', allow.anyone, site.showPrivacy);
  router.get('/delete-account', allow.anyone, site.showDeletionForm);
  router.post(
    '/delete-account',
    allow.anyone,
    fromOurOwnPage,
    express.urlencoded(),
    validate({ body: deletionForm }),
    site.submitDeletionForm,
    site.showDeletionRefusal,
  );
  router.get('/receipt/:token', allow.anyone, site.showReceipt);
  router.get('/site/:file', allow.anyone, site.sendAsset);
}
