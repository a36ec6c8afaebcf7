import { DRIVER_SEARCH_MS, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver;

beforeEach(async () => {
  // Every fare is $12.06, and every pickup is a drive of 200 s.
  world.routeEngine.route = async (from, to) => ({
    metres: 6400,
    seconds: 700,
    points: [from, to],
  });
  world.routeEngine.drivesToEach = async (cars, pins) =>
    pins.map(() => cars.map(() => ({ metres: 900, seconds: 200 })));
  [rider, driver] = await Promise.all([world.addRider(), world.addDriver({ onShift: false })]);
});

async function pickUpAfter(seconds) {
  await rideTo('en_route', { rider, driver });
  world.clock.advance(seconds * SECOND);
  const { id, fare } = await driver.driveTo('arrived');
  await ok(ops.post(`/rides/${id}/payment`, { amount: fare }));
}

test("the day's figures count rides, takings, waits and lost demand by Paramaribo hour", async () => {
  await rider.book();
  await world.advance(DRIVER_SEARCH_MS);
  world.clock.advance(10 * HOUR);
  for (const seconds of [120, 240, 900]) await pickUpAfter(seconds);
  await ok(rider.post(`/rides/${(await rider.book()).id}/cancel`));

  const { day, totals, hours } = await ops.read('figures');

  expect(day).toBe('2027-03-10');
  expect(totals).toEqual({
    booked: 5,
    open: 0,
    completed: 3,
    cancelled: 1,
    noDriver: 1,
    retried: 0,
    lostFares: '12.06',
    charges: 3,
    takings: '36.18',
    waitSeconds: 240,
    promisedSeconds: 200,
  });
  expect(hours.filter(({ booked }) => booked > 0)).toMatchObject([
    { hour: 12, noDriver: 1, takings: '0.00', waitSeconds: null },
    { hour: 22, completed: 3, takings: '36.18' },
  ]);
  expect((await ops.read('figures', { day: '2027-03-11' })).totals).toMatchObject({
    booked: 0,
    takings: '0.00',
  });
});

test('late pickups suggest a scale, which stretches ETAs and starts the count again', async () => {
  for (let count = 0; count < 19; count++) await pickUpAfter(300);
  expect(await ops.read('pickup-times')).toMatchObject({ pickups: 19, suggestedScale: null });

  await pickUpAfter(300);
  const { days, suggestedScale } = await ops.read('pickup-times');
  expect(days.at(-1)).toEqual({ day: '2027-03-10', promisedSeconds: 200, waitSeconds: 300 });
  expect(suggestedScale).toBe(1.5);

  world.clock.advance(MINUTE);
  await ok(ops.patch('/ops/settings', { etaScale: suggestedScale }));
  await driver.startShift();
  expect(await rider.quote()).toMatchObject({ pickupSeconds: 300, total: '12.06' });
  expect(await ops.read('pickup-times')).toMatchObject({
    etaScale: 1.5,
    pickups: 0,
    suggestedScale: null,
  });
});
