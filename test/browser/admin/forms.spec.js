import { ok } from '../../../dev/apiClient.js';
import { expect } from '../../support/fixtures.js';
import {
  button,
  chooseAction,
  expectText,
  modal,
  openPageNamed,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

test("an edit keeps a colleague's changes, and Back closes its dialog without losing what was typed", async ({
  world,
  ops,
  desk,
}) => {
  const { id } = await world.addDriver();
  const page = await desk('log', { locale: 'en-US' });
  await openPageNamed(page, 'Drivers');

  await chooseAction(page, 'Ravi Kensmil', 'Edit');
  await page.goBack();
  await expect(modal(page)).toBeHidden();

  await chooseAction(page, 'Ravi Kensmil', 'Edit');
  await page.getByLabel('Trained on').fill('2/3/27');
  await page.goBack();
  await tap(page, 'Keep editing');
  const theirs = {
    phone: '+5977412345',
    vettedOn: '2027-01-05',
    hours: { start: '07:00', end: '15:00', days: [1] },
  };
  await ok(ops.patch(`/ops/drivers/${id}`, theirs));
  await submitAndClose(page, 'Save');

  expect((await ok(ops.get(`/ops/drivers/${id}`))).driver).toMatchObject({
    ...theirs,
    trainedOn: '2027-03-02',
  });
  await page.goBack();
  await expectText(page, 'Trained on: 19 Jan 2026 → 2 Mar 2027');
});

test('a ride that moves on under an open dialog is never misreported', async ({ desk, rideIn }) => {
  const { driver, rider, ride } = await rideIn('arrived');
  const page = await desk(`rides/${ride.id}`);

  await tap(page, 'Cancel ride');
  await driver.driveTo('in_progress');
  await submit(page, 'Cancel ride', { Reason: 'The street is flooded' });
  await expect(modal(page)).toContainText(
    'The trip has begun. If you cancel, it will show as unpaid',
  );
  expect((await rider.ride()).status).toBe('in_progress');
  await button(page, 'Cancel as unpaid').press('Enter');
  await expectText(page, 'Ride cancelled.');

  await tap(page, 'Record payment');
  await ok(driver.post(`/rides/${ride.id}/payment`, { amount: ride.fare, approvalRef: '0041' }));
  await submitAndClose(page, 'Record payment', {
    'Approval reference': '0042',
    'Time on the slip': '12:00',
  });
  await expectText(page, 'already recorded, with reference 0041');
  await expectText(page, 'By Marlies (ops) · 0042');
});

test('a double click handles one complaint, and each end of a range is typed alone', async ({
  ops,
  desk,
  rideIn,
}) => {
  for (const feedback of ['Too cold', 'Too warm']) {
    const { rider, driver, ride } = await rideIn('completed');
    await ok(rider.post(`/rides/${ride.id}/rating`, { stars: 1, feedback }));
    await ok(driver.put('/driver/shift', { onShift: false }));
  }
  const page = await desk('feedback?handled=false');
  const { x, y } = await button(page, 'Mark handled').first().boundingBox();
  const mouse = await page.context().newCDPSession(page);
  const start = Date.now();

  /** The click carries its own time, so a slow machine cannot turn it into two single ones. */
  async function clickAt(ms) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const click = { x: x + 20, y: y + 20, button: 'left', clickCount: 1 };
      await mouse.send('Input.dispatchMouseEvent', {
        ...click,
        type,
        timestamp: (start + ms) / 1000,
      });
    }
  }

  const changes = [];
  page.on('request', (request) => request.method() === 'PATCH' && changes.push(request));
  await clickAt(0);
  await expect(tableRow(page, 'Too ')).toHaveCount(1);
  await clickAt(450);
  expect((await ok(ops.get('/ops/feedback?handled=false'))).feedback).toHaveLength(1);
  expect(changes).toHaveLength(1);
  await clickAt(600);
  await expectText(page, 'Nothing matches');

  await openPageNamed(page, 'Day close');
  await tap(page, 'Last 7 days');
  const [from, to] = ['From', 'To'].map((label) => page.getByLabel(label, { exact: true }));
  await to.clear();
  await to.pressSequentially('1-3-2027');
  await expectText(page, 'The last day is before the first.');
  await expect(from).toHaveValue('04-03-2027');
  await from.fill('31-02-2027');
  await from.press('Enter');
  await expect(from).toHaveAccessibleDescription(/with the day first/);
  await from.fill('28 feb 27');
  await from.press('Enter');
  await expect(page).toHaveURL(/from=2027-02-28&to=2027-03-01/);
});
