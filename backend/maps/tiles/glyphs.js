import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

export const FONT = 'Noto Sans Regular';

const fontPackage = createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json');
const FONT_DIR = path.join(path.dirname(fontPackage), 'fonts', FONT);

const gzippedByFile = new Map(readdirSync(FONT_DIR).map((file) => [file, null]));

/** The gzipped glyphs of a range of characters such as `0-255`, or null for no such range. */
export function glyphsOf(range) {
  const file = `${range}.pbf`;
  if (gzippedByFile.get(file) === null) {
    gzippedByFile.set(file, gzipSync(readFileSync(path.join(FONT_DIR, file))));
  }
  return gzippedByFile.get(file) ?? null;
}
