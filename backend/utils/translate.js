import { createI18n, DEFAULT_LANGUAGE, LANGUAGES } from '@tyari/common/i18n.js';
import en from '@tyari/common/locales/en/server.js';
import enSite from '@tyari/common/locales/en/site.js';
import enWorkbook from '@tyari/common/locales/en/workbook.js';
import nl from '@tyari/common/locales/nl/server.js';
import nlSite from '@tyari/common/locales/nl/site.js';
import nlWorkbook from '@tyari/common/locales/nl/workbook.js';

const i18n = createI18n({
  en: { ...en, site: enSite, workbook: enWorkbook },
  nl: { ...nl, site: nlSite, workbook: nlWorkbook },
});

export const translatorFor = (language) => i18n.getFixedT(language);

export const translatorOf = (req) =>
  translatorFor(req.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE);

/** For a download: `?language=`, since a link can set no header, then the header, then the user's. */
export const downloadLanguageOf = (req, user) =>
  req.input?.language ?? (req.acceptsLanguages(user.language, ...LANGUAGES) || user.language);
