import { test as base, expect } from '../../support/fixtures.js';
import { TORARICA } from '../../support/places.js';

// The tightest layout, and the quickest for a browser that draws the map in software.
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };

export const row = (page, name) => page.getByRole('button', { name }).first();

export const expectScreen = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export const expectFareLine = (page, label, amount) =>
  expect(page.getByText(label, { exact: true }).filter({ visible: true }).locator('..')).toHaveText(
    label + amount,
  );

export async function searchFor(page, place) {
  await page.getByRole('textbox').fill(place);
  await row(page, place).click();
}

export async function askFareToMall(page) {
  await row(page, 'Where to?').click();
  await searchFor(page, 'Hermitage Mall');
}

export async function signIn(page, world, phone) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await row(page, 'Send code').click();
  await expectScreen(page, 'Enter your code');
  await page.getByRole('textbox').fill(world.sms.lastText(phone));
}

export function routesMeasure(world, metres) {
  world.routeEngine.route = async (from, to) => ({ metres, seconds: 600, points: [from, to] });
}

export const test = base.extend({
  rider: async ({ world }, provide) => provide(await world.addRider()),
  driver: async ({ world }, provide) => provide(await world.addDriver()),

  /** The rider's phone at Torarica, once it shows the given heading. By default that is Home. */
  async riderPhone({ rider, openPhone }, provide) {
    await provide(async ({ showing, ...options } = {}) => {
      const phone = await openPhone({
        ...SMALL_PHONE,
        as: rider,
        position: { lat: TORARICA.lat, lng: TORARICA.lng },
        ...options,
      });
      if (showing) await expectScreen(phone.page, showing);
      else await expect(row(phone.page, /^Pickup.*Torarica/)).toBeVisible();
      return phone;
    });
  },
});
