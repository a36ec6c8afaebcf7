import { HOME_COUNTRY } from '@tyari/common/city.js';
import { lettersAndDigits } from '@tyari/common/text.js';
import { getName, registerLocale } from 'i18n-iso-countries/index.js';
import en from 'i18n-iso-countries/langs/en.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

registerLocale(en);
registerLocale(nl);

// Suriname, and where most of its visitors come from.
const LIKELY_COUNTRIES = [HOME_COUNTRY, 'NL', 'GY', 'GF', 'BR', 'US', 'BE', 'CW'];

/** A number typed with its own country code overrules the chosen country. Undefined for no number. */
export const toE164 = (typed, country) =>
  parsePhoneNumberFromString(typed.trim().replace(/^00/, '+'), country)?.number;

export const describeCountry = (code, language) => ({
  code,
  name: getName(code, language, { select: 'alias' }),
  callingCode: getCountryCallingCode(code),
});

/** Countries by any of their names, in either language, or by calling code. Likely ones go first. */
export function findCountries(text, language) {
  const wanted = lettersAndDigits(text).replace(/^00/, '');
  const matches = ({ code, callingCode }) =>
    callingCode.startsWith(wanted) ||
    [code, en.countries[code], nl.countries[code]]
      .flat()
      .some((name) => lettersAndDigits(name).includes(wanted));
  const describe = (codes) =>
    codes
      .map((code) => describeCountry(code, language))
      .filter((country) => country.name && matches(country));

  const others = describe(getCountries().filter((code) => !LIKELY_COUNTRIES.includes(code)))
    .map((country) => ({ country, key: lettersAndDigits(country.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return [...describe(LIKELY_COUNTRIES), ...others.map(({ country }) => country)];
}
