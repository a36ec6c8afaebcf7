import { bbox } from '@turf/bbox';
import polygonClipping from 'polygon-clipping';
import { decodeRoute, toLngLat } from './geo.js';

// An overlay is `{ id, data, layers, below }`: a GeoJSON source with its style-spec layers, which
// Mapbox and MapLibre both draw. They go under the base map's layer named `below`, or else on top.

/** The base map draws every name above all its ground, starting with this layer. */
export const LOWEST_LABEL_LAYER = 'base-water-name';

const WORLD = [
  [
    [-180, -85],
    [180, -85],
    [180, 85],
    [-180, 85],
  ],
];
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

const underLabels = (id, geometries, layers) => ({
  id,
  data: collect(geometries),
  layers,
  below: LOWEST_LABEL_LAYER,
});
const multiPolygon = (coordinates) => ({ type: 'MultiPolygon', coordinates });
const areaEdge = (id, color) => line(`${id}-edge`, color, 2, { 'line-dasharray': [2, 2] });

/** Dims what is outside the areas, if there are any. Areas that overlap are outlined as one. */
export function serviceAreaOverlay(areas, colors) {
  const served = areas.map((area) => area.polygon.coordinates);
  const dimmed = {
    id: 'service-area-outside',
    type: 'fill',
    paint: { 'fill-color': colors.scrim, 'fill-opacity': 0.45 },
  };
  return underLabels(
    'service-area',
    served.length > 0 ? [multiPolygon(polygonClipping.difference(WORLD, ...served))] : [],
    [dimmed, areaEdge('service-area', colors.primary)],
  );
}

export const switchedOffAreasOverlay = (areas, colors) =>
  underLabels(
    'areas-off',
    areas.map((area) => area.polygon),
    [areaEdge('areas-off', colors.textMuted)],
  );

const roadOverlay = (id, geometry, color, casing) =>
  underLabels(id, geometry ? [lineThrough(decodeRoute(geometry))] : [], [
    line(`${id}-casing`, casing, 9),
    line(`${id}-line`, color, 5),
  ]);

export const routeOverlay = (routeGeometry, colors) =>
  roadOverlay('route', routeGeometry, colors.primary, colors.surface);

/** The car's way to the pickup, in the pickup's colour. It is empty while a ride has none. */
export const approachOverlay = (approachGeometry, colors) =>
  roadOverlay('approach', approachGeometry, colors.successText, colors.surface);

/** Dots from each pin to the spot on the road where the car stops. */
export function walksOverlay({ pickup, dropoff, routeGeometry }, colors) {
  const route = decodeRoute(routeGeometry);
  return underLabels(
    'walks',
    [lineThrough([pickup, route[0]]), lineThrough([route.at(-1), dropoff])],
    [line('walk-line', colors.textMuted, 4, { 'line-dasharray': [0, 2] })],
  );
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
export const pointsOfTrip = ({ pickup, dropoff, routeGeometry, approachGeometry }) => [
  pickup,
  dropoff,
  ...[routeGeometry, approachGeometry].filter(Boolean).flatMap(decodeRoute),
];
