import { ERROR_STATUS } from '@tyari/common/errorCodes.js';
import { pickLanguage } from '@tyari/common/i18n.js';
import { Refusal } from '../utils/refusal.js';
import { downloadLanguageOf } from '../utils/translate.js';
import { SITE_ASSETS } from '../views/site/assets.js';
import {
  deletionPage,
  expiredReceiptPage,
  homePage,
  privacyPage,
  refusedDeletionPage,
} from '../views/site/pages.js';

const languageOf = (req) =>
  pickLanguage([String(req.query.lang), ...req.acceptsLanguages()].map((tag) => tag.toLowerCase()));

export function createSiteController({
  areas,
  auth,
  companySettings,
  deletionByCode,
  receipts,
  rideLinks,
}) {
  const visitOf = async (req) => ({
    language: languageOf(req),
    company: await companySettings.current(),
  });

  return {
    async showHome(req, res) {
      res.send(await homePage(await visitOf(req), await areas.active()));
    },

    async showPrivacy(req, res) {
      res.send(await privacyPage(await visitOf(req)));
    },

    async showDeletionForm(req, res) {
      res.send(await deletionPage(await visitOf(req), { step: 'phone' }));
    },

    /** A number alone asks for a code. With the code, it deletes the account. */
    async submitDeletionForm(req, res) {
      const visit = await visitOf(req);
      const { phone, code } = req.input;
      if (!code) {
        await auth.sendCode({ phone, address: req.address, language: visit.language });
        return res.send(await deletionPage(visit, { step: 'code', phone }));
      }
      const hadAccount = await deletionByCode.request({ phone, code });
      res.send(await deletionPage(visit, { step: hadAccount ? 'deleted' : 'noAccount', phone }));
    },

    async showDeletionRefusal(error, req, res, next) {
      if (!(error instanceof Refusal)) return next(error);
      const page = await refusedDeletionPage(await visitOf(req), error, req.body ?? {});
      res.status(ERROR_STATUS[error.code]).send(page);
    },

    async showReceipt(req, res) {
      const linked = await rideLinks.findReceipt(req.params.token);
      if (!linked) return res.status(404).send(await expiredReceiptPage(await visitOf(req)));
      const { number, pdf } = await receipts.printReceipt({
        asker: linked.rider.id,
        rideId: linked.rideId,
        language: downloadLanguageOf(req, linked.rider),
      });
      res.set({
        'Content-Disposition': `inline; filename="Tyari-${number}.pdf"`,
        'X-Robots-Tag': 'noindex',
      });
      res.type('pdf').send(pdf);
    },

    sendAsset(req, res) {
      const { file } = req.params;
      if (!SITE_ASSETS.has(file)) throw new Refusal('not_found');
      res.set('Cache-Control', 'public, max-age=3600').type(file).send(SITE_ASSETS.get(file));
    },
  };
}
