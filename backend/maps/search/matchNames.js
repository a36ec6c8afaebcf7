import { asTyped, FIT, withMoreSlips, withOneSlip } from './lookups.js';
import { MOST_WORDS, runsOf } from './termIndex.js';
import { isMinorWord, nameWords, standardWord } from './words.js';

/** What counts toward a score, beside the fit of the typed words, which counts for 1. */
const WORTH = { wholeName: 0.3, startOfName: 0.04, mainName: 0.01, landmark: 0.09, street: 0.02 };

const surroundings = new WeakMap();

/** Whether a word starts part of the place's street or neighbourhood, as in "kfc lalla rookh". */
function isNearby(place, word) {
  if (!surroundings.has(place)) {
    const runs = runsOf(nameWords(place.detail ?? ''));
    surroundings.set(place, runs.map(({ text }) => ` ${text}`).join(''));
  }
  return (
    place.category !== 'neighbourhood' &&
    !/^\d/.test(word) &&
    surroundings.get(place).includes(` ${word}`)
  );
}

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
    }));
  return { typed, words, optional, runs };
}

function recordHits(hits, run, term, fit) {
  for (const { entry, mask } of term.uses) {
    // A word for a kind counts only when most of it is typed, or "b" would list every bank.
    if (mask === 0 && run.text.length < Math.min(term.text.length, 4)) continue;
    let hit = hits.get(entry);
    if (!hit) hits.set(entry, (hit = { fits: [], nameMask: 0, kindMask: 0 }));
    hit.nameMask |= mask;
    for (let at = run.first; at <= run.last; at++) {
      hit.fits[at] = Math.max(hit.fits[at] ?? 0, fit);
      if (mask === 0) hit.kindMask |= 1 << at;
    }
  }
}

/** How well all typed words fit one name, or null when a word that matters fits nothing. */
function judge({ typed, words, optional }, entry, { fits, nameMask, kindMask }) {
  const { place } = entry;
  let [fitSum, weightSum, isComplete] = [0, 0, true];
  for (let at = 0; at < words.length; at++) {
    let fit = fits[at] ?? 0;
    if (fit === 0) {
      const spelled = entry.words.findIndex(
        (word, index) =>
          !(nameMask & (1 << index)) && (word === words[at] || word.startsWith(typed[at])),
      );
      if (spelled >= 0) {
        nameMask |= 1 << spelled;
        fit = entry.words[spelled] === words[at] ? FIT.exact : FIT.unfinished;
      } else if (optional[at]) isComplete = false;
      else if (isNearby(place, words[at])) fit = FIT.nearby;
      else return null;
    }
    const weight = optional[at] ? 0.25 : 1;
    fitSum += fit * weight;
    weightSum += weight;
  }

  const fit = fitSum / weightSum;
  // All pharmacies answer "apotheek" equally well, whatever their names, so the nearest leads.
  const asksForKind = kindMask === (1 << words.length) - 1;
  const score = fit + (asksForKind ? WORTH.wholeName + WORTH.landmark : nameWorth(entry, nameMask));
  return {
    place,
    label: entry.label,
    fit,
    score,
    isConvincing: isComplete && fit >= FIT.unfinished,
  };
}

function nameWorth({ place, weights, isMainName }, nameMask) {
  let [typed, whole] = [0, 0];
  weights.forEach((weight, at) => {
    whole += weight;
    if (nameMask & (1 << at)) typed += weight;
  });
  return (
    (WORTH.wholeName * typed) / whole +
    (nameMask & 1 ? WORTH.startOfName : 0) +
    (isMainName ? WORTH.mainName : 0) +
    (place.isLandmark ? WORTH.landmark : 0) +
    (place.category === 'street' ? WORTH.street : 0)
  );
}

/** A place goes by its main name, unless what was typed fits another of its spellings better. */
function mergeMatches(one, other) {
  const isBetterLabel =
    other.fit > one.fit || (other.fit === one.fit && other.label === other.place.name);
  const best = other.score > one.score ? other : one;
  return {
    ...best,
    fit: Math.max(one.fit, other.fit),
    label: isBetterLabel ? other.label : one.label,
  };
}

function bestPerPlace(query, hits) {
  const matches = new Map();
  hits.forEach((hit, entry) => {
    const match = judge(query, entry, hit);
    if (!match) return;
    const earlier = matches.get(entry.place);
    matches.set(entry.place, earlier ? mergeMatches(earlier, match) : match);
  });
  return [...matches.values()];
}

/**
 * The wanted places that the words may mean, as `{ place, label, score, isConvincing }`.
 * Looking for typos costs far more than reading words as typed, so it waits until that fails.
 */
export function matchNames(index, plainWords, isWanted) {
  const query = parseQuery(plainWords);
  const hits = new Map();

  function widen(lookup) {
    for (const run of query.runs) {
      lookup(index, run, (term, fit) => term && recordHits(hits, run, term, fit));
    }
    return bestPerPlace(query, hits).filter(({ place }) => isWanted(place));
  }

  const matches = widen(asTyped);
  if (matches.some((match) => match.isConvincing)) return matches;
  const forgiven = widen(withOneSlip);
  return forgiven.length > 0 ? forgiven : widen(withMoreSlips);
}
