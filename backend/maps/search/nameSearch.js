import { isInsideAreas } from '@tyari/common/geo.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { addressCandidates, MOST_RESULTS, placeCandidate, withoutFalsePins } from './candidates.js';
import { readingsOfSide } from './corners.js';
import { leadingNumber, readAsAddresses } from './houseNumbers.js';
import { matchNames } from './matchNames.js';
import { offeredParts } from './offeredParts.js';
import { matchAmongOtherWords, matchWhatAndWhere, withoutDirections } from './phrases.js';

const NUMBER_IN_NAME_BONUS = 0.1;
const OTHER_WORDS_PENALTY = 0.5;
const FEWEST_LETTERS_FOR_OUTSIDE = 3;

/** What the first of the items to give anything gives. */
function firstFound(items, find) {
  for (const item of items) {
    const found = find(item);
    if (found.length > 0) return found;
  }
  return [];
}

/** The readings of typed words, each giving candidates. */
export function nameSearch({ indexes, isListed, cornerOf }, areas) {
  const partOf = offeredParts(areas);
  const toCandidate = (match) => placeCandidate(match, partOf(match.place));
  const isOffered = (place) => isListed(place) && (!place.isRemote || partOf(place).isOutside);
  const isServed = (place) => !partOf(place).isOutside && isOffered(place);
  const matchLoosely = (words) =>
    matchNames(
      indexes,
      words,
      words.join('').length < FEWEST_LETTERS_FOR_OUTSIDE ? isServed : isOffered,
    );
  const matchExactly = (words) => matchNames(indexes, words, isOffered, { fuzzy: false });
  const isTerm = (text) => indexes.some(({ terms }) => terms.has(text));

  const streetsFor = (words) =>
    matchNames(indexes, words, ({ category }) => category === 'street')
      .sort((a, b) => b.score - a.score || partOf(a.place).isOutside - partOf(b.place).isOutside)
      .slice(0, MOST_RESULTS);

  function housesFor({ streetWords, number, laterWords }) {
    // What follows the number may be a neighbourhood, which helps, or "boven", which doesn't.
    const narrowed = laterWords.length > 0 ? streetsFor([...streetWords, ...laterWords]) : [];
    const isOwnNumber = ({ name }) => name.endsWith(` ${number}`) && !streetWords.includes(number);
    return (narrowed.some(({ isComplete }) => isComplete) ? narrowed : streetsFor(streetWords))
      .filter(({ place }) => !isOwnNumber(place))
      .flatMap((match) => addressCandidates(match, partOf(match.place), number));
  }

  /** With no street of that name, anything short of a place's whole name is a long shot. */
  const withoutNumber = ({ streetWords }) =>
    matchLoosely(streetWords).map((match) => ({
      ...toCandidate(match),
      ...(!(match.isStrong && match.isWholeName) && { isGuess: true, needsPin: true }),
    }));

  function asNameOrAddress(words) {
    const named = matchLoosely(words).map(toCandidate);
    const readings = readAsAddresses(words);
    if (readings.length === 0) return named;

    // "Maretraite 5" is a neighbourhood and "Kwattaweg 5" a house, so a number is read both ways.
    const candidates = [
      ...named.map((each) => ({ ...each, score: each.score + NUMBER_IN_NAME_BONUS })),
      ...withoutFalsePins(firstFound(readings, housesFor)),
    ];
    return candidates.length > 0 ? candidates : withoutNumber(readings.at(-1));
  }

  const asWhatAndWhere = (words) => matchWhatAndWhere(words, matchExactly).map(toCandidate);

  /** The other words may name something that the map lacks, so only a sure spot goes unconfirmed. */
  const amongOtherWords = (words) =>
    matchAmongOtherWords(words, matchExactly, isTerm).flatMap(({ wordsAfter, ...match }) => {
      const number = match.place.houses && leadingNumber(wordsAfter);
      return number
        ? addressCandidates(match, partOf(match.place), number)
        : { ...toCandidate(match), needsPin: !match.place.isLandmark };
    });

  /** A typo can make all the words fit one place, while some of them spell another exactly. */
  function withWholeNames(guesses, words) {
    if (words.length === 1) return guesses;
    const others = amongOtherWords(words)
      .filter(({ spot }) => guesses.every((guess) => guess.spot !== spot))
      .map((each) => ({ ...each, score: each.score - OTHER_WORDS_PENALTY }));
    return [...guesses, ...others];
  }

  function cornersFor(sides) {
    const [streets, sideStreets] = sides.map((words) =>
      firstFound(readingsOfSide(words), streetsFor),
    );
    return streets.flatMap((street) =>
      sideStreets.flatMap((side) => {
        const spot = cornerOf(street.place.name, side.place.name);
        if (!spot) return [];
        return {
          spot,
          label: `${street.place.name} / ${side.place.name}`.slice(0, MAX_LENGTH.placeLabel),
          detail: null,
          kind: 'address',
          needsPin: false,
          isGuess: street.isGuess || side.isGuess,
          isOutside: !isInsideAreas(spot, areas),
          score: street.score + side.score,
        };
      }),
    );
  }

  function placesFor(typed) {
    const candidates = asNameOrAddress(typed);
    if (candidates.some(({ isGuess }) => !isGuess)) return candidates;
    if (candidates.length > 0) return withWholeNames(candidates, typed);
    const words = withoutDirections(typed);
    const readings = [asWhatAndWhere, amongOtherWords];
    if (words.length < typed.length) readings.unshift(asNameOrAddress);
    return firstFound(readings, (read) => read(words));
  }

  return { cornersFor, placesFor };
}
