import { DAY, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../dev/apiClient.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { doubleTap, expectText, tap } from '../support/phone.js';

const [OLD, NEW] = ['+5977412345', '+5978765432'];

test('the desk finds a rider who keeps cancelling, blocks them, moves them and erases them', async ({
  world,
  openAdmin,
}) => {
  const rider = await world.addRider({ phone: OLD });
  const [driver, ops] = [await world.addDriver(), await world.addOps()];
  await rider.book();
  await ok(
    ops.post(`/rides/${(await driver.driveTo('awaiting_payment')).id}/cancel`, {
      reason: 'Declined',
    }),
  );
  for (let count = 0; count < 5; count++)
    await ok(rider.post(`/rides/${(await rider.book()).id}/cancel`, {}));
  const { page } = await openAdmin({ as: ops });
  const dialog = page.getByRole('dialog');
  const send = (name) => dialog.getByRole('button', { name, exact: true }).dblclick();

  await page.getByRole('link', { name: '5 cancellations in half an hour' }).click();
  await expect(page.getByRole('group', { name: 'Unpaid fares' })).toContainText('1');
  await tap(page, 'Block');
  await dialog.getByLabel('Reason').fill('Books to find our cars');
  await send('Block');
  await expectText(page, /^Blocked since .*: Books to find our cars/);
  await expect(dialog).toBeHidden();
  await expectAccessible(page);

  await tap(page, 'Change number');
  await dialog.getByLabel('New mobile number').fill('876-5432');
  await send('Send code');
  await expectText(page, 'the code that went to +597 876 5432');
  await dialog.getByLabel('Code').fill(world.sms.lastCode(NEW));
  await send('Change number');
  await expect(dialog).toBeHidden();

  await page.goto(`${world.url}/admin/rides?q=8765432`);
  await page.getByRole('link', { name: 'Open the page of Anjali' }).click();
  await page.getByRole('table').getByRole('link').first().click();
  await page.getByRole('link', { name: "Open the rider's page" }).click();
  await tap(page, 'Erase on request');
  await expect(dialog).toContainText('after 22 days if a case is open');
  await send('Erase on request');
  await expect(dialog).toBeHidden();

  await page.getByRole('link', { name: 'Deletions' }).click();
  await expectText(page, 'Unpaid fare, Block');
  await expect(page.getByText('automatically after 22 days')).toBeVisible();
  await tap(page, 'Erase record');
  await send('Erase record');
  await expectText(page, 'No deletion is waiting');
});

test('a new holder of a number starts afresh, and later moves to another number', async ({
  world,
  openPhone,
}) => {
  await world.addRider({ phone: OLD });
  world.clock.advance(180 * DAY);
  await world.addRider({ phone: NEW });
  const { page } = await openPhone({ viewport: { width: 320, height: 640 } });
  const fill = (label, text) => page.getByLabel(label).filter({ visible: true }).fill(text);
  async function enterCode(phone) {
    await expectText(page, 'We sent a code by SMS');
    await fill('6-digit code', world.sms.lastCode(phone));
  }

  await fill('Phone number', '7412345');
  await tap(page, 'Send code');
  await enterCode(OLD);
  await fill('First name', 'Dwight');
  await doubleTap(page, 'Continue');
  await expectText(page, 'That is not the name on the account. Tries left: 2.');
  await expectAccessible(page);
  await tap(page, "I'm new here");
  await tap(page, 'Start a new account');
  await expectText(page, 'What is your name?');
  await fill('First name', 'Dwight');
  await tap(page, 'Continue');

  world.clock.advance(MINUTE);
  await tap(page, 'Account');
  await tap(page, 'Change number');
  await fill('New phone number', '876 5432');
  await tap(page, 'Send code');
  await enterCode(NEW);
  await tap(page, 'Delete the other account');
  await expectText(page, 'Edit name');
  await expectText(page, '+597 876 5432');
});
