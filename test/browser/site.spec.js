import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, tap } from '../support/phone.js';

test('a rider reads the privacy notice and deletes their account without the app', async ({
  world,
  openPage,
}) => {
  const rider = await world.addRider({ phone: '+5977412345' });
  const page = await openPage({ viewport: { width: 320, height: 568 }, locale: 'nl-SR' });
  const blocked = [];
  page.on('console', (message) => message.type() === 'error' && blocked.push(message.text()));

  async function expectPage(name) {
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    await expectAccessible(page);
  }

  await page.goto(world.url);
  await expectPage('Waar we rijden');
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expectPage('What we keep');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('link', { name: 'without the app' }).click();
  await page.getByLabel('Phone number').fill('0741-2345');
  await tap(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeFocused();
  await expectPage('Delete your account');
  await codeField.fill(world.sms.lastCode(rider.phone).replace(/^.../, '$& '));
  await button(page, 'Delete my account').dblclick();
  await expectPage('Your account is closed');

  expect((await rider.get('/me')).status).toBe(401);
  expect(blocked).toEqual([]);
});
