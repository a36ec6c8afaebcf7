import { pickLanguage } from '@tyari/common/i18n.js';
import { getLocales } from 'expo-localization';

export const phoneLanguage = () => pickLanguage(getLocales().map((locale) => locale.languageTag));
