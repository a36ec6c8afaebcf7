import { expect, expectAccessible } from '../../support/fixtures.js';
import { TORARICA } from '../../support/places.js';
import {
  button,
  chooseAction,
  expectText,
  modal,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

test.use({ drawsStreets: true });

test('a manager adds a place on the map, renames and hides another, and undoes that', async ({
  ops,
  desk,
}) => {
  const found = async (q) => (await ops.get(`/places?q=${q}`)).body.places[0];
  const page = await desk('places');

  await tap(page, 'Add place');
  await submit(page, 'Add place', {
    Name: 'Kolibrie Lodge',
    'Other names': 'Korke, ',
    'Where the car stops': '52.3731, 4.8926',
  });
  await expectText(page, 'A car cannot get there');
  const spot = modal(page).getByLabel('Where the car stops');
  await spot.fill(`5°49'41"N 55°08'46"W`);
  await expect(async () => {
    await page
      .getByRole('region', { name: 'Map of the place' })
      .click({ position: { x: 200, y: 60 } });
    await expect(spot).toHaveValue(/^5\.8\d+, -55\.1\d+$/, { timeout: 500 });
  }).toPass();
  await expectAccessible(page);
  await submitAndClose(page, 'Add place');
  await expect(tableRow(page, 'Kolibrie Lodge')).toContainText('Added');
  expect(await found('korke')).toMatchObject({ label: 'Kolibrie Lodge' });

  await page.getByLabel('Rename, move or hide a place').fill('hermitage mall');
  await page.getByRole('option', { name: /^Hermitage Mall/ }).click();
  await submitAndClose(page, 'Save', { Name: 'Zuid Plaza' });
  expect(await found('hermitage+mall')).toMatchObject({ label: 'Zuid Plaza' });
  await chooseAction(page, 'Zuid Plaza', 'Hide from search');
  await expect(tableRow(page, 'On the map: Hermitage Mall')).toContainText('Hidden');

  await chooseAction(page, 'Zuid Plaza', 'Undo changes');
  await submitAndClose(page, 'Undo changes');
  await expect(button(page, 'Actions for Zuid Plaza')).toBeHidden();
  expect(await found('hermitage+mall')).toMatchObject({ label: 'Hermitage Mall' });
});

test('the desk sees what is outside, a guess or a short link, and pins a missing number', async ({
  desk,
}) => {
  const page = await desk('');
  await tap(page, 'Book for a caller');
  const destination = modal(page).getByRole('combobox', { name: 'Destination' });
  for (const [typed, shown] of [
    ['JAP airport', 'Outside service area'],
    ['hermitge mal', 'A guess'],
    ['https://maps.app.goo.gl/abc', 'paste its coordinates'],
  ]) {
    await destination.fill(typed);
    await expectText(page, shown);
  }

  await destination.fill('Kwattaweg 433');
  await page.getByRole('option', { name: /^Kwattaweg 433/ }).click();
  await expectText(page, 'This spot is not exact');
  const onTheStreet = { ...TORARICA, label: 'Kwattaweg', kind: 'street' };
  await page.route('**/places/reverse*', (route) =>
    route.fulfill({ json: { place: onTheStreet } }),
  );
  await expect(async () => {
    await page.getByRole('region', { name: 'Map of the trip' }).click();
    await expect(page.getByText('This spot is not exact')).toBeHidden();
  }).toPass();
  await expect(destination).toHaveValue(/^Kwattaweg 433/);
});
