import { kinks } from '@turf/kinks';
import { CITY_CENTRE } from '@tyari/common/city.js';
import { fromLngLat, isInsideAreas, metresBetween } from '@tyari/common/geo.js';
import { MOST_AREA_CORNERS, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { Refusal } from '../../utils/refusal.js';

const WGS_84 = /CRS:?84|\b(4326|4979)\b/;
const AROUND_THE_CITY_METRES = 1_000_000;
// Six decimals of a degree are about 10 cm, and this is about a square metre.
const DECIMALS = 6;
const LEAST_SQUARE_DEGREES = 1e-10;

const rounded = (degrees) => Number(degrees.toFixed(DECIMALS));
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
  const [lat, lng] = positions[0];
  if (metresBetween({ lat, lng }, CITY_CENTRE) < AROUND_THE_CITY_METRES) {
    throw new Refusal('outline_swapped');
  }
}

/** Closed, without altitudes, and without the repeated corner that a double click leaves. */
function tidyRing(ring) {
  const corners = ring
    .map(([lng, lat]) => [rounded(lng), rounded(lat)])
    .filter((corner, index, all) => String(corner) !== String(all[(index + 1) % all.length]));
  if (corners.length < 3) throw new Refusal('outline_flat');
  return [...corners, corners[0]];
}

const squareDegreesOf = (ring) =>
  Math.abs(
    ring
      .slice(1)
      .reduce((sum, [x, y], index) => sum + (x - ring[index][0]) * (y + ring[index][1]), 0),
  ) / 2;

function tidyPolygon(rings) {
  const [shell, ...holes] = rings.map(tidyRing);
  const [crossing] = kinks({ type: 'Polygon', coordinates: [shell, ...holes] }).features;
  if (crossing) {
    throw new Refusal(
      'outline_crosses_itself',
      fromLngLat(crossing.geometry.coordinates.map(rounded)),
    );
  }
  if (squareDegreesOf(shell) < LEAST_SQUARE_DEGREES) throw new Refusal('outline_flat');

  // A hole that reshaping has left outside would count as an area of its own.
  const around = [{ polygon: { type: 'Polygon', coordinates: [shell] } }];
  return [shell, ...holes.filter(([corner]) => isInsideAreas(fromLngLat(corner), around))];
}

/** Every polygon in any GeoJSON, as one Polygon or MultiPolygon that is fit to be a service area. */
export function outlineOf(geoJson) {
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

  const polygons = found.map(tidyPolygon);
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
export function readOutlineFile(file) {
  const geoJson = parseJson(file);
  const polygon = outlineOf(geoJson);
  const features = featuresOf(geoJson);
  const name = [features.length === 1 && features[0].properties?.name, geoJson.name].find(
    (given) => typeof given === 'string' && given.trim(),
  );
  return { name: name?.trim().slice(0, OPS_MAX_LENGTH.areaName) ?? null, polygon };
}
