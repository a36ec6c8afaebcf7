import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, tap } from '../../support/phone.js';
import { TORARICA } from '../../support/places.js';
import { driveToNextStop } from '../driver/driverPhone.js';
import {
  askFareToMall,
  expectFareLine,
  expectScreen,
  routesMeasure,
  SMALL_PHONE,
  test,
} from './riderPhone.js';

test.use({ drawsStreets: true });

test('checks 6, 7 and 8: a ride from booking to receipt, on two phones', async ({
  world,
  driver,
  riderPhone,
  openPhone,
}) => {
  const { page } = await riderPhone();
  const registered = page.waitForResponse((reply) => reply.url().endsWith('/me/device-token'));
  routesMeasure(world, 6400);
  await askFareToMall(page);
  await expectFareLine(page, 'Total', '$12.06');
  await tap(page, 'Confirm ride');

  await test.step('6: Tracking shows the driver, the model and the plate before pickup', async () => {
    await expectScreen(page, 'Driver assigned');
    await expectText(page, driver.fullName);
    await expectText(page, `${driver.vehicle.model} · ${driver.vehicle.colour}`);
    await expectText(page, driver.vehicle.plate);
    await expect(page.getByRole('img', { name: 'The car' })).toBeVisible();
    await expectAccessible(page);
  });

  const { page: inCar } = await openPhone({ ...SMALL_PHONE, as: driver, position: TORARICA });

  await test.step('a note written after booking reaches the driver', async () => {
    await tap(page, 'Add a note for your driver');
    await page.getByRole('textbox').fill('By the fountain');
    await tap(page, 'Save');
    await expect(button(page, 'Edit your note: By the fountain')).toBeVisible();
    await expectText(inCar, 'By the fountain');
  });

  await test.step('7: "On my way" and "Arrived" each send the rider a push', async () => {
    const { token } = (await registered).request().postDataJSON();
    await tap(inCar, 'On my way');
    await expectScreen(page, 'Driver on the way');
    await expect.poll(() => world.pushes.eventsTo(token)).toEqual(['driver_en_route']);
    await tap(inCar, 'Arrived');
    await expectScreen(page, 'Driver has arrived');
    await expect
      .poll(() => world.pushes.eventsTo(token))
      .toEqual(['driver_en_route', 'driver_arrived']);
  });

  await test.step('8: after "End trip" and the payment, the receipt equals the quote', async () => {
    await tap(inCar, 'Start trip');
    await driveToNextStop(inCar);
    await tap(inCar, 'End trip');
    await expectScreen(page, 'Awaiting payment');
    await tap(inCar, 'Card payment approved');
    await expectScreen(page, 'Receipt');
    await expectFareLine(page, 'Total', '$12.06');
    await expectText(page, 'Paid by card in car');
  });

  await tap(page, 'Rate trip');
  await tap(page, 'Skip');
  await expect(button(page, 'Hermitage Mall')).toBeVisible();
});

test('a trip can be shared and unshared, and a cancel that comes too late says why', async ({
  world,
  rider,
  driver,
  riderPhone,
}) => {
  await rider.book();
  await driver.driveTo('en_route');
  const { page } = await riderPhone({
    showing: 'Driver on the way',
    notificationPermission: 'denied',
  });

  const shared = page.waitForResponse((reply) => reply.url().endsWith('/share'));
  await tap(page, 'Share trip');
  const link = `${new URL((await (await shared).json()).url).pathname}/trip`;
  expect((await world.stranger.get(link)).status).toBe(200);
  await tap(page, 'Stop sharing');
  await expect(button(page, 'Stop sharing')).toBeHidden();
  expect((await world.stranger.get(link)).status).toBe(404);

  await tap(page, 'Cancel');
  await driver.driveTo('arrived');
  await tap(page, 'Cancel ride');
  await expect(page.getByRole('alert')).toContainText('can no longer be cancelled');
  await expectScreen(page, 'Driver has arrived');
  await expect(button(page, 'Cancel')).toBeDisabled();
});
