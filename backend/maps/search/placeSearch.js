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
const KNOWN_HOUSE_WORTH = 0.03;
const NUMBER_IN_NAME_WORTH = 0.1;
/** The middle of a longer street is too wild a guess to fix a fare on. */
const LONGEST_GUESS_METRES = 1000;

function placeOffer({ place, label, score }, { spot, radiusMetres }) {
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

function addressOffers({ place, score }, { spot, houses }, number) {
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
    score: score + KNOWN_HOUSE_WORTH,
  }));
}

function bestOffers(offers, near) {
  const scores = Float64Array.from(offers, ({ score }) => score).sort();
  const lowestScore = scores.at(-MOST_RESULTS) ?? 0;
  return offers
    .filter(({ score }) => score >= lowestScore)
    .map((offer) => ({ offer, metres: flatMetres(near, offer.spot) }))
    .sort((a, b) => b.offer.score - a.offer.score || a.metres - b.metres)
    .slice(0, MOST_RESULTS)
    .map(({ offer: { spot, label, detail, kind, needsPin } }) => ({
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
    matchNames(index, words, partOf).map((match) => placeOffer(match, partOf(match.place)));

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
      .flatMap((match) => addressOffers(match, partOf(match.place), number));
  }

  // "Maretraite 5" is a neighbourhood and "Kwattaweg 5" a house, so a number is read both ways.
  function offersWithNumber(words, readings, partOf) {
    const named = placesFor(words, partOf).map((offer) => ({
      ...offer,
      score: offer.score + NUMBER_IN_NAME_WORTH,
    }));
    const houses = readings
      .map((reading) => housesFor(reading, partOf))
      .find(({ length }) => length > 0);
    const offers = [...named, ...(houses ?? [])];
    return offers.length > 0 ? offers : placesFor(readings.at(-1).streetWords, partOf);
  }

  function cornerOffers(sides, partOf) {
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

  function offersFor(words, partOf) {
    const readings = readAsAddresses(words);
    return readings.length > 0
      ? offersWithNumber(words, readings, partOf)
      : placesFor(words, partOf);
  }

  function offersForPhrase(typed, partOf) {
    const words = withoutDirections(typed);
    const offers = words.length < typed.length ? offersFor(words, partOf) : [];
    if (offers.length > 0) return offers;
    return matchWhatAndWhere(words, (part) =>
      matchNames(index, part, partOf, { forgives: false }),
    ).map((match) => placeOffer(match, partOf(match.place)));
  }

  return function search(text, { areas, near = CITY_CENTRE }) {
    const words = plainWords(text);
    const partOf = servedParts(areas);
    const sides = splitCorner(words);
    const corners = sides
      ? cornerOffers(sides, partOf).filter(({ spot }) => isInsideAreas(spot, areas))
      : [];
    if (corners.length > 0) return bestOffers(corners, near).slice(0, 1);

    const offers = offersFor(words, partOf);
    return bestOffers(offers.length > 0 ? offers : offersForPhrase(words, partOf), near);
  };
}
