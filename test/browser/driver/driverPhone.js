import { test as base, expect } from '../../support/fixtures.js';
import { TORARICA } from '../../support/places.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tap = (page, name) => button(page, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function loseSignal({ page, network }) {
  network.cut();
  await expectText(page, 'You are offline');
}

/** Also brings the app to the front, which spares the test the wait before the next retry. */
export async function regainSignal({ page, network }) {
  network.restore();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export const test = base.extend({
  /** A driver's phone at the pickup, showing a ride that has reached `status`. */
  async phoneOnRide({ world, openPhone }, provide) {
    await provide(async (status, options) => {
      const driver = await world.addDriver();
      const rider = await world.addRider();
      await rider.book();
      const ride = await driver.driveTo(status);
      const phone = await openPhone({ as: driver, position: TORARICA, ...options });
      await expectText(phone.page, `$${ride.fare}`);
      return { ...phone, driver, rider, ride };
    });
  },
});
