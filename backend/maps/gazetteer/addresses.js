import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { indexLines } from '../nearbyIndex.js';
import { numbersIn } from '../search/houseNumbers.js';
import { nameKey, nameWords, soundKey, soundOf, withoutStreetEnding } from '../search/words.js';
import { centreOf, flatMetres } from '../shapes.js';
import { streetNamed } from './streets.js';

/** The same number twice within this distance is one house. */
const SAME_HOUSE_METRES = 200;
/** The map and the people who live there may disagree on where a street's name begins. */
const FARTHEST_FROM_OWN_STREET_METRES = 1000;

/** Addresses spell their street loosely: "Gompertstraat" for the Jacques Gompertsstraat. */
const looseKey = (name) => soundOf(nameWords(name).slice(-2).join(''));

export function streetFinder(ways) {
  const index = indexLines(ways, ({ line }) => line);
  const streetsAround = (point, metres = FARTHEST_FROM_ROAD_METRES) => [
    ...new Set(index.within(point, metres).map(({ item }) => item.street)),
  ];

  /** The street that an address names, or with no name given the nearest one. */
  function streetAt(point, givenName) {
    const streets = streetsAround(point);
    if (!givenName) return streets[0];
    const goesBy = (keyOf) => (street) =>
      [street.name, ...street.aliases].some((name) => keyOf(name) === keyOf(givenName));
    return (
      streets.find(goesBy(soundKey)) ??
      streetsAround(point, FARTHEST_FROM_OWN_STREET_METRES).find(goesBy(soundKey)) ??
      streets.find(goesBy(looseKey))
    );
  }

  return { streetsAround, streetAt };
}

/** Adds each house to its street. Returns the streets that only addresses name. */
export function addHouses(features, { streetAt, neighbourhoodAt, canReach }) {
  const unmapped = new Map();

  function unmappedStreet(name, point) {
    if (!name || /[;/]| (hoek|and) /.test(name) || !withoutStreetEnding(nameKey(name))) return null;
    const key = `${nameKey(name)} ${neighbourhoodAt(point)}`;
    if (!unmapped.has(key)) unmapped.set(key, streetNamed(name, [], [point]));
    return unmapped.get(key);
  }

  const numbered = features.filter(({ properties }) => properties['addr:housenumber']);
  const namesItsStreet = ({ properties }) => Number('addr:street' in properties);
  for (const feature of numbered.sort((a, b) => namesItsStreet(b) - namesItsStreet(a))) {
    const { 'addr:street': givenName, 'addr:housenumber': numbers } = feature.properties;
    const point = centreOf(feature);
    const street =
      canReach(point) && (streetAt(point, givenName) ?? unmappedStreet(givenName, point));
    if (!street) continue;
    for (const number of numbersIn(numbers)) {
      const isSame = (house) =>
        house.number === number && flatMetres(house, point) < SAME_HOUSE_METRES;
      if (!street.houses.some(isSame))
        street.houses.push({ ...point, number, detail: neighbourhoodAt(point) });
    }
  }
  return [...unmapped.values()];
}
