import { CITY_CENTRE } from '@tyari/common/city.js';
import { LANDMARKS } from '../../data/landmarks.js';
import { NEIGHBOURHOODS } from '../../data/neighbourhoods.js';
import { groupBy } from '../../utils/groupBy.js';
import { packLine } from '../packedLines.js';
import { roadClassOf } from '../roadClasses.js';
import { numbersIn } from '../search/houseNumbers.js';
import { nameKey } from '../search/words.js';
import { flatMetres } from '../shapes.js';
import { addHouses, streetFinder } from './addresses.js';
import { collectNamedPlaces } from './namedPlaces.js';
import { namesIn } from './names.js';
import { neighbourhoodFinder } from './neighbourhoodFinder.js';
import { joinStreets } from './streets.js';

const OWN_PLACES = [
  ...LANDMARKS.map((place) => ({ ...place, isLandmark: true })),
  ...NEIGHBOURHOODS,
];

const secondLine = (...parts) => [...new Set(parts.filter(Boolean))].join(', ') || null;
const spotOf = (place) => place.stops?.[Math.floor(place.stops.length / 2)] ?? place;

const isJustItsStreet = ({ name, category, isLandmark }, street) =>
  street && category === 'sight' && !isLandmark && nameKey(name) === nameKey(street.name);

/** The first two from the centre, since a road may run on for a hundred kilometres. */
function neighbourhoodsAlong({ stops }, neighbourhoodAt) {
  const outward = stops.toSorted((a, b) => flatMetres(CITY_CENTRE, a) - flatMetres(CITY_CENTRE, b));
  return secondLine(...[...new Set(outward.map(neighbourhoodAt))].slice(0, 2));
}

/** Places with the same name and second line each get a different nearby street added to it. */
function tellApart(namesakes, streetsAround) {
  for (const alike of groupBy(namesakes, ({ detail }) => detail).values()) {
    if (alike.length === 1) continue;
    const used = new Set();
    for (const place of alike) {
      const isNew = ({ name }) =>
        name !== place.name && !used.has(name) && !place.detail?.includes(name);
      const corner = streetsAround(spotOf(place)).find(isNew)?.name;
      used.add(corner);
      place.detail = secondLine(place.detail, corner);
    }
  }
}

/**
 * Everything that can be searched for or can name a pin, from GeoJSON features with OpenStreetMap
 * tags. `places` holds only points that `canReach` accepts, so every result can be driven to. Search
 * uses `remotePlaces` only to say that they lie outside the service area.
 */
export function buildGazetteer(features, canReach) {
  const ways = joinStreets(
    features.filter((way) => roadClassOf(way) && namesIn(way.properties).length > 0),
  );
  const { streetsAround, streetAt } = streetFinder(ways);
  const byReach = groupBy(collectNamedPlaces(features, OWN_PLACES), (place) =>
    Boolean(canReach(place)),
  );
  const [named = [], remote = []] = [byReach.get(true), byReach.get(false)];
  const neighbourhoodAt = neighbourhoodFinder(named);

  const namedPlaces = named.flatMap(({ tags, ...place }) => {
    const givenName = tags['addr:street'];
    const street = streetAt(place, givenName)?.name ?? givenName;
    // A bridge or a square may be on the map both as a road and as a sight.
    if (isJustItsStreet(place, streetAt(place))) return [];
    const address =
      street && [street, ...numbersIn(tags['addr:housenumber']).slice(0, 1)].join(' ');
    const neighbourhood = place.category !== 'neighbourhood' && neighbourhoodAt(place);
    return { ...place, detail: secondLine(address, neighbourhood) };
  });

  const unmappedStreets = addHouses(features, { streetAt, neighbourhoodAt, canReach });
  const streets = [...new Set(ways.map(({ street }) => street)), ...unmappedStreets]
    .map((street) => ({ ...street, stops: street.stops.filter(canReach) }))
    .filter(({ stops }) => stops.length > 0)
    .map((street) => ({ ...street, detail: neighbourhoodsAlong(street, neighbourhoodAt) }));

  const places = [...namedPlaces, ...streets];
  for (const namesakes of groupBy(places, ({ name }) => nameKey(name)).values()) {
    tellApart(namesakes, streetsAround);
  }
  return {
    places,
    remotePlaces: remote
      .filter(({ name }) => !OWN_PLACES.some((own) => own.name === name))
      .map(({ tags, ...place }) => ({ ...place, detail: null, isRemote: true })),
    namedRoads: ways.map(({ street, line }) => ({ name: street.name, line: packLine(line) })),
  };
}
