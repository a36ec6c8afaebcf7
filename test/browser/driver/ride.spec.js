import { DRIVER_ANSWER_MS, NO_SHOW_AFTER_MS, SECOND } from '@tyari/common/limits.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, loseSignal, regainSignal, tap } from '../../support/phone.js';
import { northOf, TORARICA } from '../../support/places.js';
import { test } from './driverPhone.js';

test('a declined ride goes back, and an unanswered one pauses the driver', async ({
  world,
  phoneOnRide,
}) => {
  const { page, rider } = await phoneOnRide('assigned');

  await tap(page, 'Decline');
  await tap(page, 'Decline ride');
  await expectText(page, 'Ready for rides');
  expect(await rider.ride()).toMatchObject({ status: 'requested', driverId: null });

  await (await world.addRider({ firstName: 'Joël' })).book();
  await expectText(page, 'Joël');
  await world.advance(DRIVER_ANSWER_MS + SECOND);
  await expectText(page, 'It was not accepted in time');
  await tap(page, "I'm back");
  await expectText(page, 'Ready for rides');
});

test('arriving far away asks first, and a no-show needs five minutes and a visit', async ({
  world,
  phoneOnRide,
}) => {
  const phone = await phoneOnRide('en_route', { position: northOf(TORARICA, 900) });
  const { page, rider, ride } = phone;
  const noShow = page.getByRole('radio', { name: "Rider didn't show" });

  await tap(page, 'Arrived');
  await expectText(page, 'Are you at the pickup?');
  expect((await rider.ride()).status).toBe('en_route');
  await tap(page, "Yes, I'm there");

  await tap(page, 'More');
  await tap(page, 'Cancel ride');
  await expect(noShow).toContainText('Possible in');
  await expect(noShow).toBeDisabled();
  await expect(button(page, 'Cancel ride')).toBeDisabled();

  await world.advance(NO_SHOW_AFTER_MS);
  await regainSignal(phone);
  await noShow.click();
  await expectAccessible(page);
  await tap(page, 'Cancel ride');
  await expectText(page, 'Your car has not been at the pickup');

  await phone.driver.post('/driver/location', TORARICA);
  await tap(page, 'Cancel ride');
  await expectText(page, 'You cancelled the ride');
  expect(await rider.ride(ride.id)).toMatchObject({
    cancelledBy: 'driver',
    cancelReason: 'rider_no_show',
  });
});

test('a cancel made while the driver had no signal shows on reconnecting, and on the next offer', async ({
  world,
  phoneOnRide,
}) => {
  const phone = await phoneOnRide('en_route');
  const { page, rider, ride } = phone;

  await loseSignal(phone);
  await rider.post(`/rides/${ride.id}/cancel`);
  await tap(page, 'Arrived');
  await regainSignal(phone);

  await expectText(page, 'The rider cancelled');
  await expectText(page, 'Ready for rides');

  const next = await world.addRider();
  await next.book({ pickup: { ...TORARICA, label: 'KFC', detail: 'Wilhelminastraat' } });
  for (const text of ['New ride', 'The rider cancelled', 'Wilhelminastraat']) {
    await expectText(page, text);
  }
});
