import { isInsideAreas } from '@tyari/common/geo.js';
import { flatMetres } from '../shapes.js';

function middleOf(stops) {
  const mean = (axis) => stops.reduce((sum, stop) => sum + stop[axis], 0) / stops.length;
  const centre = { lat: mean('lat'), lng: mean('lng') };
  return stops.reduce((best, stop) =>
    flatMetres(centre, stop) < flatMetres(centre, best) ? stop : best,
  );
}

function servedPartOf(place, areas) {
  const isServed = (point) => isInsideAreas(point, areas);
  const stops = (place.stops ?? [place]).filter(isServed);
  if (stops.length === 0) return null;
  const spot = middleOf(stops);
  return {
    spot,
    radiusMetres: Math.max(...stops.map((stop) => flatMetres(spot, stop))),
    houses: place.houses?.filter(isServed),
  };
}

const partsByAreas = new WeakMap();

/**
 * Returns a function from a place to its part inside the areas, `{ spot, radiusMetres, houses }`, or
 * null. A street that leaves the area is offered at the middle of what lies inside.
 */
export function servedParts(areas) {
  if (!partsByAreas.has(areas)) partsByAreas.set(areas, new WeakMap());
  const parts = partsByAreas.get(areas);
  return (place) => {
    if (!parts.has(place)) parts.set(place, servedPartOf(place, areas));
    return parts.get(place);
  };
}
