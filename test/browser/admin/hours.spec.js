import { DRIVER_SEARCH_MS, HOUR } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import {
  button,
  chooseAction,
  expectText,
  openPageNamed,
  submit,
  submitAndClose,
  tableRow,
  test,
} from './desk.js';

test('a corrected shift shows in the month, the week and the log', async ({
  world,
  desk,
  rideIn,
}) => {
  const { driver } = await rideIn('completed');
  world.clock.advance(2 * HOUR);
  await ok(driver.put('/driver/shift', { onShift: false }));
  await (await world.addRider()).book();
  await world.advance(DRIVER_SEARCH_MS);
  const page = await desk('shifts');

  await chooseAction(page, driver.fullName, 'Correct times');
  await submit(page, 'Save', { 'End time': '11.30' });
  await expectText(page, 'cannot end before it starts');
  await submitAndClose(page, 'Save', { 'End time': '1330', 'Breaks in minutes': '15' });
  await expect(tableRow(page, '12:00–13:30')).toContainText('1:15');

  await openPageNamed(page, 'Reports');
  await expect(tableRow(page, driver.fullName)).toContainText('1:15');
  await expectText(page, 'Net takings by day');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download for Excel' }).click();
  expect((await download).suggestedFilename()).toBe('tyari-month-2027-03.xlsx');

  await button(page, 'Week by hour').click();
  await expectText(page, '1 lost');
  await expectAccessible(page);
  await page.getByText('1 lost').click();
  await expectText(page, 'Wednesday 10 March, 14:00');

  await openPageNamed(page, 'Change log');
  await expectText(page, 'End time: 10 Mar 2027, 14:00 → 10 Mar 2027, 13:30');
});

test('an absence takes a driver off the alerts until it is removed', async ({ world, desk }) => {
  const hours = { start: '22:00', end: '13:00', days: [2] };
  const { fullName } = await world.addDriver({ onShift: false, hours });
  const page = await desk('');

  await page.getByRole('link', { name: 'Due at 22:00, not on shift' }).click();
  await chooseAction(page, fullName, 'Record absence');
  await submitAndClose(page, 'Record absence', { 'Last day': '12/3/27' });
  await expect(tableRow(page, fullName)).toContainText('Absent 9 Mar – 12 Mar');
  await expect(page).toHaveTitle(/^Drivers/);

  await chooseAction(page, fullName, 'Remove absence');
  await submitAndClose(page, 'Remove absence');
  await expect(page).toHaveTitle(/^\(1\) Drivers/);
});
