import { SYNONYMS } from '../../data/synonyms.js';
import { FIT } from './lookups.js';
import { runsOf } from './termIndex.js';
import { isMinorWord, nameWords, withoutStreetEnding } from './words.js';

/** A score is the fit of the typed words, from 0 to 1, plus the bonuses that apply. */
const BONUS = {
  wholeKind: 0.42,
  wholeName: 0.3,
  landmark: 0.09,
  startOfName: 0.04,
  inOrder: 0.03,
  mainName: 0.03,
  street: 0.02,
  untypedExtension: -0.01,
};
/** Of these, people want the nearest one and not the best known. */
const EVERYDAY_CATEGORIES = ['bank', 'clinic', 'restaurant', 'school', 'supermarket'];
const NEARLY_ALL = 0.8;
const OPTIONAL_WORD_WEIGHT = 0.25;
/** "Han Supermarket" answers "han supermarket" better than a supermarket called "Han" does. */
const KIND_WORD_SHARE = 0.9;

function surroundingsOf({ category, detail }) {
  const runs = category === 'neighbourhood' ? [] : runsOf(nameWords(detail ?? ''));
  // Without its numbers, or "Kwattaweg 5" would fit every name on a Kwattaweg 50-something.
  return runs.map(({ text }) => ` ${text}`.replace(/ \d+/, '')).join('');
}

/** Whether a word starts part of the place's street or neighbourhood, as in "kfc lalla rookh". */
const isNearby = (entry, word) =>
  (entry.surroundings ??= surroundingsOf(entry.place)).includes(` ${word}`);

/** Beside a name, a few letters are enough to tell its kind: "dsb ba". */
const startsKindWord = ({ kindWords }, typed) => kindWords.some((word) => word.startsWith(typed));

function shareTyped({ weights }, nameMask) {
  let [typed, whole] = [0, 0];
  for (let at = 0; at < weights.length; at++) {
    whole += weights[at];
    if (nameMask & (1 << at)) typed += weights[at];
  }
  return typed / whole;
}

const nameBonus = (entry, nameMask, isInOrder) =>
  BONUS.wholeName * shareTyped(entry, nameMask) +
  (nameMask & 1 ? BONUS.startOfName : 0) +
  (isInOrder ? BONUS.inOrder : 0) +
  (entry.isMainName ? BONUS.mainName : 0) +
  (entry.isLandmark ? BONUS.landmark : 0) +
  (entry.isStreet ? BONUS.street : 0) +
  (entry.words[0] === 'verlengde' && !(nameMask & 1) ? BONUS.untypedExtension : 0);

/** All pharmacies answer "apotheek" equally well, whatever their names, so the nearest leads. */
const kindBonus = ({ isLandmark, category }) =>
  BONUS.wholeKind + (isLandmark && !EVERYDAY_CATEGORIES.includes(category) ? BONUS.landmark : 0);

/** How well a typed word stands for an initial, a title or an ending. The index leaves those out. */
function fitOfPart(part, word, typed) {
  if (part === word) return FIT.exact;
  if (part.startsWith(typed)) return FIT.unfinished;
  return SYNONYMS.get(word)?.includes(part) ? FIT.synonym : 0;
}

const findUnusedPart = ({ words }, usedMask, word, typed) =>
  words.findIndex((part, at) => !(usedMask & (1 << at)) && fitOfPart(part, word, typed) > 0);

/** "Louis Braillestraat" for the L. Braillestraat. */
const spellsOutAnInitial = (entry, [word, ...laterWords]) =>
  entry.isStreet &&
  isMinorWord(word[0]) &&
  entry.words.includes(word[0]) &&
  laterWords.some(withoutStreetEnding);

/** How well all typed words fit one name, or null when a word that matters fits nothing. */
export function scoreName(
  { typed, words, optional },
  { entry, fits, kindFits, nameMask, isInOrder },
) {
  const { place, label } = entry;
  let [fitSum, kindFitSum, weightSum] = [0, 0, 0];
  let [isComplete, asksForKind] = [true, true];
  let worstFit = FIT.exact;

  for (let at = 0; at < words.length; at++) {
    const kindFit = kindFits[at] ?? 0;
    let fit = Math.max(fits[at] ?? 0, kindFit * KIND_WORD_SHARE);
    if (fit > 0) worstFit = Math.min(worstFit, Math.max(fit, kindFit));
    else {
      const spelled = findUnusedPart(entry, nameMask, words[at], typed[at]);
      if (spelled >= 0) {
        nameMask |= 1 << spelled;
        fit = fitOfPart(entry.words[spelled], words[at], typed[at]);
      } else if (optional[at]) isComplete = false;
      else if (isNearby(entry, words[at])) fit = FIT.nearby;
      else if (startsKindWord(entry, typed[at])) fit = FIT.startOfKind;
      else if (spellsOutAnInitial(entry, words.slice(at))) fit = FIT.nameForInitial;
      else return null;
    }
    const weight = optional[at] ? OPTIONAL_WORD_WEIGHT : 1;
    fitSum += fit * weight;
    kindFitSum += kindFit * weight;
    weightSum += weight;
    asksForKind &&= kindFit > 0 || (optional[at] && fit === 0);
  }

  const fit = (asksForKind ? kindFitSum : fitSum) / weightSum;
  return {
    place,
    label,
    fit,
    score: fit + (asksForKind ? kindBonus(place) : nameBonus(entry, nameMask, isInOrder)),
    worstFit,
    isComplete,
    isGuess: worstFit <= FIT.sameSound,
    isStrong: isComplete && fit >= FIT.unfinished,
    isKind: asksForKind,
    isWholeName: shareTyped(entry, nameMask) >= NEARLY_ALL,
  };
}
