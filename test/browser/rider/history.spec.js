import { readFile } from 'node:fs/promises';
import { DAY } from '@tyari/common/limits.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { button, expectText, tap } from '../../support/phone.js';
import { HERMITAGE_MALL, TORARICA } from '../../support/places.js';
import { expectFareLine, expectScreen, routesMeasure, row, test } from './riderPhone.js';

test.beforeEach(async ({ world, rider, driver }) => {
  routesMeasure(world, 2000);
  await rider.book();
  await driver.driveTo('completed');
});

test('check 11: Rebook opens Quote with the same places and a new fare', async ({
  world,
  riderPhone,
}) => {
  const { page } = await riderPhone();
  await tap(page, 'History');
  await expect(row(page, 'Completed')).toContainText('$5.00');
  await expectAccessible(page);

  routesMeasure(world, 6400);
  await tap(page, 'Rebook');
  await expect(button(page, `Change pickup: ${TORARICA.label}`)).toBeVisible();
  await expect(button(page, `Change destination: ${HERMITAGE_MALL.label}`)).toBeVisible();
  await expectFareLine(page, 'Total', '$12.06');
});

test('check 12: 4 stars with text reach operations, and the ride cannot be rated again', async ({
  world,
  riderPhone,
}) => {
  const ops = await world.addOps();
  const { page } = await riderPhone();
  await tap(page, 'History');
  await row(page, 'Completed').click();
  await tap(page, 'Rate trip');
  await expect(button(page, 'Submit')).toBeDisabled();
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await page.getByRole('textbox').fill('Quiet car, careful driver.');
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'Keep writing');
  await tap(page, 'Submit');
  await tap(page, 'Done');

  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(button(page, 'Rate trip')).toBeHidden();
  expect((await ops.get('/ops/feedback')).body.feedback).toMatchObject([
    { stars: 4, feedback: 'Quiet car, careful driver.' },
  ]);
});

test('a receipt comes as a PDF, and is still there offline a week later', async ({
  riderPhone,
}) => {
  const { page, network } = await riderPhone();
  await tap(page, 'History');
  await row(page, 'Completed').click();
  const download = page.waitForEvent('download');
  await tap(page, 'Save or share as PDF');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('minimumAdjustment');

  network.cut();
  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await page.reload();
  await expectText(page, 'You are offline');
  await tap(page, 'History');
  await expect(button(page, 'Rebook')).toBeDisabled();
  await row(page, 'Completed').click();
  await expectScreen(page, 'Receipt');
  await expectFareLine(page, 'Minimum adjustment', '$0.20');
  await expectFareLine(page, 'Total', '$5.00');
});
