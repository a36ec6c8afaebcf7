import { expect } from '../../support/fixtures.js';
import { tap } from '../../support/phone.js';
import { row, searchFor, test } from './riderPhone.js';

test.use({ drawsStreets: true });

test('zooming Home keeps the typed address under the pin, and dragging moves it', async ({
  riderPhone,
}) => {
  const { page } = await riderPhone();
  await row(page, /^Pickup/).click();
  await searchFor(page, 'Keizerstraat 12');
  await tap(page, 'Confirm pickup');
  const pickup = row(page, /^Pickup/);
  await expect(pickup).toContainText('Keizerstraat 12');

  const map = page.locator('canvas').filter({ visible: true });
  const besideThePin = { position: { x: 60, y: 110 } };
  const cameToRest = () =>
    expect(async () =>
      expect((await map.screenshot()).equals(await map.screenshot())).toBe(true),
    ).toPass();

  await map.dblclick(besideThePin);
  await cameToRest();
  await page.mouse.wheel(0, 400);
  await cameToRest();
  await expect(pickup).toContainText('Keizerstraat 12');

  await page.mouse.down();
  await page.mouse.move(140, 150, { steps: 5 });
  await page.mouse.up();
  await expect(pickup).not.toContainText('Keizerstraat 12');
});
