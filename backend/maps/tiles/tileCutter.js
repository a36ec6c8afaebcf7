import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { tileToBBOX } from '@mapbox/tilebelt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { bbox } from '@turf/bbox';
import Flatbush from 'flatbush';
import GeoJSONVT from 'geojson-vt';
import { groupBy } from '../../utils/groupBy.js';
import { DEEPEST_ZOOM } from './drawnFeatures.js';

// Twice the usual grid, so that streets stay smooth when a rider zooms in to place a pin.
const EXTENT = 8192;
/** How far a tile's shapes run on past its edge, on that grid. */
const BUFFER = 128;
/** A tile of this zoom, about 40 km wide, is a region. */
const REGION_ZOOM = 10;

/** Names a set of tiles by its content. It is part of their URLs, so phones can cache them forever. */
export const versionOf = (content) =>
  createHash('sha256').update(content).digest('hex').slice(0, 12);

const isBelow = (limit, value) => Number.isInteger(value) && value >= 0 && value < limit;

export const isTileAddress = (z, x, y) =>
  isBelow(DEEPEST_ZOOM + 1, z) && isBelow(2 ** z, x) && isBelow(2 ** z, y);

function withShownTags({ tags: { layer, fromZoom, ...tags }, ...feature }) {
  return {
    ...feature,
    tags: Object.fromEntries(Object.entries(tags).filter(([, value]) => value)),
  };
}

function encodeTile({ features }, zoom) {
  const shown = features.filter(({ tags }) => tags.fromZoom <= zoom);
  const layers = [...groupBy(shown, ({ tags }) => tags.layer)].map(([name, members]) => [
    name,
    { features: members.map(withShownTags) },
  ]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
}

const tileIndexOf = (features) =>
  new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: DEEPEST_ZOOM, extent: EXTENT, buffer: BUFFER, tolerance: 6 },
  );

/** Returns a function from a region's x and y to the features that may show in it, in drawing order. */
function featuresByRegion(features) {
  const boxes = new Flatbush(features.length);
  for (const feature of features) boxes.add(...bbox(feature));
  boxes.finish();

  return (x, y) => {
    const margin = BUFFER / EXTENT;
    const [west, , , north] = tileToBBOX([x - margin, y - margin, REGION_ZOOM]);
    const [, south, east] = tileToBBOX([x + margin, y + margin, REGION_ZOOM]);
    return boxes
      .search(west, south, east, north)
      .sort((a, b) => a - b)
      .map((at) => features[at]);
  };
}

/**
 * Returns `cutTile(z, x, y)`, which gives a gzipped vector tile, or null outside the data.
 *
 * A geojson-vt index keeps every tile that it has cut, which for a country is too much. So each
 * region gets an index of its own, and only the latest is kept. Cut region by region.
 */
export function createTileCutter(features) {
  const overview = tileIndexOf(features);
  const featuresIn = featuresByRegion(features);
  let region;

  function indexFor(z, tileX, tileY) {
    if (z <= REGION_ZOOM) return overview;
    const [x, y] = [tileX, tileY].map((number) => number >> (z - REGION_ZOOM));
    if (region?.x !== x || region.y !== y) region = { x, y, index: tileIndexOf(featuresIn(x, y)) };
    return region.index;
  }

  return function cutTile(z, x, y) {
    const tile = indexFor(z, x, y).getTile(z, x, y);
    return tile && encodeTile(tile, z);
  };
}
