import {
  asTyped,
  FIT,
  withSynonyms,
  withOneTypo,
  withTypoInUnfinished,
  withTwoTypos,
} from './lookups.js';
import { scoreName } from './scoring.js';
import { MOST_WORDS, runsOf } from './termIndex.js';
import { isMinorWord, standardWord, withoutStreetEnding } from './words.js';

function parseQuery(plainWords) {
  const typed = plainWords.slice(0, MOST_WORDS);
  const words = typed.map(standardWord);
  const hasMajorWord = !words.every(isMinorWord);
  const optional = words.map((word) => hasMajorWord && isMinorWord(word));
  const runs = runsOf(words)
    .filter(({ first, last }) => first < last || !optional[first])
    .map(({ text, first, last }) => ({
      text,
      first,
      last,
      typedText: typed.slice(first, last + 1).join(''),
      isLast: last === words.length - 1,
      fitByTerm: new Map(),
    }));
  return { typed, words, optional, runs };
}

function recordHits(hits, run, term, fit, isWanted) {
  for (const { entry, mask, lettersNeeded } of term.uses) {
    if (run.text.length < lettersNeeded && fit !== FIT.synonym) continue;
    let hit = hits.get(entry);
    if (!hit && !isWanted(entry.place)) continue;
    if (!hit)
      hits.set(entry, (hit = { entry, fits: [], kindFits: [], nameMask: 0, isInOrder: false }));
    hit.nameMask |= mask;
    hit.isInOrder ||= run.first === 0 && run.isLast;
    const fits = mask === 0 ? hit.kindFits : hit.fits;
    for (let at = run.first; at <= run.last; at++) fits[at] = Math.max(fits[at] ?? 0, fit);
  }
}

/** A place goes by its main name, unless what was typed fits another of its spellings better. */
function mergeMatches(one, other) {
  const isBetterLabel =
    other.fit > one.fit || (other.fit === one.fit && other.label === other.place.name);
  return {
    ...(isBetterLabel ? other : one),
    score: Math.max(one.score, other.score),
    isWholeName: one.isWholeName || other.isWholeName,
  };
}

function bestPerPlace(query, hits) {
  const matches = new Map();
  for (const hit of hits.values()) {
    const { place } = hit.entry;
    const match = scoreName(query, hit);
    if (match)
      matches.set(place, matches.has(place) ? mergeMatches(matches.get(place), match) : match);
  }
  return [...matches.values()];
}

/**
 * The wanted places that the words may mean, as `{ place, label, score }`. Each step is looser
 * and slower than the one before, so it runs only when that one finds nothing good.
 */
export function matchNames(indexes, plainWords, isWanted, { fuzzy = true } = {}) {
  const query = parseQuery(plainWords);
  const hits = new Map();
  const isKnown = query.words.map(() => false);

  let matches = [];

  function widen(lookup, runs) {
    let hasNewHits = false;
    for (const run of runs) {
      const found = (term, fit) => {
        if (!term || run.fitByTerm.get(term) >= fit) return;
        run.fitByTerm.set(term, fit);
        isKnown.fill(true, run.first, run.last + 1);
        recordHits(hits, run, term, fit, isWanted);
        hasNewHits = true;
      };
      for (const index of indexes) lookup(index, run, found);
    }
    if (hasNewHits) matches = bestPerPlace(query, hits);
  }

  widen(asTyped, query.runs);
  if (!fuzzy) return matches;
  if (!matches.some((match) => match.isStrong)) widen(withSynonyms, query.runs);

  // Numbers must match exactly.
  if (query.words.some((word, at) => !isKnown[at] && /\d/.test(word))) return matches;
  const withoutDigits = query.runs.filter(({ text }) => !/\d/.test(text));

  // A typo in one street's name can spell another's: Parijsstraat for Patrijsstraat.
  const isLoneStreet = query.words.length === 1 && withoutStreetEnding(query.typed[0]);
  if (isLoneStreet || !matches.some((match) => match.isStrong)) widen(withOneTypo, withoutDigits);
  if (matches.length === 0) widen(withTypoInUnfinished, withoutDigits);
  const unknown = withoutDigits.filter(({ first }) => !isKnown[first]);
  if (matches.length === 0) widen(withTwoTypos, unknown);
  if (matches.length > 0 || unknown.length === 0) return matches;

  // Last, allow a whole name and then a word that is nowhere on the map: "Torarica ingang".
  const optional = query.optional.map((isOptional, at) => isOptional || (at > 0 && !isKnown[at]));
  return bestPerPlace({ ...query, optional }, hits)
    .filter((match) => match.isWholeName)
    .map((match) => ({ ...match, isGuess: true }));
}
