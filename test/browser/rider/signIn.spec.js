import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, loseSignal, tap } from '../../support/phone.js';
import { expectScreen, row, signIn, test } from './riderPhone.js';

const cachedOnPhone = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('check 1: a valid number and the correct code bring a new rider to Profile setup', async ({
  world,
  openPhone,
}) => {
  const { page } = await openPhone();
  await row(page, 'Suriname, +597').click();
  await page.getByRole('textbox').fill('nederl');
  await expect(row(page, '+31')).toBeVisible();
  await tap(page, 'Back');

  await page.getByRole('textbox').fill('471234');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('cannot receive an SMS');
  await expectAccessible(page);

  await page.getByRole('textbox').fill('741-2345');
  await tap(page, 'Send code');
  await expect(row(page, /Resend code in \d+ s/)).toBeDisabled();
  const code = world.sms.lastCode('+5977412345');
  await page.getByRole('textbox').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Tries left: 4');
  await page.getByRole('textbox').pressSequentially(code);

  await expectScreen(page, 'What is your name?');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Enter your first name.');
  await page.getByRole('textbox').fill('  Anjali ');
  await tap(page, 'Continue');
  await expectScreen(page, 'Hello, Anjali');
});

test("the next rider on a phone sees nothing of the last one's", async ({
  world,
  rider,
  driver,
  riderPhone,
}) => {
  await rider.book();
  await driver.driveTo('completed');
  const next = await world.addRider({ firstName: 'Dewi' });
  const phone = await riderPhone();
  const { page } = phone;
  await expect.poll(() => cachedOnPhone(page)).toContain('Hermitage Mall');

  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await signIn(page, world, next.phone);
  await tap(page, 'History');
  await expectScreen(page, 'No rides yet');
  await loseSignal(phone);

  await expectScreen(page, 'No rides yet');
  expect(await cachedOnPhone(page)).not.toContain('Hermitage Mall');
  expect((await rider.get('/me')).status).toBe(401);
});

test('Account changes the name and the language, and deletes only after the typed word', async ({
  rider,
  riderPhone,
}) => {
  const { page } = await riderPhone();
  await tap(page, 'Account');
  await expectAccessible(page);
  await tap(page, 'Edit name');
  await page.getByRole('textbox').fill('Shanti');
  await tap(page, 'Save');
  await row(page, 'Language').click();
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await tap(page, 'Klaar');
  await expect
    .poll(async () => (await rider.get('/me')).body.user)
    .toMatchObject({ firstName: 'Shanti', language: 'nl' });

  await tap(page, 'Account verwijderen');
  await expect(button(page, 'Verwijder mijn account')).toBeDisabled();
  await page.getByRole('textbox').fill('verwijder ');
  await tap(page, 'Verwijder mijn account');

  await expectText(page, 'Je account is gesloten');
  expect((await rider.get('/me')).status).toBe(401);
  expect(await cachedOnPhone(page)).not.toContain(rider.id);
});
