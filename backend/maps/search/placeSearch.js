import { CITY_CENTRE } from '@tyari/common/city.js';
import { isInsideAreas } from '@tyari/common/geo.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { flatMetres } from '../shapes.js';
import { cornerFinder, splitCorner } from './corners.js';
import { closestByNumber, readAsAddresses } from './houseNumbers.js';
import { matchNames } from './matchNames.js';
import { matchWhatAndWhere, withoutDirections } from './phrases.js';
import { servedParts } from './servedPlaces.js';
import { indexTerms } from './termIndex.js';
import { plainWords } from './words.js';

const MOST_RESULTS = 8;
const KNOWN_HOUSE_BONUS = 0.03;
const NUMBER_IN_NAME_BONUS = 0.1;
/** The middle of a longer street may be too far from the rider's spot to base a fare on. */
const LONGEST_GUESS_METRES = 1000;

function placeCandidate({ place, label, score }, { spot, radiusMetres }) {
  const { kind } = PLACE_CATEGORIES[place.category];
  return {
    spot,
    label,
    detail: place.detail,
    kind,
    needsPin: radiusMetres > LONGEST_GUESS_METRES,
    score,
  };
}

function addressCandidates({ place, score }, { spot, houses }, number) {
  const address = { label: `${place.name} ${number}`, kind: 'address' };
  const known = houses.filter((house) => house.number === number);
  if (known.length === 0) {
    return {
      ...address,
      spot: closestByNumber(houses, number) ?? spot,
      detail: place.detail,
      needsPin: true,
      score,
    };
  }
  return known.map((house) => ({
    ...address,
    spot: house,
    detail: house.detail,
    needsPin: false,
    score: score + KNOWN_HOUSE_BONUS,
  }));
}

function bestCandidates(candidates, near) {
  const scores = Float64Array.from(candidates, ({ score }) => score).sort();
  const lowestScore = scores.at(-MOST_RESULTS) ?? 0;
  return candidates
    .filter(({ score }) => score >= lowestScore)
    .map((candidate) => ({ candidate, metres: flatMetres(near, candidate.spot) }))
    .sort((a, b) => b.candidate.score - a.candidate.score || a.metres - b.metres)
    .slice(0, MOST_RESULTS)
    .map(({ candidate: { spot, label, detail, kind, needsPin } }) => ({
      lat: spot.lat,
      lng: spot.lng,
      label,
      detail,
      kind,
      needsPin,
    }));
}

export function createPlaceSearch({ places, namedRoads }) {
  const index = indexTerms(places);
  const cornerOf = cornerFinder(namedRoads);

  const placesFor = (words, partOf) =>
    matchNames(index, words, partOf).map((match) => placeCandidate(match, partOf(match.place)));

  const streetsFor = (words, partOf) =>
    matchNames(index, words, (place) => place.category === 'street' && partOf(place))
      .sort((a, b) => b.score - a.score)
      .slice(0, MOST_RESULTS);

  function housesFor({ streetWords, number, laterWords }, partOf) {
    // What follows the number may be a neighbourhood, which helps, or "boven", which doesn't.
    const narrowed =
      laterWords.length > 0 ? streetsFor([...streetWords, ...laterWords], partOf) : [];
    const isOwnNumber = ({ name }) => name.endsWith(` ${number}`) && !streetWords.includes(number);
    return (narrowed.length > 0 ? narrowed : streetsFor(streetWords, partOf))
      .filter(({ place }) => !isOwnNumber(place))
      .flatMap((match) => addressCandidates(match, partOf(match.place), number));
  }

  // "Maretraite 5" is a neighbourhood and "Kwattaweg 5" a house, so a number is read both ways.
  function candidatesWithNumber(words, readings, partOf) {
    const named = placesFor(words, partOf).map((candidate) => ({
      ...candidate,
      score: candidate.score + NUMBER_IN_NAME_BONUS,
    }));
    const houses = readings
      .map((reading) => housesFor(reading, partOf))
      .find(({ length }) => length > 0);
    const candidates = [...named, ...(houses ?? [])];
    return candidates.length > 0 ? candidates : placesFor(readings.at(-1).streetWords, partOf);
  }

  function cornerCandidates(sides, partOf) {
    const [streets, sideStreets] = sides.map((words) => streetsFor(words, partOf));
    return streets.flatMap(({ place, score }) =>
      sideStreets.flatMap((side) => {
        const spot = cornerOf(place.name, side.place.name);
        const label = `${place.name} / ${side.place.name}`.slice(0, MAX_LENGTH.placeLabel);
        return spot
          ? {
              spot,
              label,
              detail: null,
              kind: 'address',
              needsPin: false,
              score: score + side.score,
            }
          : [];
      }),
    );
  }

  function candidatesFor(words, partOf) {
    const readings = readAsAddresses(words);
    return readings.length > 0
      ? candidatesWithNumber(words, readings, partOf)
      : placesFor(words, partOf);
  }

  function candidatesForPhrase(typed, partOf) {
    const words = withoutDirections(typed);
    const candidates = words.length < typed.length ? candidatesFor(words, partOf) : [];
    if (candidates.length > 0) return candidates;
    return matchWhatAndWhere(words, (part) =>
      matchNames(index, part, partOf, { fuzzy: false }),
    ).map((match) => placeCandidate(match, partOf(match.place)));
  }

  return function search(text, { areas, near = CITY_CENTRE }) {
    const words = plainWords(text);
    const partOf = servedParts(areas);
    const sides = splitCorner(words);
    const corners = sides
      ? cornerCandidates(sides, partOf).filter(({ spot }) => isInsideAreas(spot, areas))
      : [];
    if (corners.length > 0) return bestCandidates(corners, near).slice(0, 1);

    const candidates = candidatesFor(words, partOf);
    return bestCandidates(
      candidates.length > 0 ? candidates : candidatesForPhrase(words, partOf),
      near,
    );
  };
}
