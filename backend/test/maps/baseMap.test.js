import { gunzipSync } from 'node:zlib';
import { pointToTile } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { toLngLat } from '@tyari/common/geo.js';
import express from 'express';
import { PbfReader } from 'pbf';
import request from 'supertest';
import { at } from '../../../test/town/townPlan.js';
import { createMapController } from '../../controllers/map.controller.js';
import { featureOf } from '../../maps/shapes.js';
import { createTileCutter } from '../../maps/tiles/tileCutter.js';
import { addMapRoutes } from '../../routes/map.routes.js';
import { describeWithEngine, townMap } from './townMap.js';

function tileAddressOf({ lat, lng }, z) {
  const [x, y] = pointToTile(lng, lat, z);
  return { z, x, y };
}

const layersOf = (bytes) => new VectorTile(new PbfReader(bytes)).layers;

test('a label where four regions meet is in the tiles of all four', () => {
  const label = featureOf('Point', [0.0001, 0.0001], { layer: 'town', fromZoom: 0, name: 'Null' });
  const cutTile = createTileCutter([label]);
  const labelsIn = (x, y) => layersOf(gunzipSync(cutTile(14, x, y))).town.length;
  expect([8191, 8192].flatMap((x) => [labelsIn(x, 8191), labelsIn(x, 8192)])).toEqual([1, 1, 1, 1]);
});

describeWithEngine("the test town's base map", () => {
  const town = townMap();

  function get(path) {
    const app = express();
    addMapRoutes(app, { anyone: [] }, createMapController({ baseMap: town.baseMap }));
    app.use((error, _req, res, _next) => res.status(404).json(error.code));
    return request(app).get(`/map${path}`);
  }

  const getTile = ({ z, x, y }, version = town.baseMap.version) =>
    get(`/tiles/${version}/${z}/${x}/${y}.pbf`).responseType('blob');

  async function featuresAt(point, layerName, zoom = 14) {
    const { z, x, y } = tileAddressOf(point, zoom);
    const layer = layersOf((await getTile({ z, x, y })).body)[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, z),
    );
  }

  async function isCovered(point, layerName) {
    const areas = (await featuresAt(point, layerName)).filter((area) =>
      booleanPointInPolygon(toLngLat(point), area),
    );
    return areas.length > 0 && areas.every(({ properties }) => properties.class !== 'island');
  }

  test('both styles are valid, differ, point at this server and give credit', async () => {
    const styleOf = async (scheme) =>
      (await get(`/style.json?scheme=${scheme}`).set('Host', 'tyari.test:81')).body;
    const [light, dark] = [await styleOf('light'), await styleOf('dark')];
    expect([...validateStyleMin(light), ...validateStyleMin(dark)]).toEqual([]);
    expect(dark.layers[0]).not.toEqual(light.layers[0]);
    expect(light.glyphs).toBe('http://tyari.test:81/map/glyphs/{fontstack}/{range}.pbf');
    expect(light.sources.base).toMatchObject({
      tiles: [`http://tyari.test:81/map/tiles/${town.baseMap.version}/{z}/{x}/{y}.pbf`],
      attribution: expect.stringMatching(/^<a [^>]+>© OpenStreetMap contributors<\/a>$/),
    });
  });

  test('roads carry their class and name, and only main roads show from afar', async () => {
    const roadsAt = async (zoom) =>
      (await featuresAt(at(0, 0), 'road', zoom)).map(({ properties }) => properties);
    expect(await roadsAt(14)).toContainEqual({ class: 'street', name: 'Keizerstraat' });
    expect((await roadsAt(9)).map(({ name }) => name).sort()).toEqual(['Hoge Brug', 'Ringweg']);
  });

  test.each([
    ['the sea', at(0, 3500), true],
    ['the sea beyond the extract', at(9000, 9000), true],
    ['the shore', at(0, 2950), false],
    ['the river, whose banks are two ways', at(1540, 0), true],
    ['the island in the river', at(1540, 1600), false],
    ['the town', at(600, 600), false],
  ])('%s at %j is water: %s', async (_name, point, isWater) => {
    expect((await isCovered(point, 'sea')) || (await isCovered(point, 'water'))).toBe(isWater);
  });

  test('the park is drawn', async () => {
    expect(await isCovered(at(600, 600), 'land')).toBe(true);
  });

  test("a tile may be cached forever, unless it was asked for by another map's URL", async () => {
    const address = tileAddressOf(at(0, 0), 14);
    const [current, stale] = [await getTile(address), await getTile(address, 'older')];
    expect(current.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(stale.headers['cache-control']).toBe('no-cache');

    const plain = await getTile(address).set('Accept-Encoding', 'identity');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(plain.body).toEqual(current.body);
  });

  test('glyphs are served for any font stack', async () => {
    const reply = await get('/glyphs/Open%20Sans%20Regular/0-255.pbf').responseType('blob');
    expect(reply.body.includes('Noto Sans Regular')).toBe(true);
  });

  test('an empty tile is no error', () => getTile({ z: 14, x: 0, y: 0 }).expect(204));

  test.each([
    '/tiles/v/15/0/0.pbf',
    '/tiles/v/2/4/0.pbf',
    '/tiles/v/a/b/c.pbf',
    '/glyphs/a/1-2.pbf',
    '/glyphs/a/..%2F0-255.pbf',
  ])('%s is not found', (path) => get(path).expect(404, '"not_found"'));
});
