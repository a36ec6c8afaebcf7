import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { neighbourhoodFinder } from '../gazetteer/neighbourhoodFinder.js';
import { indexLines, indexPoints } from '../nearbyIndex.js';
import { unpackLine } from '../packedLines.js';

const REACH_METRES = { place: 20, house: 30, landmark: 60 };

/** Names a pin after what a driver would look for: a place, a house, a street or a neighbourhood. */
export function createSpotNamer({ places, namedRoads }) {
  const neighbourhoodAt = neighbourhoodFinder(places);
  const roads = indexLines(namedRoads, ({ line }) => unpackLine(line));
  const buildings = indexPoints(places.flatMap(buildingsOf));

  function describe(point) {
    const [building] = buildings
      .within(point, REACH_METRES.landmark)
      .filter(({ item, metres }) => metres <= item.reach)
      .sort((a, b) => a.metres / a.item.reach - b.metres / b.item.reach);
    if (building) return building.item;

    const neighbourhood = neighbourhoodAt(point);
    const [road] = roads.within(point, FARTHEST_FROM_ROAD_METRES);
    if (road) return { label: road.item.name, detail: neighbourhood, kind: 'street' };
    return { label: neighbourhood, detail: null, kind: neighbourhood ? 'neighbourhood' : 'place' };
  }

  return function nameSpot({ lat, lng }) {
    const { label, detail, kind } = describe({ lat, lng });
    return { lat, lng, label, detail, kind };
  };
}

function buildingsOf({ lat, lng, name, detail, category, isLandmark, houses }) {
  if (category === 'neighbourhood') return [];
  if (category === 'street') {
    return houses.map(({ number, ...house }) => ({
      ...house,
      label: `${name} ${number}`,
      kind: 'address',
      reach: REACH_METRES.house,
    }));
  }
  const reach = isLandmark ? REACH_METRES.landmark : REACH_METRES.place;
  return { lat, lng, label: name, detail, kind: PLACE_CATEGORIES[category].kind, reach };
}
