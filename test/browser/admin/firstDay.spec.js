import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { TORARICA } from '../../support/places.js';
import { SMALL_PHONE } from '../rider/riderPhone.js';
import {
  button,
  expectText,
  NARROW_DESK,
  openPageNamed,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

const OPS_PHONE = '+5978123456';
const DRIVER_PHONE = '+5977412345';

test('from an empty database, ops put a driver on the road and cancel their ride', async ({
  world,
  openAdmin,
  openPhone,
}) => {
  await promisify(execFile)('npm', ['run', 'ops:add', '--', OPS_PHONE, 'Marlies'], {
    env: { ...process.env, DATABASE_URL: world.databaseUrl },
  });

  const { page } = await openAdmin({ path: 'vehicles', ...NARROW_DESK });
  // A reload in between costs no second SMS, and the first code still works.
  for (const typed of ['812-3456', '00597 8123456']) {
    await page.reload();
    await page.getByLabel('Mobile number').fill(typed);
    await tap(page, 'Send code');
    await expect(page.getByLabel('Code')).toBeFocused();
  }
  await expectAccessible(page);
  await page.getByLabel('Code').fill(world.sms.lastCode(OPS_PHONE));
  await tap(page, 'Sign in');

  await tap(page, 'Add vehicle');
  await submitAndClose(page, 'Add vehicle', {
    'Make and model': 'BYD Dolphin',
    Plate: 'pa 12-34',
    Colour: 'White',
  });
  expect(await page.context().cookies()).toMatchObject(
    Array(2).fill({ httpOnly: true, sameSite: 'Strict' }),
  );

  await openPageNamed(page, 'Drivers');
  await tap(page, 'Add driver');
  await page.getByLabel('Car', { exact: true }).selectOption('PA 12-34 · BYD Dolphin');
  await submitAndClose(page, 'Add driver', {
    'Full name': 'Priya Ramdin',
    'Mobile number': '741 2345',
  });
  await expect(tableRow(page, 'Priya Ramdin')).toContainText('Not vetted');
  await page.getByText('Not vetted').click();
  await button(page, 'Today').first().click();
  await tap(page, 'Today');
  await submitAndClose(page, 'Save');

  await ok(world.stranger.post('/auth/code', { phone: DRIVER_PHONE }));
  const code = world.sms.lastCode(DRIVER_PHONE);
  const driver = await ok(world.stranger.post('/auth/verify', { phone: DRIVER_PHONE, code }));
  const { page: driverPhone } = await openPhone({ as: driver, position: TORARICA, ...SMALL_PHONE });
  await driverPhone.getByRole('switch', { name: 'Start shift' }).click();
  await tap(driverPhone, '80%');
  await expect(tableRow(page, 'Priya Ramdin')).toContainText('Free');

  await openPageNamed(page, 'Rides');
  const rider = await world.addRider();
  await rider.book();
  await tap(driverPhone, 'On my way');
  const { page: riderPhone } = await openPhone({ as: rider, ...SMALL_PHONE });
  await expectText(riderPhone, 'PA 12-34');

  await tableRow(page, 'On the way').getByRole('link').click();
  await tap(page, 'Cancel ride');
  await submitAndClose(page, 'Cancel ride', { Reason: 'The street is flooded' });

  await expectText(page, 'By Marlies (ops) · The street is flooded');
  await expectText(riderPhone, 'Dispatch cancelled');
  await expectText(driverPhone, 'Dispatch cancelled');

  await tap(page, 'Sign out');
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
});
