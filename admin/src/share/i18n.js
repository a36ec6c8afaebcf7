import { createI18n, pickLanguage } from '@tyari/common/i18n.js';
import en from '@tyari/common/locales/en/share.js';
import nl from '@tyari/common/locales/nl/share.js';

export const language = pickLanguage(navigator.languages);
export const t = createI18n({ en: { share: en }, nl: { share: nl } }).getFixedT(language);
