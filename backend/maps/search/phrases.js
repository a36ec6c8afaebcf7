import { flatMetres } from '../shapes.js';
import { FIT } from './lookups.js';

const NEAR_METRES = 1000;
const MOST_WORDS_IN_A_NAME = 4;

const NEAREST = 'near me|nearby|nearest|closest|in de buurt(?: van)?|dichts?t?bij(?:zijnde)?';
const BESIDE = 'near|next to|close to|opposite|behind|in front of|vlakbij|naast|tegenover|achter';
const TOWARD = '^(?:take me |go )?to|entrance|ingang';
const DIRECTIONS = new RegExp(`\\b(?:${NEAREST}|${BESIDE}|${TOWARD})\\b`, 'g');

/** What is left of "nearest pharmacy" or "tegenover Torarica" to look for. */
export const withoutDirections = (plainWords) =>
  plainWords.join(' ').replace(DIRECTIONS, '').split(' ').filter(Boolean);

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
