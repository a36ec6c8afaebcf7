const NUMBER = String.raw`(?:(?:no|nr|nummer|number|huisnummer) ?)?(?<digits>\d{1,5})`;
const NUMBER_LAST = new RegExp(
  String.raw`^(?<street>.*?\p{L}{2}(?: \d+\p{L}?(?= ))??) ?${NUMBER}(?: ?(?<letter>[a-z]))?(?<rest>(?: \D+)?)$`,
  'u',
);
const NUMBER_FIRST = new RegExp(String.raw`^${NUMBER}(?<letter>[a-df-z])? (?<street>\D+)$`, 'u');

/** Reads "keizerstraat 12 a", "keizerstraat no 12 centrum" or "12 keizerstraat", else null. */
export function splitAddress(plainWords) {
  const text = plainWords.join(' ');
  const parts = /\d/.test(text) && (NUMBER_LAST.exec(text) ?? NUMBER_FIRST.exec(text))?.groups;
  if (!parts) return null;
  const { street, rest = '', digits, letter = '' } = parts;
  return {
    streetWords: `${street}${rest}`.split(' '),
    number: `${Number(digits)}${letter.toUpperCase()}`,
  };
}

/** The numbers in an `addr:housenumber` such as "12a", "11-13" or "62A / 62". "Unit 7" has none. */
export const numbersIn = (tag = '') =>
  tag.split(/[-;,/+]/).flatMap((part) => {
    const [, digits, letter = ''] = /^\s*(\d+) ?([a-z]\b)?/i.exec(part) ?? [];
    return digits ? `${Number(digits)}${letter.toUpperCase()}` : [];
  });

/** The known house whose number is closest: the best spot from which to look for an unknown one. */
export function closestByNumber(houses, number) {
  const gap = (house) => Math.abs(parseInt(house.number, 10) - parseInt(number, 10));
  return houses.reduce((best, house) => (gap(house) < gap(best) ? house : best), houses[0]);
}
