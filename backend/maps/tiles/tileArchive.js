import { readFile, writeFile } from 'node:fs/promises';
import { readJson, writeJson } from '../mapFolder.js';
import { DEEPEST_ZOOM } from './drawnFeatures.js';
import { versionOf } from './tileCutter.js';

// All tiles lie end to end in one file, and an index gives the bytes of each address.

/** Cuts and compresses every tile now, so that a server only has to send them. Returns their count. */
export async function writeTileArchive(files, cutTile) {
  const chunks = [];
  const rangeByAddress = {};
  const rangeByContent = new Map();
  let size = 0;

  function add(z, x, y) {
    const tile = cutTile(z, x, y);
    if (!tile) return;
    // Open sea and forest repeat thousands of times.
    const content = versionOf(tile);
    if (!rangeByContent.has(content)) {
      rangeByContent.set(content, [size, size + tile.length]);
      // A copy, since a small Buffer can be a view that keeps a much larger one alive.
      chunks.push(Buffer.from(tile));
      size += tile.length;
    }
    rangeByAddress[`${z}/${x}/${y}`] = rangeByContent.get(content);
    const quarters = z < DEEPEST_ZOOM ? [0, 1, 2, 3] : [];
    for (const quarter of quarters) add(z + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1));
  }

  add(0, 0, 0);
  const bytes = Buffer.concat(chunks);
  await writeFile(files.tiles, bytes);
  await writeJson(files.tileIndex, { version: versionOf(bytes), rangeByAddress });
  return Object.keys(rangeByAddress).length;
}

export async function openTileArchive(files) {
  const bytes = await readFile(files.tiles);
  const { version, rangeByAddress } = await readJson(files.tileIndex);
  return {
    version,
    tile(z, x, y) {
      const range = rangeByAddress[`${z}/${x}/${y}`];
      return range ? bytes.subarray(...range) : null;
    },
  };
}
