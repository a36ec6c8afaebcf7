import { ok } from '../../../dev/apiClient.js';
import { expect, expectAccessible } from '../../support/fixtures.js';
import { expectText, NARROW_DESK, openPageNamed, sidewaysScrollers, test } from './desk.js';

/** Each page, with something that it shows only once its data has loaded. */
const PAGES = {
  Live: 'Rated 2 stars',
  Today: 'of 1 booked',
  Feedback: 'Too cold',
  'Day close': 'TY-0000001',
  Reports: 'By driver',
  Shifts: '1 ride',
  Drivers: 'Not trained',
  Vehicles: 'On the road',
  'Service areas': 'Riders can book',
  Places: 'No changes to the map yet',
  Settings: 'too few pickups',
  Deletions: 'Erase record',
  'Change log': 'Dispatch phone: none → +597 471 234',
  Rides: 'from Torarica',
};

test('every page shows its data, fits 768 px, and has nothing serious for axe', async ({
  world,
  ops,
  desk,
  rideIn,
}) => {
  const { rider, ride } = await rideIn('completed');
  await ok(rider.post(`/rides/${ride.id}/rating`, { stars: 2, feedback: 'Too cold' }));
  await ok(ops.patch('/ops/settings', { dispatchPhone: '471234' }));
  await ok((await world.addDriver({ onShift: false })).delete('/me'));
  await world.addDriver({ onShift: false, trainedOn: null });
  const page = await desk('', NARROW_DESK);

  async function expectFinished(text) {
    await expectText(page, text);
    expect(await sidewaysScrollers(page), text).toEqual([]);
    await expectAccessible(page);
  }

  for (const [name, text] of Object.entries(PAGES)) {
    await openPageNamed(page, name);
    await expectFinished(text);
  }
  await page.getByText('from Torarica').click();
  await expectFinished('Download receipt');
  await page.getByRole('link', { name: "Open the rider's page" }).click();
  await expectFinished('No-shows');

  await page.setViewportSize({ width: 1280, height: 760 });
  await expect(page.getByRole('link', { name: 'Change log' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('link', { name: /^Live/ })).toBeInViewport({ ratio: 1 });
});
