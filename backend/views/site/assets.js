import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PALETTE } from '@tyari/common/palette.js';

const read = (file) => readFileSync(createRequire(import.meta.url).resolve(file));

const colours = (scheme) =>
  `:root { ${Object.entries(PALETTE[scheme])
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ')} }`;

const stylesheet = `${colours('light')}
@media (prefers-color-scheme: dark) { ${colours('dark')} }
${read('./site.css')}`;

export const SITE_ASSETS = new Map([
  ['site.css', stylesheet],
  ['inter.woff2', read('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2')],
  ['logo.svg', read('../../../mobile/assets/logo.svg')],
  ['street.svg', read('../../../mobile/assets/street.svg')],
]);
