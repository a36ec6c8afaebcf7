import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { flatMetres } from '../shapes.js';
import { startingHouse } from './houseNumbers.js';
import { FIT } from './lookups.js';

// A candidate is `{ spot, label, detail, kind, needsPin, isGuess, isOutside, score }`.

export const MOST_RESULTS = 8;
const KNOWN_HOUSE_BONUS = 0.03;
/** Between two names that fit about as well, a rider means the one that is served. */
const OUTSIDE_HANDICAP = 0.05;
/** The middle of a longer street may be too far from the rider's spot to base a fare on. */
const LONGEST_GUESS_METRES = 1000;
const SAME_STREET_METRES = 5000;

export function placeCandidate(match, { spot, isOutside, radiusMetres }) {
  const { place, label, score, isGuess, worstFit } = match;
  return {
    spot,
    label,
    editId: place.editId,
    detail: place.detail,
    kind: PLACE_CATEGORIES[place.category].kind,
    needsPin: radiusMetres > LONGEST_GUESS_METRES || worstFit <= FIT.otherEnding,
    isGuess,
    isOutside,
    score,
  };
}

export function addressCandidates(match, part, number) {
  const street = placeCandidate(match, part);
  const address = { ...street, label: `${match.place.name} ${number}`, kind: 'address' };
  const at = (house) => house && { spot: house, isOutside: house.isOutside };
  const known = part.houses.filter((house) => house.number === number);
  if (known.length === 0) {
    return { ...address, ...at(startingHouse(part.houses, number)), needsPin: true };
  }
  return known.map((house) => ({
    ...address,
    ...at(house),
    detail: house.detail,
    needsPin: match.worstFit <= FIT.otherEnding,
    score: match.score + KNOWN_HOUSE_BONUS,
  }));
}

/** The map may hold one street in pieces, and a number that is mapped outside is not missing inside. */
export function withoutFalsePins(addresses) {
  const mappedOutside = addresses.filter(({ isOutside, needsPin }) => isOutside && !needsPin);
  const isMappedOutside = ({ label, spot }) =>
    mappedOutside.some(
      (house) => house.label === label && flatMetres(house.spot, spot) < SAME_STREET_METRES,
    );
  return addresses.filter((address) => !address.needsPin || !isMappedOutside(address));
}

const rankOf = ({ score, isOutside }) => (isOutside ? score - OUTSIDE_HANDICAP : score);

function best(candidates, near, count) {
  const lowestRank = Float64Array.from(candidates.map(rankOf)).sort().at(-count) ?? -Infinity;
  return candidates
    .filter((candidate) => rankOf(candidate) >= lowestRank)
    .map((candidate) => ({ candidate, metres: flatMetres(near, candidate.spot) }))
    .sort((a, b) => rankOf(b.candidate) - rankOf(a.candidate) || a.metres - b.metres)
    .slice(0, count)
    .map(({ candidate }) => candidate);
}

const resultOf = ({ spot: { lat, lng }, label, detail, kind, needsPin, isGuess, editId }) => ({
  lat,
  lng,
  label,
  detail,
  kind,
  needsPin,
  isGuess,
  editId,
});

/** The best that are served, and apart from them the unserved ones that are among the best of all. */
export function resultsOf(candidates, near, count = MOST_RESULTS) {
  const served = best(
    candidates.filter(({ isOutside }) => !isOutside),
    near,
    count,
  );
  const rankToBeat = served.length < count ? -Infinity : rankOf(served.at(-1));
  const rivals = candidates.filter((each) => each.isOutside && rankOf(each) > rankToBeat);
  const overall = rivals.length > 0 ? best([...served, ...rivals], near, count) : served;
  // What can't be booked is worth showing only while nothing surer stands above it.
  const isOutdone = ({ isGuess, needsPin, label }, rank) =>
    (isGuess && !overall[0].isGuess) ||
    (needsPin && overall.findIndex((other) => other.label === label) < rank);
  return {
    places: served.map(resultOf),
    outside: overall.filter((each, rank) => each.isOutside && !isOutdone(each, rank)).map(resultOf),
    isBestOutside: overall[0]?.isOutside ?? false,
  };
}
