import { expect, expectAccessible } from '../../support/fixtures.js';
import { HERMITAGE_MALL } from '../../support/places.js';
import { expectText, sidewaysScrollers, tap, test } from './desk.js';

test('on a phone, Dutch is chosen at sign-in and remembered, and every page fits', async ({
  world,
  ops,
  openAdmin,
  rideIn,
}) => {
  const { ride } = await rideIn('completed', {
    dropoff: { ...HERMITAGE_MALL, detail: 'Lalla Rookhweg' },
  });
  const { page } = await openAdmin({
    path: `rides/${ride.id}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  });
  await tap(page, 'Nederlands');

  const { send } = world.sms;
  world.sms.send = () => Promise.reject(new Error('The gateway is down'));
  await page.getByLabel('Mobiel nummer').fill(ops.phone);
  await tap(page, 'Code versturen');
  await expectText(page, 'is niet verstuurd');
  await expect(page.getByText('Per sms verstuurd')).toBeHidden();
  world.sms.send = send;
  await tap(page, 'Nieuwe code sturen');
  await expectText(page, 'Per sms verstuurd');
  await page.getByLabel('Code').fill(world.sms.lastCode(ops.phone));
  await tap(page, 'Inloggen');

  for (const text of ['Geboekt op 10 mrt. 2027', 'Starttarief', 'US$ 1,50', 'BYD Dolphin, Wit']) {
    await expectText(page, text);
  }
  expect(await sidewaysScrollers(page)).toEqual([]);

  const links = page
    .getByRole('navigation', { name: "Pagina's", exact: true, includeHidden: true })
    .locator('a');
  expect(await links.count()).toBeGreaterThan(10);
  for (const link of await links.all()) {
    await page.getByRole('button', { name: 'Menu' }).click();
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByText('Laden…')).toHaveCount(0);
    expect(await sidewaysScrollers(page), page.url()).toEqual([]);
  }

  await page.goto(`${world.url}/admin/rides`);
  await expectText(page, 'Hermitage Mall, Lalla Rookhweg');
  await expectAccessible(page);
});
