import { MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { doubleTap } from '../../support/phone.js';
import { northOf, TORARICA } from '../../support/places.js';
import { openTab } from '../driver/driverPhone.js';
import { row, SMALL_PHONE } from '../rider/riderPhone.js';
import { button, expectText, modal, openPageNamed, submitAndClose, tap, test } from './desk.js';

const ROADSIDE = northOf(TORARICA, 900);

test('a breakdown on the trip, as its rider, its driver and the desk see it', async ({
  world,
  desk,
  rideIn,
  openPhone,
}) => {
  const { driver, rider, ride } = await rideIn('in_progress');
  const { page: phone } = await openPhone({ as: driver, position: ROADSIDE, ...SMALL_PHONE });
  const { page: riderPhone } = await openPhone({ as: rider, ...SMALL_PHONE });
  const page = await desk('');

  for (const name of ['More', 'Problem with the car']) await tap(phone, name);
  await doubleTap(phone, 'Ask for another car');
  await expectText(phone, 'Another car takes it over');
  await expectText(riderPhone, 'We are finding another car to take you on from here');
  await expect(riderPhone.getByRole('button', { name: /^Emergency/ })).toBeVisible();

  await page.getByRole('link', { name: 'Stranded rider is waiting' }).click();
  const addCar = (fullName, metres) => world.addDriver({ fullName, at: northOf(ROADSIDE, metres) });
  await addCar('Wesley Kromo', 4000);
  const [, nearest] = [await addCar('Priya Ramdin', 2500), await addCar('Shanice Pinas', 700)];
  await expectText(page, 'Wesley Kromo');
  await tap(page, 'Send another car');
  await expect(modal(page).locator('label')).toContainText(['Let dispatch', 'Shanice', 'Priya']);
  await modal(page).getByRole('radio', { name: 'Shanice' }).check();
  await expectAccessible(page);
  await button(page, 'Send car').dblclick();
  await expectText(page, 'Offered to Shanice Pinas.');
  await expectText(riderPhone, 'Another car is coming to where you are');
  await expectText(riderPhone, nearest.vehicle.plate);

  await button(page, 'Keep apart').first().click();
  await submitAndClose(page, 'Keep apart');
  await expectText(page, 'Kept apart from this rider');
  await nearest.driveTo('completed');
  await expectText(riderPhone, 'Paid by card in car');
  await expectText(riderPhone, `$${ride.fare}`);
});

test("a replaced car's queued charge, as its driver, the desk and the rider see it", async ({
  world,
  ops,
  desk,
  rideIn,
  openPhone,
}) => {
  const { driver, rider, ride } = await rideIn('in_progress');
  const atDropoff = { as: driver, position: ride.dropoff, ...SMALL_PHONE };
  const { page: phone, network } = await openPhone(atDropoff);
  await expect.poll(() => network.requests).toContain('POST /driver/location');
  await expect(button(phone, 'End trip')).toBeVisible();
  network.cut();
  await ok(ops.post(`/ops/rides/${ride.id}/assign`));
  for (const name of ['End trip', 'Approved, send when online']) await tap(phone, name);
  network.restore();
  await expectText(phone, 'Dispatch gave your ride to another car');
  await expect.poll(() => world.db.LedgerEntry.count()).toBe(1);

  const page = await desk(`rides/${ride.id}`);
  await expectText(page, 'Any note on this ride ends the alert');
  await expect(page.getByText('Not charged')).toBeHidden();

  await world.advance(31 * MINUTE);
  const { page: riderPhone } = await openPhone({ as: rider, ...SMALL_PHONE });
  await tap(riderPhone, 'History');
  await row(riderPhone, 'Card charged in the car that was replaced').click();
  await expectText(riderPhone, 'so it has no receipt');
  await expectText(riderPhone, 'Your card was charged in the first one.');

  await openTab(phone, 'Today');
  await expectText(phone, 'Charge recorded');
  await expect(phone.getByText('not recorded')).toHaveCount(0);
});

test('from Live, a declined ride is booked again, and a driver is paused and moved', async ({
  world,
  desk,
  rideIn,
}) => {
  const { driver, rider, ride } = await rideIn('assigned');
  for (const each of [driver, await world.addDriver()]) {
    await ok(each.post(`/rides/${ride.id}/decline`));
    await ok(each.put('/driver/shift', { onShift: false }));
    await world.settle();
  }
  const free = await world.addDriver({ fullName: 'Shanice Pinas' });
  const page = await desk(`?car=${free.id}`);
  const card = page.getByRole('region', { name: 'Shanice Pinas' });

  await button(page, 'Pause rides').dblclick();
  await expect(card).toContainText('Paused by ops');
  await tap(page, 'Change car');
  await modal(page).getByLabel('Car', { exact: true }).selectOption(driver.vehicle.id);
  await submitAndClose(page, 'Change car');
  await expect(card).toContainText(driver.vehicle.plate);
  await tap(page, 'Resume rides');

  await button(page, 'Book again').dblclick();
  await expect(card).toContainText('To pickup');
  expect((await rider.ride()).vehicle.plate).toBe(driver.vehicle.plate);
  await openPageNamed(page, 'Rides');
  await expect(page.getByRole('row').filter({ hasText: 'Anjali' })).toHaveCount(2);
});
