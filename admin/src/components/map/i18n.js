import { translatorOf } from '../../services/language.js';

/** The share page draws a map too, and should not download the admin's words for it. */
export const t = translatorOf(import.meta.glob('../../locales/*/map.js', { eager: true }));
