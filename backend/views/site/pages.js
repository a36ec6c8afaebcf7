import { fileURLToPath } from 'node:url';
import { SEATS } from '@tyari/common/city.js';
import { formatMoney } from '@tyari/common/format.js';
import { LANGUAGES } from '@tyari/common/i18n.js';
import {
  BACKUPS_KEPT_DAYS,
  DAY,
  ERASED_WITHIN_DAYS,
  MAX_LENGTH,
  MINUTE,
  RECORD_HELD_DAYS,
  SIGN_IN_CODE,
  TRACK_KEPT_DAYS,
} from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import ejs from 'ejs';
import { LEFTOVERS_KEPT_MS } from '../../services/accounts/erasure.service.js';
import { DEVICE_KNOWN_FOR_MS } from '../../services/accounts/knownDevice.service.js';
import { IDLE_LIFE_MS } from '../../services/accounts/session.service.js';
import { fareFor, HAILING_FEE, MINIMUM_FARE, PER_KM } from '../../services/money/fare.js';
import { NOTIFICATION_LIFE_MS } from '../../services/notify/notifier.service.js';
import { RECEIPT_LINK_DAYS } from '../../services/notify/rideLink.service.js';
import { translatorFor } from '../../utils/translate.js';
import { areaDrawing } from './areaDrawing.js';

/** The figures that the pages' words name, each from the code that acts on it. */
const FIGURES = {
  seats: SEATS,
  exampleKm: 5,
  digits: SIGN_IN_CODE.digits,
  erasedWithinDays: ERASED_WITHIN_DAYS,
  trackDays: TRACK_KEPT_DAYS,
  backupDays: BACKUPS_KEPT_DAYS,
  heldDays: RECORD_HELD_DAYS,
  knownDeviceDays: DEVICE_KNOWN_FOR_MS / DAY,
  // Their sweep runs once a night.
  leftoverDays: LEFTOVERS_KEPT_MS / DAY + 1,
  riderSessionDays: IDLE_LIFE_MS.rider / DAY,
  driverSessionDays: IDLE_LIFE_MS.driver / DAY,
  receiptLinkDays: RECEIPT_LINK_DAYS,
  pushMinutes: NOTIFICATION_LIFE_MS / MINUTE,
};

// After these, a code may be on its way all the same.
const CODE_MAY_ARRIVE = ['resend_too_soon', 'sms_failed'];

function render(page, { language, company }, content) {
  const translate = translatorFor(language);
  const t = (key, values) =>
    translate(key, { replace: { ...FIGURES, ...values }, returnObjects: true });
  const otherLanguages = LANGUAGES.filter((code) => code !== language).map((code) => ({
    code,
    name: translatorFor(code)('site.languageName'),
  }));
  const layout = fileURLToPath(new URL('layout.ejs', import.meta.url));
  const values = { page, language, otherLanguages, company, t, formatPhone, ...content };
  return ejs.renderFile(layout, values, { cache: true, rmWhitespace: true });
}

export function homePage(visit, areas) {
  const money = (amount) => formatMoney(amount, visit.language);
  const rates = Object.entries({ hailingFee: HAILING_FEE, perKm: PER_KM, minimum: MINIMUM_FARE });
  return render('home', visit, {
    rates: rates.map(([name, amount]) => ({ name, amount: money(amount.toFixed(2)) })),
    exampleFare: money(fareFor(FIGURES.exampleKm * 1000).total),
    areaNames: areas.map(({ name }) => name),
    drawing: areas.length > 0 ? areaDrawing(areas) : null,
    list: (names) => new Intl.ListFormat(visit.language).format(names),
  });
}

export const privacyPage = (visit) => render('privacy', visit);
export const expiredReceiptPage = (visit) => render('expiredReceipt', visit);

/** `step` is `phone` or `code`, which ask for that field, or the outcome: `deleted` or `noAccount`. */
export const deletionPage = (visit, { step, phone = '', code = '', error = null }) =>
  render('deletion', visit, { step, phone, code, error, phoneLength: MAX_LENGTH.phone });

/** The form once more, with what was typed and why it was refused. */
export function refusedDeletionPage(visit, { code: refusal, details }, typed) {
  const [phone, code] = [typed.phone, typed.code].map((text) =>
    typeof text === 'string' ? text : '',
  );
  const step = code || CODE_MAY_ARRIVE.includes(refusal) ? 'code' : 'phone';
  const key = refusal === 'invalid_input' ? `site.deletion.${step}.invalid` : `errors.${refusal}`;
  return deletionPage(visit, { step, phone, code, error: { key, details } });
}
