import { MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../dev/apiClient.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { button, doubleTap, expectText, loseSignal, regainSignal, tap } from '../support/phone.js';
import { HERMITAGE_MALL, TORARICA } from '../support/places.js';
import { chooseAction, modal, submit, submitAndClose, test } from './admin/desk.js';
import { askFareToMall, expectScreen, row, SMALL_PHONE } from './rider/riderPhone.js';

const HOURS = { start: '07:00', end: '19:00', days: [1, 2, 3, 4, 5, 6, 7] };
const AT_TORARICA = { ...SMALL_PHONE, position: { lat: TORARICA.lat, lng: TORARICA.lng } };

const pick = (page, column, name) =>
  page.getByRole('radiogroup', { name: column }).getByRole('radio', { name, exact: true }).click();
const reservationsOf = async (who, path = '/reservations') =>
  (await ok(who.get(path))).reservations;

test('a rider whose phone is on Amsterdam time reserves, reads it offline, moves it and is picked up', async ({
  world,
  openPhone,
}) => {
  const rider = await world.addRider();
  const driver = await world.addDriver({ hours: HOURS });
  const phone = await openPhone({ ...AT_TORARICA, as: rider, timezoneId: 'Europe/Amsterdam' });
  const { page } = phone;
  await expect(row(page, /^Pickup.*Torarica/)).toBeVisible();
  await askFareToMall(page);
  await tap(page, 'Later');
  await pick(page, 'Day', 'Tomorrow');
  await pick(page, 'Hour', '06');
  await pick(page, 'Min', '30');
  await expectAccessible(page);
  await tap(page, 'Choose 06:30');
  await expectText(page, 'We cannot promise a car at that time');
  await tap(page, 'Tomorrow, 07:15');
  await expectScreen(page, 'Tomorrow, 07:15');
  await doubleTap(page, 'Reserve ride');

  await row(page, /Tomorrow, 07:15.*Reserved/).click();
  expect(await reservationsOf(rider)).toMatchObject([{ pickupAt: '2027-03-11T10:15:00.000Z' }]);
  expect(await rider.ride()).toBeNull();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('2027-03-11T10:15'));
  await loseSignal(phone);
  await page.reload();
  await row(page, /Tomorrow, 07:15/).click();
  await expect(button(page, 'Change time')).toBeDisabled();
  await regainSignal(phone);

  await tap(page, 'Change time');
  await pick(page, 'Day', 'Today');
  await pick(page, 'Min', '45');
  await tap(page, 'Choose 12:45');
  await expectText(page, 'Today, 12:45');

  const trip = { pickup: HERMITAGE_MALL, dropoff: TORARICA, pickupAt: '2027-03-12T09:00-03:00' };
  await ok(
    rider.post('/reservations', { quoteId: (await ok(rider.post('/quotes', trip))).quote.id }),
  );
  await expectText(page, 'Fri 12 Mar, 09:00');
  await button(page, 'Cancel').last().click();
  await tap(page, 'Cancel reservation');
  await expect(page.getByText('Fri 12 Mar, 09:00')).toHaveCount(0);

  world.clock.advance(40 * MINUTE);
  await ok(driver.post('/driver/location', AT_TORARICA.position));
  await world.settle();
  await expectText(page, 'Reserved for 12:45');
  await expectText(page, driver.vehicle.plate);
  const inCar = await openPhone({ ...AT_TORARICA, as: driver });
  await expectText(inCar.page, 'Reserved for 12:45');
});

test('the desk reserves for a caller through a lost reply, is alerted, moves it and cancels it', async ({
  world,
  ops,
  desk,
  rideIn,
}) => {
  const { rider } = await rideIn('completed');
  const driver = await world.addDriver({ hours: HOURS });
  const page = await desk('');
  await tap(page, 'Book for a caller');
  await page.keyboard.type(`${rider.phone}\n`);
  for (const { label } of [TORARICA, HERMITAGE_MALL]) {
    await expect(modal(page).getByRole('listbox').getByRole('option').first()).toHaveText(label);
    await page.keyboard.press('Enter');
  }
  await modal(page).getByLabel('When').selectOption('Tomorrow, Thu 11 Mar');
  await submit(page, 'Reserve ride');
  await expectText(page, 'Enter a time such as');
  await page.keyboard.type('6.30');
  await tap(page, 'Thu 11 Mar, 07:15');
  await expect(modal(page).getByRole('status')).toContainText('PickupThu 11 Mar, 07:15');
  await page.route('**/reservations', (route) =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await submit(page, 'Reserve ride');
  await expectText(page, 'That got no answer');
  await page.unrouteAll();
  await submitAndClose(page, 'Reserve ride');
  expect(await reservationsOf(ops, '/ops/reservations')).toHaveLength(1);

  await ok(ops.post(`/ops/drivers/${driver.id}/absences`, { from: '2027-03-11' }));
  await page.reload();
  await page.getByRole('link', { name: /07:15 at risk. No car is rostered/ }).click();
  await expectAccessible(page);
  await page.getByLabel('Find by name or number').fill('Dwight');
  await expect(page.getByRole('link', { name: 'Anjali' })).toBeHidden();
  await page.getByLabel('Find by name or number').fill(rider.phone.replace('+597', '00597 '));
  await chooseAction(page, 'Anjali', 'Change time');
  await submit(page, 'Change time', { 'Time in Paramaribo': '1400' });
  await expectText(page, 'Fri 12 Mar, 07:15');
  await modal(page).getByLabel('When').selectOption('Fri 12 Mar');
  await submitAndClose(page, 'Change time');
  await expectText(page, 'Fri 12 Mar, 14:00');
  await chooseAction(page, 'Anjali', 'Cancel reservation');
  await submitAndClose(page, 'Cancel reservation');
  await expectText(page, 'No reservations to come');
});
