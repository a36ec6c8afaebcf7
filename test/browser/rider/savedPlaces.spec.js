import { expect, expectAccessible } from '../../support/fixtures.js';
import { tap } from '../../support/phone.js';
import { HERMITAGE_MALL, TORARICA } from '../../support/places.js';
import { row, searchFor, test } from './riderPhone.js';

test('a new place never replaces its namesake, and a saved one can be renamed and moved', async ({
  rider,
  riderPhone,
}) => {
  await rider.post('/me/places', { kind: 'other', name: 'Oma', place: TORARICA });
  const { page } = await riderPhone();
  const name = page.getByRole('textbox', { name: 'Name' });
  await tap(page, 'Account');
  await tap(page, 'Saved places');
  await tap(page, 'Add a place');
  await searchFor(page, 'Hermitage Mall');
  await name.fill('oma');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('already have a place with this name');
  await name.fill('Gym');
  await tap(page, 'Save');

  await row(page, /^Oma/).click();
  await name.fill('Oma Lien');
  await tap(page, 'Back');
  await tap(page, 'Keep writing');
  await row(page, /^Change address/).click();
  await searchFor(page, 'Hermitage Mall');
  await tap(page, 'Save');

  await expect(row(page, /^Oma Lien/)).toContainText(HERMITAGE_MALL.label);
  await expectAccessible(page);
  expect((await rider.get('/me/places')).body.savedPlaces).toMatchObject([
    { name: 'Gym' },
    { name: 'Oma Lien', place: HERMITAGE_MALL },
  ]);
});
