import { createI18n } from '@tyari/common/i18n.js';
import en from '@tyari/common/locales/en/server.js';
import nl from '@tyari/common/locales/nl/server.js';

const i18n = createI18n({ en, nl });

export const translatorFor = (language) => i18n.getFixedT(language);
