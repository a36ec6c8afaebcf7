// Outside the centre, houses go by their plot (perceel) or their BR number.
const NUMBER = String.raw`(?:(?:perceel|pc|b ?r) ?)?(?:(?:n|no|nr|nummer|number|huisnummer) ?)?(?<digits>\d{1,5})`;
const numberAfter = (street) =>
  new RegExp(
    `^(?<street>${street})(?: |(?<=\\D)(?=\\d))${NUMBER}(?: ?(?<letter>[a-z]))?(?: (?<rest>.+))?$`,
    'u',
  );

const ADDRESS_SHAPES = [
  // "leiding 22 no 4"
  numberAfter(String.raw`.*?\p{L}{2} \d+[a-z]?`),
  // "keizerstraat 12 a", "keizerstraat no 12 centrum"
  numberAfter(String.raw`.*?\p{L}{2}`),
  // "12 keizerstraat", but not "2e rijweg", which is the Dutch for "2nd"
  new RegExp(String.raw`^${NUMBER}(?<letter>[a-df-z])? (?<street>\D+)$`, 'u'),
];

const spellNumber = (digits, letter = '') => `${Number(digits)}${letter.toUpperCase()}`;

/** The ways to read the words as `{ streetWords, number, laterWords }`, the likeliest first. */
export function readAsAddresses(plainWords) {
  const text = plainWords.join(' ');
  if (!/\d/.test(text)) return [];
  return ADDRESS_SHAPES.flatMap((shape) => shape.exec(text)?.groups ?? []).map(
    ({ street, rest, digits, letter }) => ({
      streetWords: street.split(' '),
      number: spellNumber(digits, letter),
      laterWords: rest?.split(' ') ?? [],
    }),
  );
}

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
