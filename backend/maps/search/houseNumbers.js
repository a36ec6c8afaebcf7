const NUMBER = String.raw`(?:(?:no|nr|nummer|number|huisnummer) ?)?(?<digits>\d{1,5})`;
const NUMBER_AFTER = new RegExp(
  String.raw`^(?<street>.*?\p{L}{2})(?: |(?=\d))${NUMBER}(?: ?(?<letter>[a-z]))?(?: (?<rest>.+))?$`,
  'u',
);
// "2e" is no house number but the Dutch for "2nd".
const NUMBER_BEFORE = new RegExp(String.raw`^${NUMBER}(?<letter>[a-df-z])? (?<street>\D+)$`, 'u');

/** Reads "keizerstraat 12 a", "keizerstraat no 12 centrum" or "12 keizerstraat", else null. */
export function splitAddress(plainWords) {
  const text = plainWords.join(' ');
  const parts = /\d/.test(text) && (NUMBER_AFTER.exec(text) ?? NUMBER_BEFORE.exec(text))?.groups;
  if (!parts) return null;
  const { street, rest, digits, letter } = parts;
  return {
    streetWords: street.split(' '),
    number: spellNumber(digits, letter),
    laterWords: rest?.split(' ') ?? [],
  };
}

const spellNumber = (digits, letter = '') => `${Number(digits)}${letter.toUpperCase()}`;

/** The numbers in an `addr:housenumber` such as "12a", "11-13" or "62A / 62". "Unit 7" has none. */
export const numbersIn = (tag = '') =>
  tag.split(/[-;,/+]/).flatMap((part) => {
    const [, digits, letter] = /^\s*(\d+) ?([a-z]\b)?/i.exec(part) ?? [];
    return digits ? spellNumber(digits, letter) : [];
  });

/** The known house whose number is closest: the best spot from which to look for an unknown one. */
export function closestByNumber(houses, number) {
  const gap = (house) => Math.abs(parseInt(house.number, 10) - parseInt(number, 10));
  return houses.reduce((best, house) => (gap(house) < gap(best) ? house : best), houses[0]);
}
