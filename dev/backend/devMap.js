import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readMapSettings } from '../../backend/config/config.js';
import { importMap } from '../../backend/maps/import/importMap.js';
import { isUrl } from '../../backend/maps/import/loadExtract.js';
import { locateMap, openMap } from '../../backend/maps/openMap.js';
import { SetupError } from '../../backend/utils/setupError.js';
import { standInMap } from '../maps/standInMap.js';

const TEAM_EXTRACT = {
  source: path.join(PROJECT_ROOT, '../shared/maps/paramaribo.osm.pbf'),
  credit: '© OpenMapTiles',
};
const SURINAME_EXTRACT = 'https://download.geofabrik.de/south-america/suriname-latest.osm.pbf';

/** Builds the real map if it is not there yet, and gives its folder. */
export async function ensureMap(env = process.env) {
  const { dir, ...asked } = readMapSettings(env);
  if (asked.source && !isUrl(asked.source) && !existsSync(asked.source)) {
    throw new SetupError(`MAP_SOURCE is ${asked.source}, but there is no such file.`);
  }
  const isBuilt = await locateMap(dir).catch(() => false);
  if (isBuilt) return dir;
  if (!asked.source && !existsSync(TEAM_EXTRACT.source)) {
    throw new SetupError(
      `There is no street map yet. This brings the real streets:\n  npm run map:import -- ${SURINAME_EXTRACT}`,
    );
  }
  await importMap({ ...(asked.source ? asked : TEAM_EXTRACT), dir, report: console.log });
  return dir;
}

/** Whoever sets MAP_SOURCE gets a real map or an error, never the sketch. */
export async function openRealMapOrSketch(env) {
  try {
    return await openMap(await ensureMap(env));
  } catch (error) {
    if (!(error instanceof SetupError) || readMapSettings(env).source) throw error;
    console.log(`${error.message}\nUntil then the map is a sketch, and routes are straight lines.`);
    return standInMap();
  }
}
