import { MINUTE } from '@tyari/common/limits.js';
import { expect } from '../../support/fixtures.js';
import { button, doubleTap, expectText, tap } from '../../support/phone.js';
import { expectScreen, row, searchFor, test } from './riderPhone.js';

test('no double tap books a ride before its fare was seen', async ({ world, riderPhone }) => {
  const { page, network } = await riderPhone();
  async function expectBookings(count) {
    await button(page, 'Confirm ride').click({ trial: true });
    expect(network.requests.filter((call) => call === 'POST /rides')).toHaveLength(count);
  }

  await row(page, 'Where to?').click();
  await searchFor(page, 'Keizerstraat 12');
  await doubleTap(page, 'Confirm destination', 450);
  await expectBookings(0);

  await world.advance(6 * MINUTE);
  await doubleTap(page, 'Confirm ride', 450);
  await expectText(page, 'That quote expired');
  await expectBookings(1);

  await doubleTap(page, 'Confirm ride', 450);
  await expectScreen(page, 'Finding a driver');
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, 'Cancel');
  await tap(page, 'Cancel ride');
  await doubleTap(page, 'Book again', 450);
  await expectBookings(2);
});
