import { flatMetres } from '../shapes.js';
import { FIT } from './lookups.js';
import { runsOf } from './termIndex.js';
import { isMinorWord, nameKey, standardWord, withoutStreetEnding } from './words.js';

const NEAR_METRES = 1000;
const MOST_WORDS_IN_A_NAME = 4;
/** Further into a sentence, a shorter name is likely an ordinary word. */
const FEWEST_LETTERS_MIDWAY = 5;
const BONUS_PER_LETTER = 0.01;

const NEAREST = 'near me|nearby|nearest|closest|in de buurt(?: van)?|dichts?t?bij(?:zijnde)?';
const BESIDE = 'near|next to|close to|opposite|behind|in front of|vlakbij|naast|tegenover|achter';
const TOWARD = '^(?:take me |go )?to|entrance|ingang';
const DIRECTIONS = new RegExp(`\\b(?:${NEAREST}|${BESIDE}|${TOWARD})\\b`, 'g');

const POSTAL_PARTS =
  /(?<=. )(?:p ?o ?box|p ?o ?b|postbus|unit|suite|apt|kamer|room|tel|telefoon|phone)(?: n[or])?(?: ?\d)+[a-z]?\b/g;

const without = (parts) => (plainWords) =>
  plainWords.join(' ').replace(parts, '').split(' ').filter(Boolean);

/** Drops the numbers of a published address that are not the house's: "P.O. Box 1854", "unit 27". */
export const withoutPostalParts = without(POSTAL_PARTS);

/** What is left of "nearest pharmacy" or "tegenover Torarica" to look for. */
export const withoutDirections = without(DIRECTIONS);

function closeTo(anchors, matches) {
  const topScore = Math.max(...anchors.map(({ score }) => score));
  const spots = anchors.flatMap(({ place, score }) =>
    score === topScore ? (place.stops ?? place) : [],
  );
  return matches.flatMap((match) => {
    const metres = Math.min(...spots.map((spot) => flatMetres(spot, match.place)));
    return metres <= NEAR_METRES ? { ...match, score: match.score - metres / NEAR_METRES } : [];
  });
}

/** Each way to cut the words into `[what, where]`, those that start with the what coming first. */
function readingsOf(words) {
  const length = Math.min(words.length - 1, MOST_WORDS_IN_A_NAME);
  const sizes = Array.from({ length }, (_, index) => index + 1);
  return [
    ...sizes.map((size) => [words.slice(0, size), words.slice(size)]),
    ...sizes.map((size) => [words.slice(-size), words.slice(0, -size)]),
  ];
}

/** Reads the words as what is wanted and where it is: "atm torarica", "gravenstraat dsb". */
export function matchWhatAndWhere(plainWords, matchExactly) {
  for (const [what, where] of readingsOf(plainWords)) {
    const wanted = matchExactly(what).filter(
      ({ place, fit, isWholeName, isKind }) =>
        !place.stops && fit > FIT.unfinished && (isWholeName || isKind),
    );
    if (wanted.length === 0) continue;
    const anchors = matchExactly(where).filter(({ isKind }) => !isKind);
    const found = closeTo(anchors, wanted);
    if (found.length > 0) return found;
  }
  return [];
}

function isClearName({ place, fit, isKind, isWholeName }, text, first) {
  if (fit < FIT.exact || isKind) return false;
  // A street is known by its ending, with or without its first names.
  if (place.stops && withoutStreetEnding(text)) return true;
  // Further on, "Kwatta" only says where to look, and does not mean the Kwattaweg either.
  const isLocality =
    place.category === 'neighbourhood' || (place.stops && withoutStreetEnding(nameKey(place.name)));
  return isWholeName && (first === 0 || !isLocality);
}

/** The whole names that stand among words which fit nothing, as in "torarica pier". All are guesses. */
export function matchAmongOtherWords(plainWords, matchExactly, isTerm) {
  const mayBeName = ({ text, first }) =>
    (first === 0 || text.length >= FEWEST_LETTERS_MIDWAY) && !isMinorWord(text) && isTerm(text);
  const runs = runsOf(plainWords.map(standardWord))
    .filter(mayBeName)
    .sort((a, b) => b.text.length - a.text.length);

  const matches = new Map();
  const used = [];
  for (const { text, first, last } of runs) {
    if (used.some((run) => first <= run.last && last >= run.first)) continue;
    const isClear = (match) => isClearName(match, text, first);
    for (const match of matchExactly(plainWords.slice(first, last + 1)).filter(isClear)) {
      const score = match.score + text.length * BONUS_PER_LETTER;
      const wordsAfter = plainWords.slice(last + 1);
      matches.set(match.place, { ...match, score, isGuess: true, wordsAfter });
      used.push({ first, last });
    }
  }
  return [...matches.values()];
}
