import { expect, expectAccessible } from '../../support/fixtures.js';
import { row } from '../rider/riderPhone.js';
import {
  chooseAction,
  expectText,
  openPageNamed,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

test('an overcharge is noted and refunded once despite a lost reply, and the rider gets the credit note', async ({
  desk,
  rideIn,
  openPhone,
}) => {
  const { ride, rider } = await rideIn('completed');
  const page = await desk(`rides/${ride.id}`);

  await chooseAction(page, 'this payment', 'Note a wrong amount');
  await submitAndClose(page, 'Note amount', {
    'Amount on the slip (USD)': '40',
    Reason: 'Mistyped',
  });
  await chooseAction(page, 'this payment', 'Record refund');
  await submit(page, 'Record refund', {
    'Amount refunded (USD)': '41',
    Reason: 'Charged too much',
  });
  await expectText(page, 'more than is left of this payment');

  await page.route(
    '**/refund',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submit(page, 'Record refund', { 'Amount refunded (USD)': '15,5' });
  await expectText(page, 'may not have gone through');
  await submitAndClose(page, 'Record refund');
  await expectText(page, 'Refund of $15.50 recorded, with credit note CN-0000001.');
  await expectAccessible(page);

  await openPageNamed(page, 'Day close');
  await expect(page.getByRole('group', { name: 'Net takings' })).toContainText('$24.50');
  await expect(tableRow(page, 'CN-0000001')).toContainText('−$15.50');

  const { page: phone } = await openPhone({ as: rider });
  await tap(phone, 'History');
  await row(phone, '$15.50 refunded').click();
  await expectText(phone, 'Your card was charged $40.00');
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    tap(phone, 'Save or share credit note CN-0000001'),
  ]);
  expect(download.suggestedFilename()).toBe('Tyari-CN-0000001.pdf');
});

test("a replaced car's charge is refunded from its notice", async ({
  world,
  ops,
  desk,
  rideIn,
}) => {
  const { ride, driver } = await rideIn('in_progress');
  const second = await world.addDriver({ fullName: 'Shanice Pinas' });
  await ops.post(`/ops/rides/${ride.id}/assign`, { driverId: second.id });
  await driver.post(`/rides/${ride.id}/payment`, { amount: ride.fare });
  await second.driveTo('completed');
  const page = await desk(`rides/${ride.id}`);

  await expectText(page, 'It counts in the takings of that car.');
  await tap(page, 'Record refund');
  await expectText(page, `on the terminal of ${driver.vehicle.plate}`);
  await submitAndClose(page, 'Record refund', { Reason: 'Paid twice' });

  await expectText(page, `Refund of $${ride.fare} recorded`);
  expect((await ops.ride(ride.id)).charge).toMatchObject({ state: 'taken', net: ride.fare });
});
