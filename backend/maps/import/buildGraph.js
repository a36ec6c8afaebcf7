import { execFile } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { create as createTar } from 'tar';
import { TOWN_SPEEDS } from '../../data/townSpeeds.js';
import { SetupError } from '../../utils/setupError.js';
import { readJson, writeJson } from '../mapFolder.js';

/** Runs the package's `valhalla` command, which is on the PATH only inside an npm script. */
async function runValhalla(args, cwd) {
  const home = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const { bin } = await readJson(path.join(home, 'package.json'));
  try {
    await promisify(execFile)(process.execPath, [path.join(home, bin.valhalla), ...args], { cwd });
  } catch (error) {
    throw new SetupError(
      `The route engine could not build its graph: ${error.stderr || error.message}`,
    );
  }
}

/** Turns lines of OpenStreetMap XML into Valhalla's graph, as one tar file that its threads share. */
export async function buildGraph(xmlLines, workDir, graphFile) {
  const inWorkDir = (name) => path.join(workDir, name);
  await pipeline(xmlLines, createWriteStream(inWorkDir('roads.osm')));
  await writeJson(inWorkDir('speeds.json'), TOWN_SPEEDS);
  await writeJson(inWorkDir('valhalla.json'), {
    logging: { type: '' },
    mjolnir: {
      tile_dir: inWorkDir('graph'),
      default_speeds_config: inWorkDir('speeds.json'),
      // With a hierarchy the search soon stops looking at side streets, and misses short routes.
      hierarchy: false,
      shortcuts: false,
      // Told to use a database of countries and given none, Valhalla drives on the left.
      data_processing: { use_admin_db: true },
    },
  });
  await runValhalla(['build_tiles', '-c', 'valhalla.json', 'roads.osm'], workDir);

  const built = await readdir(inWorkDir('graph'), { recursive: true });
  const tiles = built.filter((name) => name.endsWith('.gph'));
  // The command reports success even when it is killed, but only a finished run clears up.
  if (tiles.length === 0 || built.some((name) => name.endsWith('.bin'))) {
    throw new SetupError(
      'The route engine stopped before its graph was built. Is memory or disk full?',
    );
  }
  await createTar({ file: graphFile, cwd: inWorkDir('graph'), portable: true }, tiles);
}
