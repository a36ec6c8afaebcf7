import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import express from 'express';
import { APP_BUILD } from './builds.js';
import { openNetwork } from './network.js';
import { createSparePools } from './sparePools.js';
import { BASE_MAP_WITHOUT_STREETS, startWorld } from './world.js';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const DESK = { viewport: { width: 1440, height: 900 }, locale: 'en-GB' };
const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

// A map sizes its canvas by this, and a quarter of the pixels is a quarter of the drawing.
const drawMapsCoarsely = () => Object.assign(globalThis, { devicePixelRatio: 0.5 });

export { expect };

export const test = base.extend({
  worldOptions: [{}, { option: true }],

  // Streets and their names are slow to draw in software, so only tests of a map ask for them.
  // Every map still draws its routes, areas and cars.
  drawsStreets: [false, { option: true }],

  sparePools: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const pools = createSparePools();
      await provide(pools.parts);
      await pools.close();
    },
    { scope: 'worker' },
  ],

  async world({ worldOptions, drawsStreets, sparePools }, provide) {
    const map = drawsStreets ? {} : { baseMap: BASE_MAP_WITHOUT_STREETS };
    const world = await startWorld({ ...sparePools, ...map, ...worldOptions });
    await provide(world);
    await world.stop();
  },

  // Served apart from the backend, as an installed app is, so that it also opens offline.
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = express().use(express.static(APP_BUILD)).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** A page in a browser profile of its own. An uncaught error on it fails the test. */
  async openPage({ browser, world: _stopsAfterThePages }, provide) {
    const contexts = [];
    const uncaught = [];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      const page = await contexts.at(-1).newPage();
      await page.addInitScript(drawMapsCoarsely);
      return page.on('pageerror', (error) => uncaught.push(error.stack));
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught).toEqual([]);
  },

  /** The app, signed in `as` someone or signed out. Other options go to the browser profile. */
  async openPhone({ openPage, world, appUrl }, provide) {
    const networks = [];
    await provide(async (options = {}) => {
      const { as, position, locationPermission, notificationPermission, prepare, ...profile } =
        options;
      const network = await openNetwork(world.url);
      networks.push(network);
      const page = await openPage({ ...PHONE, ...profile });
      await page.addInitScript((tyariDev) => Object.assign(globalThis, { tyariDev }), {
        serverUrl: network.url,
        token: as?.token,
        position,
        locationPermission,
        notificationPermission,
      });
      await prepare?.({ page, network });
      await page.goto(appUrl);
      return { page, network };
    });
    for (const network of networks) network.close();
  },

  /** The admin, signed in `as` someone or signed out. */
  async openAdmin({ openPage, world }, provide) {
    await provide(async ({ as, path = '', ...profile } = {}) => {
      const page = await openPage({ ...DESK, ...profile });
      if (as)
        await page.context().addCookies([{ name: 'tyari_ops', value: as.token, url: world.url }]);
      await page.goto(`${world.url}/admin/${path}`);
      return { page };
    });
  },
});

export async function expectAccessible(page) {
  // A control that is still fading in would fail on contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (each) => each.playState !== 'running' || each.effect.getTiming().iterations === Infinity,
      ),
  );
  // Loading axe takes longer than a check, so a page gets it once.
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
