import { SYNONYMS } from '../../data/synonyms.js';
import { soundOf, withoutStreetEnding } from './words.js';

/** How well a typed word stands for a term, from 0 to 1. */
export const FIT = {
  exact: 1,
  unfinished: 0.9,
  synonym: 0.85,
  shortened: 0.8,
  nearby: 0.75,
  initials: 0.75,
  sameSound: 0.74,
  letterDroppedOrSwapped: 0.72,
  startOfKind: 0.7,
  oneTypo: 0.68,
  otherEnding: 0.6,
  nameForInitial: 0.6,
  twoLettersDropped: 0.6,
  typoInUnfinished: 0.55,
  twoTypos: 0.4,
};

const FEWEST_LETTERS = { oneTypo: 3, typoInUnfinished: 5, twoTypos: 7 };

// Each lookup calls `found(term, fit)` for the terms that a run of typed words may stand for.

export function asTyped({ terms, termsByInitials }, { text, typedText, first, isLast }, found) {
  found(terms.get(text), FIT.exact);
  if (first === 0 && isLast) found(termsByInitials.get(text), FIT.initials);
  if (!isLast && text.length < 3) return;
  for (const start of new Set([text, typedText])) {
    // A title's short form is no start of a word: "dokter" must not find all that starts with "dr".
    if (start.length < typedText.length) continue;
    for (const term of terms.atPrefix(start).values()) {
      if (term.text !== text) found(term, isLast ? FIT.unfinished : FIT.shortened);
    }
  }
}

export function withSynonyms({ terms }, { text }, found) {
  for (const word of SYNONYMS.get(text) ?? []) found(terms.get(word), FIT.synonym);
}

const swapAt = (text, at) =>
  text.slice(0, at) + text.charAt(at + 1) + text[at] + text.slice(at + 2);

function startsWithOneTypo(term, text) {
  let at = 0;
  while (at < text.length && term[at] === text[at]) at++;
  const rest = text.slice(at + 1);
  return (
    term.startsWith(rest, at + 1) ||
    term.startsWith(rest, at) ||
    term.startsWith(text.slice(at), at + 1) ||
    term.startsWith(swapAt(text, at))
  );
}

export function withOneTypo({ terms, termsBySound }, { text, first, last, isLast }, found) {
  const isWorthTrying = first === last || isLast;
  if (!isWorthTrying || text.length < FEWEST_LETTERS.oneTypo) return;
  for (const term of termsBySound.get(soundOf(text)) ?? []) found(term, FIT.sameSound);
  for (let at = 0; at < text.length - 1; at++) {
    found(terms.get(swapAt(text, at)), FIT.letterDroppedOrSwapped);
  }
  for (const [term] of terms.fuzzyGet(text, 1).values()) {
    found(term, term.text.length > text.length ? FIT.letterDroppedOrSwapped : FIT.oneTypo);
  }
  const stem = withoutStreetEnding(text);
  if (stem) found(terms.get(stem), FIT.otherEnding);
}

export function withTypoInUnfinished({ terms }, { text, isLast, first, last }, found) {
  if (first < last || !isLast || text.length < FEWEST_LETTERS.typoInUnfinished) return;
  for (const term of terms.atPrefix(text.slice(0, 2)).values()) {
    if (startsWithOneTypo(term.text, text)) found(term, FIT.typoInUnfinished);
  }
}

export function withTwoTypos({ terms }, { text, first, last }, found) {
  if (first < last || text.length < FEWEST_LETTERS.twoTypos) return;
  for (const [term] of terms.fuzzyGet(text, 2).values()) {
    found(term, term.text.length === text.length + 2 ? FIT.twoLettersDropped : FIT.twoTypos);
  }
}
