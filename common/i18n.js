import { createInstance } from 'i18next';
import enErrors from './locales/en/errors.js';
import enRide from './locales/en/ride.js';
import nlErrors from './locales/nl/errors.js';
import nlRide from './locales/nl/ride.js';
import { lettersAndDigits } from './text.js';

export const LANGUAGES = ['en', 'nl'];
export const DEFAULT_LANGUAGE = 'en';

/** The first of a device's language tags (`nl-SR`, `en`) that Tyari speaks. */
export const pickLanguage = (tags) =>
  tags.map((tag) => tag.split('-')[0]).find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;

/**
 * A refusal in words. A code with several causes has a sentence for each `details.problem`, as
 * `errors.<code>_<problem>`. `defaultValue` is for a code newer than the caller.
 */
export const describeRefusal = ({ code, details }, t, defaultValue) =>
  t(`errors.${code}`, { context: details?.problem, replace: details, defaultValue });

/** Each known colour's names in all languages, under its key in `ride.colours`. */
export const COLOUR_NAMES = Object.fromEntries(
  Object.keys(enRide.colours).map((key) => [
    key,
    [enRide, nlRide].map(({ colours }) => lettersAndDigits(colours[key])),
  ]),
);

/** Operations type a car's colour in either language. One that we don't know stays as typed. */
export function describeColour(typed, t) {
  const name = lettersAndDigits(typed);
  const key = Object.keys(COLOUR_NAMES).find((each) => COLOUR_NAMES[each].includes(name));
  return key ? t(`ride.colours.${key}`) : typed;
}

/**
 * An i18next instance that holds `errors.*`, `ride.*` and the given sections, so that each
 * program carries only its own words.
 */
export function createI18n({ en, nl }, language = DEFAULT_LANGUAGE) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    showSupportNotice: false,
    // React, SMS and PDFs take plain text; none of them wants HTML entities.
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: { errors: enErrors, ride: enRide, ...en } },
      nl: { translation: { errors: nlErrors, ride: nlRide, ...nl } },
    },
  });
  return i18n;
}
