import { bbox } from '@turf/bbox';
import { decodeRoute, toLngLat } from './geo.js';

// Each overlay is a GeoJSON source with its style-spec layers, which Mapbox and MapLibre both draw.

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };
// About 300 m, so that two points side by side are still shown with the streets around them.
const SMALLEST_VIEW_DEGREES = 0.003;

const collect = (geometries) => ({
  type: 'FeatureCollection',
  features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
});
const lineThrough = (points) => ({ type: 'LineString', coordinates: points.map(toLngLat) });
const line = (id, color, width, paint) => ({
  id,
  type: 'line',
  layout: ROUND_LINE,
  paint: { 'line-color': color, 'line-width': width, ...paint },
});

export const serviceAreaOverlay = (areas, colors) => ({
  id: 'service-area',
  data: collect(areas.map((area) => area.polygon)),
  layers: [
    {
      id: 'service-area-fill',
      type: 'fill',
      paint: {
        'fill-color': colors.primary,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 11, 0.12, 15, 0.03],
      },
    },
    line('service-area-edge', colors.primary, 2, { 'line-dasharray': [2, 2] }),
  ],
});

export const routeOverlay = (routeGeometry, colors) => ({
  id: 'route',
  data: collect([lineThrough(decodeRoute(routeGeometry))]),
  layers: [line('route-casing', colors.surface, 9), line('route-line', colors.primary, 5)],
});

/** Dots from each pin to the spot on the road where the car stops. */
export function walksOverlay({ pickup, dropoff, routeGeometry }, colors) {
  const route = decodeRoute(routeGeometry);
  return {
    id: 'walks',
    data: collect([lineThrough([pickup, route[0]]), lineThrough([route.at(-1), dropoff])]),
    layers: [line('walk-line', colors.textMuted, 4, { 'line-dasharray': [0, 2] })],
  };
}

/** `[west, south, east, north]` around the points. */
export function boundsAround(points) {
  const [west, south, east, north] = bbox(lineThrough(points));
  const across = Math.max(0, SMALLEST_VIEW_DEGREES - (east - west)) / 2;
  const up = Math.max(0, SMALLEST_VIEW_DEGREES - (north - south)) / 2;
  return [west - across, south - up, east + across, north + up];
}

export const boundsOfAreas = (areas) => bbox(collect(areas.map((area) => area.polygon)));

/** Every point that a map needs to show a whole trip. */
export const pointsOfTrip = ({ pickup, dropoff, routeGeometry }) => [
  pickup,
  dropoff,
  ...(routeGeometry ? decodeRoute(routeGeometry) : []),
];
