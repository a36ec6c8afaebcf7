import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readMapSettings } from '../../backend/config/config.js';
import { importMap } from '../../backend/maps/import/importMap.js';
import { locateMap, openMap } from '../../backend/maps/openMap.js';
import { SetupError } from '../../backend/utils/setupError.js';
import { standInMap } from '../maps/standInMap.js';

const TEAM_EXTRACT = path.join(PROJECT_ROOT, '../shared/maps/paramaribo.osm.pbf');
const SURINAME_EXTRACT = 'https://download.geofabrik.de/south-america/suriname-latest.osm.pbf';

/** Builds the real map if it is not there yet, and gives its folder. */
export async function ensureMap() {
  const { dir, source = existsSync(TEAM_EXTRACT) && TEAM_EXTRACT } = readMapSettings();
  const isBuilt = await locateMap(dir).catch(() => false);
  if (isBuilt) return dir;
  if (!source) {
    throw new SetupError(
      `There is no street map yet. This brings the real streets:\n  npm run map:import -- ${SURINAME_EXTRACT}`,
    );
  }
  await importMap({ source, dir, report: console.log });
  return dir;
}

export async function openRealMapOrStandIn() {
  try {
    return await openMap(await ensureMap());
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.log(`${error.message}\nUntil then the map is a sketch, and routes are straight lines.`);
    return standInMap();
  }
}
