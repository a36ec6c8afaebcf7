import path from 'node:path';
import { loadEnvFile, readMapSettings } from '../config/config.js';
import { importMap } from '../maps/import/importMap.js';
import { isUrl } from '../maps/import/loadExtract.js';
import { runCommand, SetupError } from '../utils/setupError.js';

// npm runs scripts from the project's root, but a typed path starts from where it was typed.
const asTyped = (source) =>
  isUrl(source) ? source : path.resolve(process.env.INIT_CWD ?? '', source);

await runCommand(async () => {
  loadEnvFile();
  const settings = readMapSettings();
  const given = process.argv[2]?.trim();
  const source = given ? asTyped(given) : settings.source;
  if (!source) {
    throw new SetupError(
      'Name an OpenStreetMap extract, or set MAP_SOURCE. For all of Suriname:\n' +
        '  npm run map:import -- https://download.geofabrik.de/south-america/suriname-latest.osm.pbf',
    );
  }
  await importMap({ source, dir: settings.dir, credit: settings.credit, report: console.log });
  console.log('A running server shows the new map after a restart.');
});
