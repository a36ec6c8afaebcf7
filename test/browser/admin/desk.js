import { test as base, expect } from '../../support/fixtures.js';

export { button, expectText, tap } from '../../support/phone.js';

export const NARROW_DESK = { viewport: { width: 768, height: 900 } };

export const modal = (page) => page.getByRole('dialog');
export const tableRow = (page, text) => page.getByRole('row').filter({ hasText: text });
export const openPageNamed = (page, name) =>
  page.getByRole('navigation', { name: 'Pages', exact: true }).getByRole('link', { name }).click();

export const sidewaysScrollers = (page) =>
  page
    .locator('main, main div')
    .evaluateAll((boxes) =>
      boxes
        .filter(
          (box) => box.scrollWidth > box.clientWidth && getComputedStyle(box).overflowX === 'auto',
        )
        .map((box) => box.className),
    );

export async function chooseAction(page, rowName, action) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

/** Fills the modal's fields by their labels, and presses one of its buttons. */
export async function submit(page, name, values = {}) {
  for (const [label, value] of Object.entries(values)) {
    await modal(page).getByLabel(label, { exact: true }).fill(value);
  }
  await modal(page).getByRole('button', { name, exact: true }).click();
}

export async function submitAndClose(page, name, values) {
  await submit(page, name, values);
  await expect(modal(page)).toBeHidden();
}

export const test = base.extend({
  // Noon in Paramaribo, so that no test straddles midnight.
  worldOptions: { now: '2027-03-10T15:00:00Z' },

  ops: async ({ world }, provide) => provide(await world.addOps()),

  /** The admin at a path, signed in. Anything that the content security policy blocks fails the test. */
  async desk({ openAdmin, ops }, provide) {
    const blocked = [];
    await provide(async (path, options) => {
      const { page } = await openAdmin({ as: ops, path, reducedMotion: 'reduce', ...options });
      return page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) blocked.push(message.text());
      });
    });
    expect(blocked).toEqual([]);
  },

  async rideIn({ world }, provide) {
    await provide(async (status, trip) => {
      const [driver, rider] = await Promise.all([world.addDriver(), world.addRider()]);
      await rider.book(trip);
      return { driver, rider, ride: await driver.driveTo(status) };
    });
  },
});
