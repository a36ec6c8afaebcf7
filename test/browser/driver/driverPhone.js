import { test as base, expect } from '../../support/fixtures.js';
import { expectText, tap } from '../../support/phone.js';
import { TORARICA } from '../../support/places.js';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** In the dev app, "Navigate" moves the phone. Resolves once it has reported from there. */
export async function driveToNextStop(page) {
  await tap(page, 'Navigate');
  const { lat } = await page.evaluate(() => globalThis.tyariDev.position);
  await page.waitForRequest((request) => request.postDataJSON()?.lat === lat);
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
      // Until its first fix, the phone cannot tell how far it is from a stop.
      await expect.poll(() => phone.network.requests).toContain('POST /driver/location');
      return { ...phone, driver, rider, ride };
    });
  },
});
