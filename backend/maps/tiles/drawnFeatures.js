import { METRES_PER_PIXEL_AT_ZOOM_0 } from '@tyari/common/city.js';
import { toLngLat } from '@tyari/common/geo.js';
import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { roadClassOf } from '../roadClasses.js';
import { featureOf, isArea, polygonsOf, metresAcross } from '../shapes.js';

/** Closer views enlarge the tiles of this zoom. */
export const DEEPEST_ZOOM = 14;

const SMALLEST_AREA_PIXELS = 8;

const ROAD_FROM_ZOOM = { major: 5, secondary: 8, tertiary: 10, street: 12, service: 14, path: 14 };
const WATERWAY_FROM_ZOOM = new Map(
  Object.entries({ river: 9, canal: 12, stream: 14, drain: 14, ditch: 14 }),
);
const TOWN_FROM_ZOOM = new Map(Object.entries({ city: 4, town: 8 }));

const LAND_COVERS = Object.entries({
  park: 'park garden pitch playground stadium golf_course zoo cemetery grave_yard grass recreation_ground village_green',
  wood: 'wood forest scrub wetland',
  built: 'residential',
  works: 'industrial commercial retail military aerodrome apron',
  campus: 'school university college hospital',
}).flatMap(([cover, values]) => values.split(' ').map((value) => [value, cover]));
const COVER_BY_VALUE = new Map(LAND_COVERS);
const COVER_TAGS = ['leisure', 'landuse', 'natural', 'amenity', 'tourism', 'aeroway'];

export const isWaterArea = (feature) => {
  const { natural, waterway, landuse } = feature.properties;
  return (
    isArea(feature) && (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir')
  );
};

function zoomThatShows(area) {
  const zoom = Math.log2(
    (METRES_PER_PIXEL_AT_ZOOM_0 * SMALLEST_AREA_PIXELS) / metresAcross([area]),
  );
  return Math.min(DEEPEST_ZOOM, Math.ceil(zoom));
}

function drawArea(area) {
  const tags = area.properties;
  if (tags.natural === 'sea') return { layer: 'sea', fromZoom: 0 };
  if (isWaterArea(area)) return { layer: 'water', fromZoom: zoomThatShows(area) };
  if (tags.building) return { layer: 'building', fromZoom: DEEPEST_ZOOM };
  const cover = COVER_TAGS.map((tag) => COVER_BY_VALUE.get(tags[tag])).find(Boolean);
  return cover && { layer: 'land', fromZoom: zoomThatShows(area), class: cover };
}

function drawLine(line) {
  const { name, waterway, aeroway, tunnel } = line.properties;
  const roadClass = roadClassOf(line);
  if (roadClass)
    return { layer: 'road', fromZoom: ROAD_FROM_ZOOM[roadClass], class: roadClass, name };
  if (aeroway === 'runway') return { layer: 'runway', fromZoom: 10 };
  const fromZoom = !tunnel && WATERWAY_FROM_ZOOM.get(waterway);
  return fromZoom && { layer: 'waterway', fromZoom, class: waterway, name };
}

function drawPoint({ properties: { place, name } }) {
  const fromZoom = name && TOWN_FROM_ZOOM.get(place);
  return fromZoom && { layer: 'town', fromZoom, class: place, name };
}

function drawPlace({ name, category, isLandmark }) {
  if (category === 'neighbourhood') return { layer: 'neighbourhood', fromZoom: 11, name };
  const { kind } = PLACE_CATEGORIES[category];
  return isLandmark
    ? { layer: 'landmark', fromZoom: 13, class: kind, name }
    : { layer: 'place', fromZoom: DEEPEST_ZOOM, class: kind, name };
}

/** A hole that crosses a tile's edge can make a renderer paint the whole tile as water. */
const withIslandsOnTop = (water, properties) =>
  polygonsOf(water).flatMap(([outline, ...holes]) => [
    featureOf('Polygon', [outline], properties),
    ...holes.map((hole) => featureOf('Polygon', [hole], { ...properties, class: 'island' })),
  ]);

const DRAW = { Point: drawPoint, LineString: drawLine, Polygon: drawArea, MultiPolygon: drawArea };

/** What the base map shows, as features with `{ layer, fromZoom, class, name }`. */
export function drawnFeatures(features, places) {
  const shapes = features.flatMap((feature) => {
    const properties = DRAW[feature.geometry.type](feature);
    if (!properties) return [];
    return ['sea', 'water'].includes(properties.layer)
      ? withIslandsOnTop(feature, properties)
      : { ...feature, properties };
  });
  const labels = places
    .filter(({ category }) => category !== 'street')
    .map((place) => featureOf('Point', toLngLat(place), drawPlace(place)));
  return [...shapes, ...labels];
}
