import { MINUTE } from '@tyari/common/limits.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, tap } from '../../support/phone.js';
import { ACROSS_THE_RIVER, TORARICA } from '../../support/places.js';
import {
  askFareToMall,
  expectFareLine,
  expectScreen,
  routesMeasure,
  row,
  searchFor,
  SMALL_PHONE,
  test,
} from './riderPhone.js';

test('checks 2 and 3: 2.00 km is topped up to the minimum, and 6.40 km costs $12.06', async ({
  world,
  riderPhone,
}) => {
  const { page } = await riderPhone();
  routesMeasure(world, 2000);
  await askFareToMall(page);
  await expectText(page, '2.00 km');
  await expectFareLine(page, 'Hailing fee', '$1.50');
  await expectFareLine(page, 'Distance charge', '$3.30');
  await expectFareLine(page, 'Minimum adjustment', '$0.20');
  await expectFareLine(page, 'Total', '$5.00');
  await expectAccessible(page);

  routesMeasure(world, 6400);
  await tap(page, 'Back');
  await row(page, 'Hermitage Mall').click();
  await expectFareLine(page, 'Distance charge', '$10.56');
  await expectFareLine(page, 'Total', '$12.06');
});

test('check 4: a destination outside the service area cannot be confirmed', async ({
  rider,
  riderPhone,
}) => {
  await rider.post('/me/places', { kind: 'work', place: ACROSS_THE_RIVER });
  const { page } = await riderPhone();
  await tap(page, 'Work');
  await expect(page.getByRole('alert')).toContainText('Outside service area');
  await expect(button(page, 'Confirm ride')).toBeDisabled();

  await tap(page, 'Change destination: Meerzorg');
  await searchFor(page, 'Hermitage Mall');
  await expect(button(page, 'Confirm ride')).toBeEnabled();
});

test('check 5: confirming after 6 minutes shows a fresh quote and creates no ride', async ({
  world,
  rider,
  riderPhone,
}) => {
  const { page } = await riderPhone();
  routesMeasure(world, 2000);
  await askFareToMall(page);
  await expectFareLine(page, 'Total', '$5.00');

  await world.advance(6 * MINUTE);
  routesMeasure(world, 6400);
  await tap(page, 'Confirm ride');
  await expectText(page, 'That quote expired');
  await expectFareLine(page, 'Total', '$12.06');
  expect((await rider.get('/rides')).body.rides).toEqual([]);

  await tap(page, 'Confirm ride');
  await expectScreen(page, 'Finding a driver');
  expect((await rider.ride()).fare).toBe('12.06');
});

test('check 10: with no driver on shift, 3 minutes end in "No drivers available"', async ({
  world,
  rider,
  riderPhone,
}) => {
  const first = await rider.book({ pickupNote: 'By the lobby' });
  const { page } = await riderPhone({ showing: 'Finding a driver' });
  await world.advance(3 * MINUTE);
  await expectScreen(page, 'No drivers available');

  await tap(page, 'Retry');
  await tap(page, 'Confirm ride');
  await expectScreen(page, 'Finding a driver');
  const second = await rider.ride();
  expect(second.id).not.toBe(first.id);
  expect(second).toMatchObject({ dropoff: first.dropoff, pickupNote: 'By the lobby' });

  await tap(page, 'Cancel');
  await tap(page, 'Cancel ride');
  await expectText(page, 'You cancelled this ride.');
  expect(await rider.ride()).toBeNull();
});

test('the ride starts at the dragged pin, and carries the note', async ({
  rider,
  driver,
  riderPhone,
}) => {
  const { page } = await riderPhone();
  await expectText(page, /Nearest car is \d+\smin away/);
  await expectAccessible(page);
  await tap(page, 'Add home');
  await searchFor(page, 'Hermitage Mall');
  await tap(page, 'Save');
  await expect(button(page, 'Home')).toBeVisible();

  const pin = page.getByRole('img', { name: 'Pin' });
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 60, y - 150, { steps: 5 });
  await page.mouse.up();
  await expect(row(page, /^Pickup/)).not.toContainText(TORARICA.label);

  await tap(page, 'Home');
  await tap(page, 'Note');
  await page.getByRole('textbox').fill('Green gate');
  await tap(page, 'Done');
  await tap(page, 'Confirm ride');
  await expectScreen(page, 'Driver assigned');

  const { pickup } = await rider.ride();
  expect(pickup.lat).toBeGreaterThan(TORARICA.lat);
  expect(pickup.lng).toBeLessThan(TORARICA.lng);
  expect((await driver.ride()).pickupNote).toBe('Green gate');
});

test('with location denied the rider types the pickup, and pins a number that the map lacks', async ({
  rider,
  openPhone,
}) => {
  const { page } = await openPhone({ ...SMALL_PHONE, as: rider, locationPermission: 'denied' });
  await expectText(page, 'Type your pickup address instead.');
  await askFareToMall(page);

  await expectScreen(page, 'Pickup address');
  await searchFor(page, 'Keizerstraat 12');
  await expectScreen(page, 'Where exactly is it?');
  await tap(page, 'Confirm pickup');
  await tap(page, 'Confirm ride');

  await expectScreen(page, 'Finding a driver');
  expect((await rider.ride()).pickup.label).toBe('Keizerstraat 12');
});
