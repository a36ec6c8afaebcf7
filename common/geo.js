import polyline from '@mapbox/polyline';
import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

/** Along the equator. Stored drive times are keyed by squares measured with it, so it cannot change. */
export const METRES_PER_DEGREE = 111_320;

/** A point is `{ lat, lng }` everywhere but in GeoJSON, which wants `[lng, lat]`. */
export const toLngLat = ({ lat, lng }) => [lng, lat];
export const fromLngLat = ([lng, lat]) => ({ lat, lng });

const toDecimetre = (degrees) => Math.round(degrees * 1e6) / 1e6;

export const roundPoint = ({ lat, lng }) => ({ lat: toDecimetre(lat), lng: toDecimetre(lng) });

export const metresBetween = (from, to) =>
  distance(toLngLat(from), toLngLat(to), { units: 'meters' });

/** Degrees clockwise from north, from 0 up to 360. */
export const headingBetween = (from, to) => (bearing(toLngLat(from), toLngLat(to)) + 360) % 360;

export const isInsideAreas = (point, areas) =>
  areas.some((area) => booleanPointInPolygon(toLngLat(point), area.polygon));

export const encodeRoute = (points) => polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
export const decodeRoute = (routeGeometry) =>
  polyline.decode(routeGeometry).map(([lat, lng]) => ({ lat, lng }));
