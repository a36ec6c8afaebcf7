import { PAGE_SIZE } from '@tyari/common/limits.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import {
  button,
  chooseAction,
  modal,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

test('a list pages on the server, and its filter and page survive a reload', async ({
  world,
  desk,
}) => {
  const cars = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
    model: 'Nissan Leaf',
    plate: `PA ${10 + index}`,
    colour: 'Blue',
  }));
  await world.db.Vehicle.bulkCreate([...cars, { model: 'BYD', plate: 'PB 1', colour: 'Red' }], {
    fields: ['id', 'model', 'plate', 'colour'],
  });
  const page = await desk('vehicles');

  await page.getByLabel('Search').fill('leaf');
  await expect(page).toHaveURL(/q=leaf/);
  await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');
  await tap(page, 'Next');
  await expect(tableRow(page, 'PA 30')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Search')).toHaveValue('leaf');
  await expect(tableRow(page, 'Parked')).toHaveText([/PA 30/]);
  await tap(page, 'Previous');
  await expect(tableRow(page, 'Parked')).toHaveCount(PAGE_SIZE);
});

test('a driver is edited by keyboard alone, and typing is never lost without a question', async ({
  world,
  desk,
}) => {
  const hours = { start: '07:00', end: '15:00', days: [1, 2, 3] };
  const { vehicle } = await world.addDriver({ hours });
  const page = await desk('drivers');
  const { keyboard } = page;
  const hasFocus = (control) => control.evaluate((element) => element === document.activeElement);

  await expect(async () => {
    await keyboard.press('Tab');
    expect(await hasFocus(button(page, 'Actions for Ravi Kensmil'))).toBe(true);
  }).toPass({ intervals: [0] });
  await keyboard.press('Enter');
  await expect(page.getByRole('menu')).toBeFocused();
  await keyboard.press('Enter');

  await expect(page.getByLabel('Full name')).toBeFocused();
  await keyboard.press('ControlOrMeta+a');
  await keyboard.type('Ravi Pinas');
  await keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await expectAccessible(page);
  await keyboard.press('Enter');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await keyboard.press('Enter');

  await expect(button(page, 'Actions for Ravi Pinas')).toBeFocused();
  await expect(tableRow(page, vehicle.plate)).toContainText('07:00–15:00Mon–Wed');
});

test("a rider's number and an open ride each get a choice before anything changes", async ({
  world,
  desk,
  rideIn,
}) => {
  const { driver, rider } = await rideIn('en_route');
  const { phone } = await world.addRider();
  const page = await desk('drivers');

  await tap(page, 'Add driver');
  await submit(page, 'Add driver', { 'Full name': 'Mei Chin', 'Mobile number': driver.phone });
  await expect(page.getByLabel('Mobile number')).toHaveAccessibleDescription(
    /already belongs to Ravi Kensmil/,
  );
  await submit(page, 'Add driver', { 'Mobile number': phone });
  await submitAndClose(page, 'Make it a driver account');
  await expect(tableRow(page, 'Mei Chin')).toContainText('No car');

  await chooseAction(page, 'Ravi Kensmil', 'Deactivate');
  await submit(page, 'Deactivate');
  await expect(modal(page)).toContainText('has a ride that is still open');
  expect((await rider.ride()).status).toBe('en_route');
  await submitAndClose(page, 'Deactivate anyway');
  await expect(tableRow(page, 'Ravi Kensmil')).toBeHidden();
  expect(await rider.ride()).toMatchObject({ status: 'en_route', driverId: driver.id });
});
