import { bbox } from '@turf/bbox';
import { fromLngLat, roundPoint, toLngLat } from '@tyari/common/geo.js';
import CheapRuler from 'cheap-ruler';

/** Measures as if the earth were flat around a point: accurate across a town, and fast in inner loops. */
export const rulerAt = ({ lat }) => new CheapRuler(lat, 'meters');

export const flatMetres = (from, to) => rulerAt(from).distance(toLngLat(from), toLngLat(to));

export const nearestOf = (points, target) =>
  points.reduce((best, point) =>
    flatMetres(target, point) < flatMetres(target, best) ? point : best,
  );

export const featureOf = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

export const isArea = ({ geometry }) => geometry.type.endsWith('Polygon');

export const polygonsOf = ({ geometry: { type, coordinates } }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

/** `[west, south, east, north]` */
export const boundsOf = (features) => bbox({ type: 'FeatureCollection', features });

export function centreOf(feature) {
  const [west, south, east, north] = bbox(feature);
  return roundPoint({ lat: (south + north) / 2, lng: (west + east) / 2 });
}

/** Metres from corner to corner. */
export function metresAcross(features) {
  const bounds = boundsOf(features);
  return flatMetres(fromLngLat(bounds), fromLngLat(bounds.slice(2)));
}
