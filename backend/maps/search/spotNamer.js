import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { neighbourhoodFinder } from '../gazetteer/neighbourhoodFinder.js';
import { indexLines, indexPoints } from '../nearbyIndex.js';
import { unpackLine } from '../packedLines.js';

const REACH_METRES = { place: 20, house: 30, landmark: 60 };

/** Names a pin after what a driver would look for: a place, a house, a street or a neighbourhood. */
export function createSpotNamer({ places, namedRoads }, linesWithoutKerb) {
  const neighbourhoodAt = neighbourhoodFinder(places);
  const roads = indexLines(namedRoads, ({ line }) => unpackLine(line));
  const mapBuildings = indexPoints(places.flatMap(buildingsOf));

  /** A bridge's name would send the driver up on it, while the rider waits below. */
  function roadAt(point, metres = FARTHEST_FROM_ROAD_METRES) {
    const inReach = roads.within(point, metres).map(({ item }) => item);
    return inReach.find(({ line }) => !linesWithoutKerb.has(line)) ?? inReach[0];
  }

  /** A pin that is nearer to another street than to a house does not take that house's address. */
  const isOnOtherStreet = (point, { item: { street }, metres }) =>
    street && (roadAt(point, metres)?.name ?? street) !== street;

  function describe(point, buildings) {
    const inReach = buildings
      .filter(({ item, metres }) => metres <= item.reach)
      .sort((a, b) => a.metres / a.item.reach - b.metres / b.item.reach);
    const building =
      inReach[0] && isOnOtherStreet(point, inReach[0])
        ? inReach.find(({ item }) => !item.street)
        : inReach[0];
    if (building) return building.item;

    const neighbourhood = neighbourhoodAt(point);
    const road = roadAt(point);
    if (road) return { label: road.name, detail: neighbourhood, kind: 'street' };
    return { label: neighbourhood, detail: null, kind: neighbourhood ? 'neighbourhood' : 'place' };
  }

  /** Gives `nameSpot` for the map's places that are still listed, and the `added` ones. */
  function namerWith(added, isListed) {
    const indexes = [indexPoints(added.flatMap(buildingsOf)), mapBuildings];
    return ({ lat, lng }) => {
      const buildings = indexes
        .flatMap((index) => index.within({ lat, lng }, REACH_METRES.landmark))
        .filter(({ item }) => isListed(item.place));
      const { label, detail, kind } = describe({ lat, lng }, buildings);
      return { lat, lng, label, detail, kind };
    };
  }

  const secondLineAt = (point) =>
    [roadAt(point)?.name, neighbourhoodAt(point)].filter(Boolean).join(', ') || null;

  return { namerWith, secondLineAt };
}

function buildingsOf(place) {
  const { lat, lng, name, detail, category, isLandmark, houses } = place;
  if (category === 'neighbourhood') return [];
  if (category === 'street') {
    return houses.map(({ number, ...house }) => ({
      ...house,
      place,
      street: name,
      label: `${name} ${number}`,
      kind: 'address',
      reach: REACH_METRES.house,
    }));
  }
  const reach = isLandmark ? REACH_METRES.landmark : REACH_METRES.place;
  return { lat, lng, place, label: name, detail, kind: PLACE_CATEGORIES[category].kind, reach };
}
