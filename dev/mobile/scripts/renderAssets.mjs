// Remakes the app's pictures from the SVG files beside them. Run it after changing one.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTE } from '@tyari/common/palette.js';
import { chromiumOptions } from '../../../test/support/chromium.js';

const ASSETS = path.join(import.meta.dirname, '../../../mobile/assets');
const NO_GROUND = '#ground { display: none }';
const ALL_WHITE = `${NO_GROUND} #rider { fill: #fff }`;
// Android may crop an adaptive icon to the middle 66 of its 108 units.
const SAFE_ZONE = 'svg { scale: 0.68 }';

const PICTURES = [
  { name: 'logo', size: 384 },
  { name: 'splash', size: 768 },
  { name: 'icon', size: 1024, css: `body { background: ${PALETTE.light.primary} }` },
  { name: 'adaptive-icon', size: 1024, css: NO_GROUND + SAFE_ZONE },
  { name: 'notification-icon', size: 96, css: `${ALL_WHITE} svg { scale: 1.35 }` },
  { name: 'car', size: 144, source: 'car.svg' },
  { name: 'street', size: 1080, height: 336, source: 'street.svg' },
];

const browser = await chromium.launch(chromiumOptions());

for (const { name, size, height = size, css = '', source = 'logo.svg' } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height } });
  const svg = await readFile(path.join(ASSETS, source), 'utf8');
  await page.setContent(`<style>body { margin: 0; overflow: hidden } ${css}</style>${svg}`);
  await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
