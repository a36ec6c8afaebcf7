import { CAR_STALE_AFTER_MS, FIX_EVERY_MS } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { TORARICA } from '../../support/places.js';
import { SMALL_PHONE } from '../rider/riderPhone.js';
import { expectText, test } from './desk.js';

test.use({ drawsStreets: true });

test("a shared trip is live, in the browser's language, with no phone number, until the ride ends", async ({
  world,
  openPage,
  rideIn,
}) => {
  const { rider, driver, ride } = await rideIn('en_route', {
    pickup: { ...TORARICA, detail: 'Rietbergplein' },
  });
  const { url } = await ok(rider.post(`/rides/${ride.id}/share`));
  const page = await openPage({ ...SMALL_PHONE, locale: 'en-GB' });
  await page.clock.install();
  const nextPoll = () => page.clock.fastForward(FIX_EVERY_MS.onRide);

  await page.goto(url);
  for (const text of [
    "Anjali's trip",
    'Driver on the way',
    'to pickup',
    'Rietbergplein',
    driver.fullName,
    driver.vehicle.plate,
  ]) {
    await expectText(page, text);
  }
  await expect(page.getByRole('region', { name: 'Map of the trip' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText('597');
  await expectAccessible(page);

  const dutch = await openPage({ ...SMALL_PHONE, locale: 'nl-SR' });
  await dutch.goto(url);
  await expectText(dutch, 'BYD Dolphin · Wit');

  await driver.driveTo('in_progress');
  world.clock.advance(CAR_STALE_AFTER_MS + 1);
  await nextPoll();
  await expectText(page, 'On the trip');
  await expectText(page, 'Updating…');

  await driver.driveTo('completed');
  await nextPoll();
  await expectText(page, 'This trip is no longer shared');
  await expect(page.getByText(driver.fullName)).toBeHidden();

  await dutch.reload();
  await expectText(dutch, 'Deze rit wordt niet meer gedeeld');
});
