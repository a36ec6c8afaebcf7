import { bbox } from '@turf/bbox';
import { fromLngLat } from '@tyari/common/geo.js';
import { MOST_AREA_CORNERS, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { nestsTooDeep } from '../../utils/nesting.js';
import { Refusal } from '../../utils/refusal.js';
import { tidyPolygon } from './tidyPolygon.js';

const WGS_84 = /CRS:?84|\b(4326|4979)\b/;
// A degree is about 110 km. A district may reach far beyond the map, but it must come near it.
const PART_WITHIN_DEGREES = 1;
const CORNER_WITHIN_DEGREES = 6;

const membersOf = (geoJson, list) => (Array.isArray(geoJson?.[list]) ? geoJson[list] : [geoJson]);

const isListOf = (isItem) => (list) => Array.isArray(list) && list.length > 0 && list.every(isItem);
const isPosition = (position) =>
  Array.isArray(position) && Number.isFinite(position[0]) && Number.isFinite(position[1]);
const isPolygon = isListOf(isListOf(isPosition));

const featuresOf = (geoJson) => membersOf(geoJson, 'features');

/** The rings of each polygon in a geometry, a Feature, or a collection of either. */
const polygonsIn = (geoJson) =>
  featuresOf(geoJson)
    .flatMap((feature) => membersOf(feature?.geometry ?? feature, 'geometries'))
    .flatMap((geometry) => {
      if (geometry?.type === 'Polygon') return [geometry.coordinates];
      return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .filter((rings) => rings?.length !== 0);

function checkCoordinates(positions, { crs }) {
  const isDegrees = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
  // Degrees on the old Zanderij datum look right, but lie hundreds of metres off.
  if ((crs && !WGS_84.test(JSON.stringify(crs))) || !positions.every(isDegrees)) {
    throw new Refusal('outline_not_in_degrees');
  }
}

/** How far apart two boxes are. It is below zero if they overlap. */
const degreesBetween = ([west, south, east, north], other) =>
  Math.max(west - other[2], south - other[3], other[0] - east, other[1] - north);

function checkNearMap(ring, mapBounds) {
  const isFar = ([lng, lat]) =>
    degreesBetween([lng, lat, lng, lat], mapBounds) > CORNER_WITHIN_DEGREES;
  const farCorner = ring.find(isFar);
  if (farCorner && !isFar([farCorner[1], farCorner[0]])) throw new Refusal('outline_swapped');

  const bounds = bbox({ type: 'LineString', coordinates: ring });
  if (farCorner || degreesBetween(bounds, mapBounds) > PART_WITHIN_DEGREES) {
    throw new Refusal('outline_off_map', fromLngLat(farCorner ?? ring[0]));
  }
}

/** Every polygon in any GeoJSON, as one Polygon or MultiPolygon that is fit to be a service area. */
export function outlineOf(geoJson, mapBounds) {
  if (typeof geoJson?.type !== 'string' || geoJson.type === 'Topology') {
    throw new Refusal('not_geojson');
  }
  const found = polygonsIn(geoJson);
  if (found.length === 0) throw new Refusal('outline_missing');
  if (!found.every(isPolygon)) throw new Refusal('outline_bad_corner');

  const rings = found.flat();
  const positions = rings.flat();
  checkCoordinates(positions, geoJson);
  // Each ring names its first corner twice.
  if (positions.length - rings.length > MOST_AREA_CORNERS) {
    throw new Refusal('outline_too_detailed', { most: MOST_AREA_CORNERS });
  }
  for (const ring of rings) checkNearMap(ring, mapBounds);

  const polygons = found.map(tidyPolygon).filter(Boolean);
  if (polygons.length === 0) throw new Refusal('outline_flat');
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

function parseJson(file) {
  try {
    return JSON.parse(new TextDecoder().decode(file));
  } catch {
    throw new Refusal('not_geojson', { problem: 'unreadable' });
  }
}

/** The outline in a file, with the name that the file gives it, if any. Nothing is saved. */
export function readOutlineFile(file, mapBounds) {
  const geoJson = parseJson(file);
  if (nestsTooDeep(geoJson)) throw new Refusal('not_geojson');
  const polygon = outlineOf(geoJson, mapBounds);
  const features = featuresOf(geoJson);
  const name = [features.length === 1 && features[0].properties?.name, geoJson.name]
    .map((given) => (typeof given === 'string' ? given.replace(/[\s\p{Cc}]+/gu, ' ').trim() : ''))
    .find(Boolean);
  return { name: name?.slice(0, OPS_MAX_LENGTH.areaName) ?? null, polygon };
}
