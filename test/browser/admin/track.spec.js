import { readFile } from 'node:fs/promises';
import { SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { ACROSS_THE_RIVER, northOf, TORARICA } from '../../support/places.js';
import { button, expectText, openPageNamed, tableRow, test } from './desk.js';

test.use({ drawsStreets: true });

test('a trip that ends across the river alerts, and its page shows where the car went', async ({
  world,
  desk,
  rideIn,
}) => {
  const { driver, ride } = await rideIn('in_progress');
  for (const [seconds, spot] of [
    [5, TORARICA],
    [30, northOf(TORARICA, -300)],
    [300, northOf(ACROSS_THE_RIVER, 300)],
    [30, ACROSS_THE_RIVER],
  ]) {
    world.clock.advance(seconds * SECOND);
    await ok(driver.post('/driver/location', spot));
  }
  await ok(driver.post(`/rides/${ride.id}/status`, { status: 'awaiting_payment' }));

  const page = await desk('');
  await page.getByRole('link', { name: 'A trip left the service area' }).click();
  await expect(
    page.getByRole('list', { name: 'Lines on the map' }).getByRole('listitem'),
  ).toHaveText(['Quoted route', 'Driven, 12:00–12:06', 'No positions, 12:00–12:05']);
  await expectText(page, 'Trip ended 7.1 km from the destination');
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download GPX' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'lat="5.807500" lon="-55.141500"',
  );

  await button(page, 'Mark as checked').first().dblclick();
  await expect(page.getByText('Checked by Marlies')).toHaveCount(1);
  await openPageNamed(page, 'Change log');
  for (const action of [
    "Looked at a ride's track",
    "Downloaded a ride's track",
    'Checked an alert',
  ]) {
    await expect(tableRow(page, action)).toHaveCount(1);
  }
});
