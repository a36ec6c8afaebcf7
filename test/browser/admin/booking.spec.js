import { DORMANT_AFTER_MS, QUOTE_LIFE_MS } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { HERMITAGE_MALL, TORARICA } from '../../support/places.js';
import { button, expectText, modal, submit, tap, test } from './desk.js';

const field = (page, label) =>
  modal(page).getByLabel(label, { exact: true }).and(page.locator('input'));
const firstOption = (page) =>
  modal(page).getByRole('listbox').getByRole('option', { disabled: false }).first();

test('a regular is booked in 12 keys, and the ride opens in their app', async ({
  ops,
  desk,
  rideIn,
  openPhone,
}) => {
  const { rider, ride: last } = await rideIn('completed');
  const phone = await openPhone({ as: rider });
  const page = await desk('');
  await expect(button(page, 'Book for a caller')).toBeVisible();
  await page.evaluate(() => {
    globalThis.keysPressed = 0;
    window.addEventListener('keydown', () => globalThis.keysPressed++, { capture: true });
  });

  await page.keyboard.press('F2');
  await expect(field(page, 'Phone number')).toBeFocused();
  await page.keyboard.type(`${rider.phone.replace('+597', '')}\n`);
  for (const { label } of [TORARICA, HERMITAGE_MALL]) {
    await expect(firstOption(page)).toHaveText(label);
    await page.keyboard.press('Enter');
  }
  await expect(field(page, 'Name')).toHaveValue('Anjali');
  await expect(modal(page).getByRole('status')).toContainText(`$${last.fare}PickupIn about`);
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expectText(page, 'Ride booked for Anjali');
  expect(await page.evaluate(() => globalThis.keysPressed)).toBe(12);
  const ride = await rider.ride();
  expect(ride).toMatchObject({ pickup: TORARICA, dropoff: HERMITAGE_MALL, fare: last.fare });
  await expectText(phone.page, last.vehicle.plate);
  await page.goto(new URL(`rides/${ride.id}`, page.url()).href);
  await expectText(page, `By ${(await ok(ops.get('/me'))).user.firstName} (ops)`);
});

test("a hotel's guest is booked by search and map, through an old quote and a lost reply", async ({
  world,
  ops,
  desk,
}) => {
  const page = await desk('');
  await tap(page, 'Book for a caller');
  await field(page, 'Phone number').fill('47150000');
  await page.keyboard.press('Enter');
  await expectText(page, 'That is not a valid phone number');
  await field(page, 'Phone number').fill('471-500');
  await page.keyboard.press('Enter');
  await expect(field(page, "Guest's name")).toBeFocused();
  await page.keyboard.type('Mr Jansen\n');
  await expect(field(page, 'Pickup')).toBeFocused();
  await page.keyboard.type('torarica');
  await expect(firstOption(page)).toContainText('Torarica');
  await page.keyboard.press('Enter');
  await expect(async () => {
    await modal(page).locator('canvas').click();
    await expect(modal(page).getByText('No car is free now')).toBeVisible({ timeout: 2000 });
  }).toPass();

  await page.keyboard.press('Escape');
  await tap(page, 'Keep editing');
  world.clock.advance(QUOTE_LIFE_MS);
  await submit(page, 'Confirm ride');
  await expectText(page, 'That quote expired');
  await page.route('**/ops/rides', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submit(page, 'Confirm ride', { 'Note for the driver (optional)': 'Lobby' });
  await expectText(page, 'That got no answer');
  await field(page, 'Note for the driver (optional)').press('Enter');
  await expect(modal(page)).toBeHidden();

  const { rides } = await ok(ops.get('/ops/rides'));
  expect(rides).toMatchObject([{ riderName: 'Mr Jansen', riderPhone: '+597471500' }]);
});

test('the desk is asked before another name closes a dormant account', async ({ world, desk }) => {
  const rider = await world.db.User.create({
    phone: '+5977412345',
    firstName: 'Anjali',
    createdAt: new Date(world.clock.now() - DORMANT_AFTER_MS),
  });
  const page = await desk('');
  await tap(page, 'Book for a caller');
  await page.keyboard.type('7412345\n');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Anjalie\n');
  for (const [end, { label }] of [
    ['Pickup', TORARICA],
    ['Destination', HERMITAGE_MALL],
  ]) {
    await field(page, end).fill(label);
    await firstOption(page).click();
  }

  await expectText(page, 'this name does not open it');
  expect((await rider.reload()).deletionRequestedAt).toBeNull();
  await tap(page, 'This is someone new');

  await expect(modal(page).getByRole('status')).toContainText('Fixed fare');
  await submit(page, 'Confirm ride');
  await expect(modal(page)).toBeHidden();
  expect((await rider.reload()).numberLostAt).not.toBeNull();
});
