import { HOUR, PAGE_SIZE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { expectAccessible } from '../../support/fixtures.js';
import { expectText, tap } from '../../support/phone.js';
import { openTab, test } from './driverPhone.js';

test('a driver reads their shifts back to the first, and sees a correction', async ({
  world,
  openPhone,
}) => {
  const [driver, rider] = await Promise.all([world.addDriver(), world.addRider()]);
  await ok(driver.post(`/rides/${(await rider.book()).id}/decline`));
  for (let count = 0; count <= PAGE_SIZE; count++) {
    await driver.startShift();
    world.clock.advance(HOUR);
    await ok(driver.put('/driver/shift', { onShift: false }));
  }
  const { page } = await openPhone({ as: driver });

  await openTab(page, 'Hours');
  await tap(page, 'Show older shifts');
  await expectText(page, 'Ride declined');
  await expectAccessible(page);

  await openTab(page, 'Today');
  const [{ id }] = (await ok(driver.get('/driver/shifts'))).shifts;
  await ok((await world.addOps()).patch(`/ops/shifts/${id}`, { breakMinutes: 25 }));
  await openTab(page, 'Hours');
  await expectText(page, '0:35 h');
  await expectText(page, 'Corrected');
});
