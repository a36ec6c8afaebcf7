import SearchableMap from 'minisearch/SearchableMap';
import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { groupBy } from '../../utils/groupBy.js';
import { initialsOf, isMinorWord, nameKey, nameWords, soundOf, spellingsOf } from './words.js';

/** Sets of words are bit masks, so only this many words of a name or a query count. */
export const MOST_WORDS = 12;
const LONGEST_RUN = 5;
const KINDS_WITH_INITIALS = ['bank', 'government', 'hospital', 'place', 'school', 'sport'];

/** Every run of neighbouring words, joined, so that it never matters where the spaces fall. */
export function runsOf(words) {
  const runs = [];
  for (let first = 0; first < words.length; first++) {
    let [text, mask] = ['', 0];
    for (let last = first; last < Math.min(words.length, first + LONGEST_RUN); last++) {
      text += words[last];
      mask |= 1 << last;
      runs.push({ text, mask, first, last });
    }
  }
  return runs;
}

/** With fewer, "b" would list every bank. */
const lettersNeededForKind = ({ length }) => Math.min(length, Math.max(4, Math.ceil(length * 0.6)));

function entriesOf(place) {
  const shownNames = [place.name, ...(place.otherSpellings ?? [])];
  return [...shownNames, ...(place.aliases ?? [])].map((name, rank) => {
    const words = nameWords(name).slice(0, MOST_WORDS);
    return {
      place,
      label: shownNames[rank] ?? place.name,
      isMainName: rank === 0,
      isLandmark: Boolean(place.isLandmark),
      isStreet: place.category === 'street',
      kindWords: PLACE_CATEGORIES[place.category].words,
      // Scoring fills this in when it first needs it.
      surroundings: null,
      initials:
        KINDS_WITH_INITIALS.includes(PLACE_CATEGORIES[place.category].kind) && initialsOf(name),
      words,
      weights: words.map((word) => (isMinorWord(word) ? 0.1 : 1)),
    };
  });
}

const adderTo =
  (terms) =>
  (text, entry, mask, lettersNeeded = 1) => {
    const use = { entry, mask, lettersNeeded };
    const term = terms.get(text);
    if (term) term.uses.push(use);
    else terms.set(text, { text, uses: [use] });
  };

/**
 * Maps each term to `{ text, uses }`. A use is `{ entry, mask, lettersNeeded }`: one name of one
 * place, the words of that name which the term spells, and how much of the term must be typed.
 * A word for the place's kind has an empty mask.
 */
export function indexTerms(places) {
  const terms = new SearchableMap();
  const termsByInitials = new Map();
  const [add, addInitials] = [terms, termsByInitials].map(adderTo);

  for (const entry of places.flatMap(entriesOf)) {
    const { words, place, initials } = entry;
    if (initials) addInitials(initials, entry, 2 ** words.length - 1);
    for (const { text, mask, first, last } of runsOf(words)) {
      const intoLastWord = text.length - words[last].length + 1;
      if (first < last || first === 0 || !isMinorWord(text)) add(text, entry, mask, intoLastWord);
    }
    // So that "dokt" is already on its way to "Dr. Loestraat".
    for (const spelling of spellingsOf(words[0])) add(spelling, entry, 1);
    for (const word of PLACE_CATEGORIES[place.category].words) {
      add(nameKey(word), entry, 0, lettersNeededForKind(word));
    }
  }

  return {
    terms,
    termsByInitials,
    termsBySound: groupBy(terms.values(), ({ text }) => soundOf(text)),
  };
}
