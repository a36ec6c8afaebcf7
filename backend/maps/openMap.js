import path from 'node:path';
import { SetupError } from '../utils/setupError.js';
import { buildFiles, MAP_FORMAT, readJson, readManifest, sizesOf } from './mapFolder.js';
import { loadEngine } from './routing/engine.js';
import { frontageFinder } from './routing/frontage.js';
import { createRouteEngine } from './routing/routeEngine.js';
import { createGeocoder } from './search/geocoder.js';
import { openTileArchive } from './tiles/tileArchive.js';

const HOW_TO_FIX = 'Build it with `npm run map:import -- FILE_OR_URL` (see docs/map.md).';

/** The manifest and the files of the map in a folder, after checking that they are complete. */
export async function locateMap(dir) {
  const manifest = await readManifest(dir);
  if (!manifest) throw new SetupError(`There is no map in ${dir}. ${HOW_TO_FIX}`);
  if (manifest.format !== MAP_FORMAT) {
    throw new SetupError(`The map in ${dir} was built by another version of Tyari. ${HOW_TO_FIX}`);
  }
  const files = buildFiles(path.resolve(dir, manifest.build));
  const sizes = sizesOf(files);
  const damaged = Object.keys(files).find((part) => sizes[part] !== manifest.sizes[part]);
  if (damaged)
    throw new SetupError(
      `The map is damaged: ${files[damaged]} is missing or cut off. ${HOW_TO_FIX}`,
    );
  return { manifest, files };
}

/**
 * Opens a built map as the three parts that the server is handed. `createRouteEngine` and
 * `createGeocoder` describe the first two.
 *
 * `baseMap` holds what clients draw:
 * - `tile(z, x, y)` returns a gzipped Mapbox vector tile as a Buffer, or null outside the data. It
 *   is synchronous, and expects an address that passes `isTileAddress`.
 * - `version` is a URL-safe string that changes whenever a tile does. Clients cache by it.
 * - `bounds` is `[west, south, east, north]`.
 * - `attribution` is the credit that every map must show, as HTML.
 */
export async function openMap(dir) {
  const { manifest, files } = await locateMap(dir);
  const { openGraph } = await loadEngine();
  const { bounds, attribution } = manifest;
  const [kerbs, gazetteer] = await Promise.all([files.kerbs, files.gazetteer].map(readJson));
  return {
    routeEngine: createRouteEngine(openGraph(files.graph), kerbs, frontageFinder(gazetteer)),
    geocoder: createGeocoder(gazetteer, kerbs),
    baseMap: { bounds, attribution, ...(await openTileArchive(files)) },
  };
}
