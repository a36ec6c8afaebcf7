import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { groupBy } from '../groupBy.js';
import { DEEPEST_ZOOM } from './drawnFeatures.js';

// Twice the usual grid, so that streets stay smooth when a rider zooms in to place a pin.
const EXTENT = 8192;

/** Names a set of tiles by its content. It is part of their URLs, so phones may keep them for good. */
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

export function createTileCutter(features) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: DEEPEST_ZOOM, extent: EXTENT, buffer: 128, tolerance: 6 },
  );

  /** A gzipped vector tile, or null where no zoom has anything to show. */
  function cut(z, x, y) {
    const inTile = index.getTile(z, x, y)?.features;
    if (!inTile) return null;
    const shown = inTile.filter(({ tags }) => tags.fromZoom <= z);
    const layers = [...groupBy(shown, ({ tags }) => tags.layer)].map(([name, members]) => [
      name,
      { features: members.map(withShownTags) },
    ]);
    return gzipSync(
      vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }),
    );
  }

  /** Frees a tile that won't be needed again. Kept, a country's tiles take a gigabyte. */
  function forget(z, x, y) {
    for (const [id, tile] of Object.entries(index.tiles)) {
      if (tile.z === z && tile.x === x && tile.y === y) delete index.tiles[id];
    }
  }

  return { cut, forget };
}
