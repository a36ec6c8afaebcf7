import { translatorOf } from './language.js';

/** The admin's words. A new file in `locales/en/` and `locales/nl/` needs no listing here. */
export const t = translatorOf(import.meta.glob('../locales/*/*.js', { eager: true }));
