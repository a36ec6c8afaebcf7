import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { osmPbf } from '../../../test/town/osmPbf.js';
import { testTown } from '../../../test/town/testTown.js';
import { importMap } from '../../maps/import/importMap.js';
import { openMap } from '../../maps/openMap.js';
import { loadEngine } from '../../maps/routing/engine.js';

/** `describe`, for tests that need the route engine's native code. CI may never go without. */
export const describeWithEngine = await loadEngine().then(
  () => describe,
  (error) => {
    if (process.env.CI) throw error;
    process.stderr.write(`\nSKIPPING the tests that need the route engine. ${error.message}\n\n`);
    return describe.skip;
  },
);

/** Returns a function for paths in a folder that lasts as long as the surrounding tests. */
export function scratchPaths() {
  let folder;
  beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'tyari-test-'));
  });
  afterAll(() => rm(folder, { recursive: true, force: true }));
  return (...names) => path.join(folder, ...names);
}

/** Imports a town into `dir`, by way of a file beside it. */
export async function importTown(dir, elements = testTown()) {
  const source = `${dir}.osm.pbf`;
  await writeFile(source, osmPbf(elements));
  return importMap({ source, dir });
}

/** The test town's `{ dir, routeEngine, geocoder, baseMap }`, filled in before the tests run. */
export function townMap() {
  const pathOf = scratchPaths();
  const map = {};
  beforeAll(async () => {
    map.dir = pathOf('town');
    await importTown(map.dir);
    Object.assign(map, await openMap(map.dir));
  });
  return map;
}
