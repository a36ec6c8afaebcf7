import { isInsideAreas } from '@tyari/common/geo.js';
import { meanBy } from 'es-toolkit/math';
import { flatMetres, nearestOf } from '../shapes.js';

function middleOf(stops) {
  const mean = (axis) => meanBy(stops, (stop) => stop[axis]);
  return nearestOf(stops, { lat: mean('lat'), lng: mean('lng') });
}

function offeredPartOf(place, areas) {
  const isServed = (point) => isInsideAreas(point, areas);
  const allStops = place.stops ?? [place];
  const served = allStops.filter(isServed);
  const stops = served.length > 0 ? served : allStops;
  const spot = middleOf(stops);
  return {
    spot,
    isOutside: served.length === 0,
    radiusMetres: Math.max(...stops.map((stop) => flatMetres(spot, stop))),
    houses: place.houses?.map((house) => ({ ...house, isOutside: !isServed(house) })),
  };
}

const partsByAreas = new WeakMap();

/**
 * Returns a function from a place to what search offers of it: `{ spot, isOutside, radiusMetres,
 * houses }`, where each house has its own `isOutside`. A street that leaves the areas is offered at
 * the middle of what lies inside.
 */
export function offeredParts(areas) {
  if (!partsByAreas.has(areas)) partsByAreas.set(areas, new WeakMap());
  const parts = partsByAreas.get(areas);
  return (place) => parts.get(place) ?? parts.set(place, offeredPartOf(place, areas)).get(place);
}
