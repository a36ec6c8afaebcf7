import { readFile } from 'node:fs/promises';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { openNetwork } from '../../support/network.js';
import {
  button,
  expectText,
  NARROW_DESK,
  openPageNamed,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

test('Live follows the fleet, catches up after a lost connection, and ends with the session', async ({
  world,
  ops,
  desk,
}) => {
  const network = await openNetwork(world.url);
  const page = await desk('log', NARROW_DESK);
  await page.goto(`${network.url}/admin/`);
  await expectText(page, 'All is well');

  const driver = await world.addDriver();
  await ok(driver.patch('/driver/shift', { batteryPercent: 15 }));
  await expect(button(page, 'Free 1')).toBeVisible();
  await page.getByRole('link', { name: 'Battery at 15%' }).click();
  await expect(page.getByRole('region', { name: driver.fullName })).toContainText(
    /15%.*Last position/,
  );
  await expect(page).toHaveTitle('(1) Live · Tyari Operations');
  await expectAccessible(page);

  network.cut();
  await expectText(page, 'No connection');
  await openPageNamed(page, 'Reports');
  await expectText(page, 'This page could not be shown');
  await (await world.addRider()).book();
  await ok(driver.post('/alarms', {}));
  network.restore();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await page.getByRole('alert').getByRole('link', { name: /alarm/i }).click();
  await expect(button(page, 'To pickup 1')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Riders waiting 1' })).toBeVisible();

  await ok((await world.addOps()).post(`/ops/accounts/${ops.id}/deactivate`));
  await expect(button(page, 'Send code')).toBeVisible();
  network.close();
});

test('a slip is recorded on a cancelled ride and refunded, and the day closes with both', async ({
  ops,
  desk,
  rideIn,
}) => {
  const { ride } = await rideIn('awaiting_payment');
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'No word from the car' }));
  // It is already tomorrow there, which must not move the slip or the day.
  const page = await desk(`rides/${ride.id}`, { ...NARROW_DESK, timezoneId: 'Pacific/Auckland' });

  await tap(page, 'Record payment');
  await submit(page, 'Record payment', { 'Approval reference': '42' });
  await expectText(page, 'Enter 4 digits, or nothing.');
  await expect(page.getByLabel('Date on the slip')).toHaveValue('10-03-2027');
  await expect(page.getByLabel('Time on the slip')).toHaveValue('');
  await submit(page, 'Record payment', {
    'Approval reference': '00 42',
    'Date on the slip': '9/3/27',
    'Time on the slip': '1200',
  });
  await expectText(page, 'The ride was only booked on 10 Mar 2027, 12:00.');
  await submitAndClose(page, 'Record payment', { 'Date on the slip': '10 maart 2027' });
  await tap(page, 'Record refund');
  await submitAndClose(page, 'Record refund', { Reason: 'The trip was cut short' });

  await openPageNamed(page, 'Day close');
  await expect(page.getByRole('group', { name: 'Charged' })).toContainText(`$${ride.fare}`);
  await expect(page.getByRole('group', { name: 'Net takings' })).toContainText('$0.00');
  await expect(tableRow(page, '0042')).toHaveCount(2);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`Refund,,#0042,,${ride.fare}`);
});
