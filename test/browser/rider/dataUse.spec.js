import { roundPoint } from '@tyari/common/geo.js';
import { FIX_EVERY_MS, MINUTE } from '@tyari/common/limits.js';
import { LOWEST_LABEL_LAYER } from '@tyari/common/mapLayers.js';
import { ok } from '../../../dev/apiClient.js';
import { expect } from '../../support/fixtures.js';
import { tap } from '../../support/phone.js';
import { northOf, TORARICA } from '../../support/places.js';
import { expectScreen, row, test } from './riderPhone.js';

const MINUTES = { toPickup: 5, trip: 20 };
const FIXES_PER_JUMP = 3;
const ANDROID_USER_AGENT = 'okhttp/4.12.0';
// The server pings by a timer that no test can move: a 2-byte ping and a 6-byte pong a minute.
const SERVER_HEARTBEAT_BYTES = 8 * (MINUTES.toPickup + MINUTES.trip);
// A style that failed to load would be asked for again and again.
const BLANK_MAP = {
  json: { version: 8, sources: {}, layers: [{ id: LOWEST_LABEL_LAYER, type: 'background' }] },
  headers: {
    'x-server-time': String(Date.now()),
    'access-control-expose-headers': 'x-server-time',
  },
};

test('a whole 20-minute ride costs under 100 KB, the map aside', async ({
  world,
  driver,
  riderPhone,
}) => {
  test.slow();
  const { page, network } = await riderPhone({
    userAgent: ANDROID_USER_AGENT,
    async prepare(phone) {
      await phone.page.clock.install();
      await phone.page.route('**/map/**', (request) => request.fulfill(BLANK_MAP));
      // Only the dev entry asks for these: its fake texts, and the user of the token it is given.
      await phone.page.route('**/dev/messages', (request) => request.fulfill({ status: 204 }));
      await phone.page.route('**/me', (request) => request.continue({ url: `${world.url}/me` }), {
        times: 1,
      });
    },
  });
  const bytesBy = { launch: network.bytes() };

  /** Moves the phone's clock too, so that its own heartbeats and refreshes are counted. */
  async function driveFor(minutes) {
    for (let fix = 0; fix < (minutes * MINUTE) / FIX_EVERY_MS.onRide; fix++) {
      world.clock.advance(FIX_EVERY_MS.onRide);
      if (fix % FIXES_PER_JUMP === 0)
        await page.clock.fastForward(FIXES_PER_JUMP * FIX_EVERY_MS.onRide);
      const { lat, lng } = northOf(TORARICA, fix * 7.3);
      const asTheAppSends = { ...roundPoint({ lat, lng: lng + fix / 7e6 }), heading: 12.5 };
      await ok(driver.post('/driver/location', asTheAppSends));
    }
  }

  await row(page, 'Where to?').click();
  for (const typed of ['Her', 'Hermit', 'Hermitage M']) {
    await Promise.all([page.waitForResponse('**/places?*'), page.getByRole('textbox').fill(typed)]);
  }
  await row(page, 'Hermitage Mall').click();
  await tap(page, 'Confirm ride');
  await expectScreen(page, 'Driver assigned');
  bytesBy.booking = network.bytes();

  await driver.driveTo('en_route');
  await driveFor(MINUTES.toPickup);
  bytesBy.pickup = network.bytes();

  await driver.driveTo('in_progress');
  await driveFor(MINUTES.trip);
  await driver.driveTo('completed');
  await expectScreen(page, 'Receipt');
  bytesBy.receipt = network.bytes() + SERVER_HEARTBEAT_BYTES;

  console.log('Bytes used by the end of each part:', bytesBy);
  expect(bytesBy.receipt).toBeLessThan(100_000);
});
