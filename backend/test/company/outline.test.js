import { MOST_AREA_CORNERS } from '@tyari/common/limits.js';
import fc from 'fast-check';
import { FIRST_SERVICE_AREA } from '../../migrations/006-first-service-area.js';
import { outlineOf as outlineOnMap } from '../../services/company/outline.js';
import { Refusal } from '../../utils/refusal.js';

const MAP_BOUNDS = [-55.4, 5.7, -55, 6];
const outlineOf = (geoJson) => outlineOnMap(geoJson, MAP_BOUNDS);

const [NW, NE, SE, SW] = [
  [-55.2, 5.9],
  [-55.1, 5.9],
  [-55.1, 5.8],
  [-55.2, 5.8],
];
const SQUARE = [NW, NE, SE, SW, NW];

const triangleAt = (lng) => [
  [lng, 5.85],
  [lng, 5.86],
  [-55.15, 5.85],
  [lng, 5.85],
];
const FAR_SQUARE = SQUARE.map(([lng, lat]) => [lng + 1, lat]);
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const feature = (geometry) => ({ type: 'Feature', properties: {}, geometry });
const collection = (...geometries) => ({
  type: 'FeatureCollection',
  features: geometries.map(feature),
});
const inCrs = (name) => ({
  ...collection(polygon(SQUARE)),
  crs: { type: 'name', properties: { name } },
});

const circle = (corners) =>
  Array.from({ length: corners + 1 }, (_, index) => (2 * Math.PI * index) / corners).map(
    (angle) => [-55.16 + Math.cos(angle) / 10, 5.83 + Math.sin(angle) / 10],
  );

test.each(
  Object.entries({
    'a bare Polygon': polygon(SQUARE),
    'a Feature': feature(polygon(SQUARE)),
    'a FeatureCollection with a marker and an empty feature': collection(
      { type: 'Point', coordinates: NW },
      null,
      polygon(),
      polygon(SQUARE),
    ),
    'a GeometryCollection': { type: 'GeometryCollection', geometries: [polygon(SQUARE)] },
    'a MultiPolygon of one': { type: 'MultiPolygon', coordinates: [[SQUARE]] },
    "QGIS's crs member": inCrs('urn:ogc:def:crs:OGC:1.3:CRS84'),
    'a crs of EPSG:4326': inCrs('urn:ogc:def:crs:EPSG::4326'),
    altitudes: polygon(SQUARE.map((corner) => [...corner, 2.5])),
    'fourteen decimals': polygon(SQUARE.map(([lng, lat]) => [lng + 1e-14, lat - 1e-9])),
    'a ring left open': polygon([NW, NE, SE, SW]),
    'a corner clicked twice': polygon([NW, NE, NE, SE, SW, NW, NW]),
  }),
)('%s gives the same outline', (_, geoJson) => {
  expect(outlineOf(geoJson)).toEqual(polygon(SQUARE));
});

test('several polygons become one MultiPolygon, and a hole is kept only inside its shell', () => {
  const hole = triangleAt(-55.16);

  expect(outlineOf(collection(polygon(SQUARE, hole), polygon(FAR_SQUARE, hole)))).toEqual({
    type: 'MultiPolygon',
    coordinates: [[SQUARE, hole], [FAR_SQUARE]],
  });
});

test('slivers are dropped, as parts and as holes, and the rest is kept', () => {
  const sliverAt = (lng, size) => [
    [lng, 5.89],
    [lng + size, 5.89],
    [lng, 5.89 + size],
    [lng, 5.89],
  ];
  const coordinates = [
    [sliverAt(-55.09, 5e-6)],
    [SQUARE, sliverAt(-55.15, 5e-6), sliverAt(-55.16, 1e-8)],
    [sliverAt(-55.08, 1e-8)],
  ];

  expect(outlineOf({ type: 'MultiPolygon', coordinates })).toEqual(polygon(SQUARE));
});

const loopFrom = (corner) => [corner, [-55.17, 5.85], [-55.15, 5.87], corner];

test.each([
  ['a hole that touches a corner', polygon(SQUARE, loopFrom(NW))],
  ['a hole that touches an edge', polygon(SQUARE, loopFrom([-55.18, 5.9]))],
  ['a hole drawn as a loop of the outline', polygon([NW, NE, SE, SW, ...loopFrom(NW)])],
  ['a district that reaches far beyond the map', polygon([NW, NE, [-56, 2], NW])],
])('%s passes unchanged', (_, geoJson) => {
  expect(outlineOf(geoJson)).toEqual(geoJson);
});

test('the first service area passes unchanged, and so does the most detailed one allowed', () => {
  expect(outlineOf(FIRST_SERVICE_AREA)).toEqual(FIRST_SERVICE_AREA);
  expect(outlineOf(polygon(circle(MOST_AREA_CORNERS))).coordinates[0]).toHaveLength(
    MOST_AREA_CORNERS + 1,
  );
});

test.each([
  ['a bow tie', polygon([NW, SE, NE, SW, NW]), 'outline_crosses_itself'],
  ['a hole across the edge', polygon(SQUARE, triangleAt(-55.3)), 'outline_crosses_itself'],
  [
    'a bow tie through a corner',
    polygon([NW, [-55.15, 5.85], SE, NE, [-55.15, 5.85], SW, NW]),
    'outline_crosses_itself',
  ],
  ['no minus signs', polygon(SQUARE.map(([lng, lat]) => [-lng, lat])), 'outline_off_map'],
  ['one missing minus sign', polygon([NW, [55.1, 5.9], SE, SW, NW]), 'outline_off_map'],
  ['a minus sign too many', polygon(SQUARE.map(([lng, lat]) => [lng, -lat])), 'outline_off_map'],
  [
    'a part in Georgetown',
    collection(polygon(SQUARE), polygon(SQUARE.map(([lng, lat]) => [lng - 3, lat + 1]))),
    'outline_off_map',
  ],
  ['latitude first', polygon(SQUARE.map(([lng, lat]) => [lat, lng])), 'outline_swapped'],
  [
    'metres',
    polygon(SQUARE.map(([lng, lat]) => [lng * 111_319, lat * 111_319])),
    'outline_not_in_degrees',
  ],
  ['degrees on the Zanderij datum', inCrs('urn:ogc:def:crs:EPSG::4311'), 'outline_not_in_degrees'],
  ['only a line', collection({ type: 'LineString', coordinates: SQUARE }), 'outline_missing'],
  ['two corners', polygon([NW, NE, NW]), 'outline_flat'],
  ['three corners on a line', polygon([NW, [-55.15, 5.9], NE, NW]), 'outline_flat'],
  ['a corner with no latitude', polygon([NW, NE, [-55.1, null], NW]), 'outline_bad_corner'],
  ['one corner too many', polygon(circle(MOST_AREA_CORNERS + 1)), 'outline_too_detailed'],
  ['TopoJSON', { type: 'Topology', arcs: [] }, 'not_geojson'],
])('%s is refused with the cause', (_, geoJson, code) => {
  expect(() => outlineOf(geoJson)).toThrow(code);
});

test('any tangle of corners is kept or refused, and never crashes the reader', () => {
  const step = fc.integer({ min: 0, max: 6 }).map((steps) => steps / 70);
  const corner = fc.tuple(step, step).map(([east, north]) => [-55.2 + east, 5.8 + north]);
  const rings = fc.array(fc.array(corner, { minLength: 1 }), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(rings, (coordinates) => {
      try {
        return outlineOf(polygon(...coordinates)).type === 'Polygon';
      } catch (error) {
        return error instanceof Refusal;
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('any other JSON is refused, and never crashes the reader', () => {
  const junk = fc.jsonValue();
  const geometry = fc.record({
    type: fc.constantFrom('Polygon', 'MultiPolygon'),
    coordinates: junk,
  });
  const wrapped = fc.record({ type: fc.constant('FeatureCollection'), features: fc.array(junk) });

  fc.assert(
    fc.property(fc.oneof(junk, geometry, wrapped), (json) => {
      expect(() => outlineOf(json)).toThrow(Refusal);
    }),
    { seed: 5, numRuns: 500 },
  );
});
