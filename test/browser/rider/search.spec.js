import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, tap } from '../../support/phone.js';
import { row, searchFor, test } from './riderPhone.js';

test('search marks a guess and a place outside, which cannot be booked', async ({ riderPhone }) => {
  const { page } = await riderPhone();
  const box = page.getByRole('textbox');
  await row(page, 'Where to?').click();

  await box.fill('hermitge mal https://maps.app.goo.gl/abc');
  await expectText(page, 'paste its coordinates');
  await expect(row(page, 'Hermitage Mall')).toContainText('Did you mean this?');
  await box.fill(`${'Ik sta hier. '.repeat(10)} https://maps.google.com/?q=5.82807,-55.14623`);
  await expect(row(page, /^Torarica Hotel/)).toBeVisible();

  await box.fill('JAP airport');
  const airport = row(page, /^Johan Adolf Pengel/);
  await expect(airport).toContainText('Outside service area');
  await expectAccessible(page);
  await airport.click();
  await expect(page.getByRole('alert')).toContainText('Outside service area');
  await expect(button(page, 'Confirm ride')).toBeDisabled();
});

test('saving a place outside warns, then and in the list', async ({ riderPhone }) => {
  const { page } = await riderPhone();
  await tap(page, 'Account');
  await tap(page, 'Saved places');
  await tap(page, 'Add a place');
  await searchFor(page, 'Lelydorp');
  await expectText(page, 'we do not drive to or from it');
  await page.getByRole('textbox', { name: 'Name' }).fill('Oma');
  await tap(page, 'Save');
  await expect(row(page, /^Oma/)).toContainText('Outside service area');
});
