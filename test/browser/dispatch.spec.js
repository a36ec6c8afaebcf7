import { ok } from '../../dev/apiClient.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { expectText, tap } from '../support/phone.js';

test.use({ drawsStreets: true });

const EDGE_OF_TOWN = { lat: 5.8696, lng: -55.1005 };

test('a free driver and ops see where to wait, until the driver takes a break', async ({
  world,
  openPhone,
  openAdmin,
}) => {
  const driver = await world.addDriver({ at: EDGE_OF_TOWN });
  const { page: live } = await openAdmin({ as: await world.addOps(), reducedMotion: 'reduce' });
  const { page } = await openPhone({ as: driver, position: EDGE_OF_TOWN });
  await live.getByRole('tab', { name: 'Cars' }).click();
  await expectText(page, 'Ready for rides');

  await world.advance(0);
  const { label, lat, lng } = (await ok(driver.get('/driver/shift'))).shift.waitAt;
  await expectText(page, `Best place to wait${label}`);
  await expectText(live, `Advised to wait at ${label}`);
  await expectAccessible(page);
  await tap(page, 'Navigate');
  expect(await page.evaluate(() => globalThis.tyariDev.position)).toMatchObject({ lat, lng });

  await tap(page, 'Break');
  await expect(page.getByText(label)).toBeHidden();
  await expect(live.getByText(label)).toBeHidden();
});
