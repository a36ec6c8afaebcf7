import { translatorOf } from '../services/language.js';

export const t = translatorOf(import.meta.glob('../locales/*/share.js', { eager: true }));
