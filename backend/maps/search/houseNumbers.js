// Outside the centre, houses go by their plot (perceel) or their BR number.
const NUMBER = String.raw`(?:(?:perceel|pc|b ?r) ?)?(?:(?:n|no|nr|nummer|number|huisnummer) ?)?(?<digits>\d{1,5})`;
// A loose letter before another is a short form, as in "12 t.o. de kerk".
const LETTER = String.raw`(?: (?![a-z] [a-z]\b))?(?<letter>[a-z])`;
const numberAfter = (street) =>
  new RegExp(
    `^(?<street>${street})(?: |(?<=\\D)(?=\\d))${NUMBER}(?:${LETTER})?(?: (?<rest>.+))?$`,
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

const LEADING_NUMBER = new RegExp(`^${NUMBER}(?:${LETTER})?(?: |$)`);

/** The house number that the words start with, if they do. */
export function leadingNumber(plainWords) {
  const found = LEADING_NUMBER.exec(plainWords.join(' '))?.groups;
  return found && spellNumber(found.digits, found.letter);
}

/** The numbers in an `addr:housenumber` such as "12a", "11-13" or "62A / 62". "Unit 7" has none. */
export const numbersIn = (tag = '') =>
  tag.split(/[-;,/+]/).flatMap((part) => {
    const [, digits, letter] = /^\s*(\d+) ?([a-z]\b)?/i.exec(part) ?? [];
    return digits ? spellNumber(digits, letter) : [];
  });

const digitsOf = ({ number }) => parseInt(number, 10);

/**
 * The known house from which to look for an unknown number: the closest by number that is served,
 * unless the numbers have left the service area before they get that high.
 */
export function startingHouse(houses, number) {
  const wanted = digitsOf({ number });
  const served = houses.filter(({ isOutside }) => !isOutside);
  const highestServed = served.length > 0 ? Math.max(...served.map(digitsOf)) : Infinity;
  const beyond = houses.filter(
    (each) => digitsOf(each) > highestServed && digitsOf(each) <= wanted,
  );
  const gap = (house) => Math.abs(digitsOf(house) - wanted);
  return [...served, ...beyond].sort((a, b) => gap(a) - gap(b))[0];
}
