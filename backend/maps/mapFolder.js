import { randomBytes } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../utils/setupError.js';

// A map folder holds a manifest, and the build that it names in a folder of its own.

/** Raise this whenever the files of a build change shape. */
export const MAP_FORMAT = 1;
export const MANIFEST = 'tyari-map.json';

const BUILD_NAME = /^build-[0-9a-f]{12}$/;

export const buildFiles = (folder) => ({
  gazetteer: path.join(folder, 'gazetteer.json'),
  kerbs: path.join(folder, 'kerbs.json'),
  graph: path.join(folder, 'graph.tar'),
  tiles: path.join(folder, 'tiles.bin'),
  tileIndex: path.join(folder, 'tiles.json'),
});

export const sizesOf = (files) =>
  Object.fromEntries(
    Object.entries(files).map(([part, file]) => [
      part,
      statSync(file, { throwIfNoEntry: false })?.size,
    ]),
  );

export const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
export const writeJson = (file, value) => writeFile(file, JSON.stringify(value));

/** Null where the folder holds no readable map. */
export const readManifest = (dir) => readJson(path.join(dir, MANIFEST)).catch(() => null);

function refuseUnwritable(dir) {
  return (error) => {
    throw new SetupError(`The map can't be written to ${dir} (${error.code}). Check MAP_DIR.`, {
      cause: error,
    });
  };
}

export async function checkFolderIsOurs(dir) {
  const names = existsSync(dir) ? await readdir(dir).catch(refuseUnwritable(dir)) : [];
  const isForeign = (name) =>
    !BUILD_NAME.test(name) && !name.startsWith('.') && name !== 'lost+found';
  if (!names.includes(MANIFEST) && names.some(isForeign)) {
    throw new SetupError(
      `${dir} holds other files and is not a Tyari map. Set MAP_DIR to a new or empty folder.`,
    );
  }
}

async function switchTo(dir, workDir, manifest) {
  const folder = path.join(dir, manifest.build);
  await mkdir(folder, { recursive: true });
  try {
    for (const file of Object.values(buildFiles(workDir))) {
      await copyFile(file, path.join(folder, path.basename(file)));
    }
    await writeJson(path.join(folder, MANIFEST), manifest);
    await rename(path.join(folder, MANIFEST), path.join(dir, MANIFEST));
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}

/**
 * Makes a finished build the folder's map, by one rename. The build before it stays, because a
 * running server reads it until its restart. Only the one before that is removed.
 */
export async function publishBuild(dir, workDir, facts) {
  const old = await readManifest(dir);
  const build = `build-${randomBytes(6).toString('hex')}`;
  const sizes = sizesOf(buildFiles(workDir));
  const manifest = { format: MAP_FORMAT, build, previousBuild: old?.build, sizes, ...facts };
  await switchTo(dir, workDir, manifest).catch(refuseUnwritable(dir));
  if (BUILD_NAME.test(old?.previousBuild)) {
    await rm(path.join(dir, old.previousBuild), { recursive: true, force: true });
  }
}
