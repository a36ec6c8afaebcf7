import { DRIVER_ANSWER_MS, SECOND } from '@tyari/common/limits.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import {
  button,
  doubleTap,
  expectText,
  loseSignal,
  regainSignal,
  tap,
} from '../../support/phone.js';
import { HERMITAGE_MALL, TORARICA } from '../../support/places.js';
import { driveToNextStop, openTab, test } from './driverPhone.js';

test('a shift, from the toggle through a ride and a charge to its summary', async ({
  world,
  openPhone,
}) => {
  const hours = { start: '07:00', end: '15:00', days: [1, 2, 3] };
  const driver = await world.addDriver({ onShift: false, hours });
  const rider = await world.addRider();
  const shift = async () => (await driver.get('/driver/shift')).body.shift;
  const { page, network } = await openPhone({ as: driver, position: TORARICA });

  await expectText(page, driver.vehicle.plate);
  await expectText(page, '07:00–15:00');
  expect(network.requests).not.toContain('POST /driver/location');
  await page.getByRole('switch', { name: 'Start shift' }).click();
  await tap(page, '80%');
  await expectText(page, 'Battery 80%');
  await expect.poll(() => network.requests).toContain('POST /driver/location');

  const ride = await rider.book({ pickupNote: 'By the fountain' });
  for (const text of [
    'Anjali',
    TORARICA.label,
    HERMITAGE_MALL.label,
    `$${ride.fare}`,
    'By the fountain',
  ]) {
    await expectText(page, text);
  }
  await expectAccessible(page);
  await tap(page, 'On my way');
  await doubleTap(page, 'Arrived');
  await expect(button(page, 'Start trip')).toBeEnabled();
  await expect.poll(async () => (await rider.ride()).status).toBe('arrived');
  await tap(page, 'Start trip');
  await driveToNextStop(page);
  await tap(page, 'End trip');
  await tap(page, 'Card payment approved');
  await expectText(page, `Payment of $${ride.fare} recorded`);
  await expectAccessible(page);

  await doubleTap(page, 'Break');
  await expectText(page, 'On a break');
  await tap(page, "I'm back");
  await expectText(page, 'Ready for rides');
  expect(network.requests.filter((call) => call === 'PATCH /driver/shift')).toHaveLength(2);

  await page.evaluate(() => (globalThis.tyariDev.locationPermission = 'denied'));
  await regainSignal({ page, network });
  await expectText(page, 'Out of reach');
  await tap(page, 'Allow location');
  await tap(page, 'Continue');
  await expectText(page, 'Ready for rides');

  await tap(page, 'Charging');
  await tap(page, 'Done charging');
  expect((await shift()).pause).toBe('charging');
  await tap(page, '100%');
  await expectText(page, 'Ready for rides');
  expect(await shift()).toMatchObject({ pause: null, batteryPercent: 100 });

  await page.getByRole('switch', { name: 'On shift', checked: true }).click();
  await tap(page, 'End shift');
  for (const text of ['Shift ended', '1 ride', `${ride.distanceKm} km`, `$${ride.fare}`]) {
    await expectText(page.getByRole('dialog'), text);
  }
  await tap(page, 'Done');

  await openTab(page, 'Today');
  await expectText(page, HERMITAGE_MALL.label);
  await expectAccessible(page);
});

test('a shift needs location and a free car, and says how to get each', async ({
  world,
  openPhone,
}) => {
  const colleague = await world.addDriver({ fullName: 'Sita Pinas' });
  const driver = await world.addDriver({ onShift: false, vehicleId: null });
  const { page } = await openPhone({
    as: driver,
    locationPermission: 'denied',
    colorScheme: 'dark',
  });
  const toggle = page.getByRole('switch', { name: 'Start shift' });

  await expectText(page, 'Ask dispatch to assign one');
  await expectAccessible(page);

  await world.db.Driver.update(
    { vehicleId: colleague.vehicle.id },
    { where: { userId: driver.id } },
  );
  await page.reload();
  await expectText(page, colleague.vehicle.plate);
  await expectText(page, 'A shift needs your location');
  await expect(toggle).toBeDisabled();

  await tap(page, 'Allow location');
  await tap(page, 'Continue');
  await toggle.click();
  await tap(page, 'Skip');
  await expectText(page, 'Sita Pinas is still on shift in this car');
});

test('with no signal, an expired offer can be closed and the shift ended', async ({
  world,
  phoneOnRide,
}) => {
  const phone = await phoneOnRide('assigned', { prepare: ({ page }) => page.clock.install() });
  const { page, driver } = phone;

  await loseSignal(phone);
  await world.advance(DRIVER_ANSWER_MS + SECOND);
  await page.clock.fastForward(DRIVER_ANSWER_MS + SECOND);
  await expectText(page, 'The time to answer ran out');
  await tap(page, 'Close');
  await page.getByRole('switch', { name: 'On shift' }).click();
  await tap(page, 'End shift');
  await expectText(page, 'Location no longer shared');
  await expectAccessible(page);

  await regainSignal(phone);
  await expectText(page, 'Off shift');
  const { shift } = (await driver.get('/driver/shift')).body;
  expect(shift).toMatchObject({ onShift: false, endedBy: 'driver' });
});

test('a double tap stays shielded when the screen moves up between the taps', async ({
  world,
  openPhone,
}) => {
  const { page, network } = await openPhone({ as: await world.addDriver() });
  await expectText(page, 'Ready for rides');
  network.hang(/^PATCH/);
  // As when a banner above the screen goes away.
  await page.evaluate(() => {
    const banner = Object.assign(document.createElement('div'), { style: 'flex: 0 0 64px' });
    document.body.prepend(banner);
    document.addEventListener('click', () => setTimeout(() => banner.remove(), 150), true);
  });

  await doubleTap(page, 'Break', 450);
  await openTab(page, 'Today');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
