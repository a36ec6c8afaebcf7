import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';
import { blankerFor } from '../../services/accounts/blanking.js';

const PHONE = '+5977412345';
const world = worldPerTest();
let rider, driver, ops;

beforeEach(async () => {
  rider = await world.addRider({ phone: PHONE, firstName: 'Xiomara' });
  driver = await world.addDriver({ at: TORARICA });
  ops = await world.addOps();
});

const act = (action, body) => ok(ops.post(`/ops/riders/${rider.id}/${action}`, body));
const tryToBook = async (who = rider) => who.post('/rides', { quoteId: (await who.quote()).id });
const everything = async () => JSON.stringify(await dumpTables(world));

async function tryAtDesk() {
  const caller = { phone: PHONE, firstName: 'Xiomara', pickup: TORARICA, dropoff: HERMITAGE_MALL };
  return ops.post('/ops/rides', { quoteId: (await ok(ops.post('/ops/quotes', caller))).quote.id });
}

async function rideTo(status) {
  await rider.book();
  return driver.driveTo(status);
}

async function leaveUnpaid() {
  const ride = await rideTo('awaiting_payment');
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'Card declined' }));
  return ride;
}

describe('cancelling', () => {
  const bookAndCancel = async () =>
    (await ok(rider.post(`/rides/${(await rider.book()).id}/cancel`, {}))).ride;
  const alerts = async () =>
    (await ok(ops.get('/ops/alerts'))).alerts.filter(({ riderId }) => riderId);

  test('five rides with a driver in half an hour makes booking wait, and tells ops', async () => {
    await bookAndCancel();
    world.clock.advance(MINUTE);
    for (let count = 1; count < 4; count++) await bookAndCancel();
    expect(await alerts()).toEqual([]);
    const { id, quoteId } = await bookAndCancel();

    expect((await tryToBook()).body.error).toMatchObject({
      code: 'too_many_cancellations',
      details: { retryAfterMinutes: 29 },
    });
    expect((await ok(rider.post('/rides', { quoteId }))).ride.id).toBe(id);
    expect(await alerts()).toMatchObject([
      { kind: 'many_cancellations', riderId: rider.id, count: 5 },
    ]);

    await ok(rider.delete('/me'));
    const signedUpAgain = await world.addRider({ phone: PHONE });
    expect((await tryToBook(signedUpAgain)).status).toBe(429);
    await ok(ops.post(`/rides/${(await ok(tryAtDesk())).ride.id}/cancel`, { reason: 'Asked' }));

    world.clock.advance(29 * MINUTE);
    expect(await alerts()).toEqual([]);
    expect((await tryToBook(signedUpAgain)).status).toBe(200);
  });

  test('a search that found no car never counts', async () => {
    await ok(driver.put('/driver/shift', { onShift: false }));
    for (let count = 0; count < 5; count++) await bookAndCancel();
    expect((await tryToBook()).status).toBe(200);
  });
});

test("a rider's page is found by number, and holds their rides, no-shows, unpaid fares and notes", async () => {
  await rideTo('completed');
  const missed = await rideTo('arrived');
  world.clock.advance(5 * MINUTE);
  await ok(driver.post('/driver/location', TORARICA));
  await ok(driver.post(`/rides/${missed.id}/cancel`, { reason: 'rider_no_show' }));
  const unpaid = await leaveUnpaid();
  await (await world.addRider()).book();
  await Promise.all([1, 2].map(() => act('notes', { text: 'Will pay on Friday' })));

  const { riders } = await ok(ops.get('/ops/riders?phone=00597 741-2345'));
  expect((await ok(ops.get(`/ops/riders/${riders[0].id}`))).rider).toMatchObject({
    firstName: 'Xiomara',
    counts: { completed: 1, cancelled: 0, noShows: 1 },
    unpaidFares: [{ rideId: unpaid.id, amount: unpaid.fare }],
    notes: [{ text: 'Will pay on Friday', authorName: 'Marlies' }],
  });
  expect((await ok(ops.get(`/ops/rides?riderId=${rider.id}`))).rides).toHaveLength(3);
});

test('a block stops booking in the app and at the desk, and both reasons are kept', async () => {
  await Promise.all([1, 2].map(() => act('block', { reason: 'Threatened a driver' })));
  const refused = await tryToBook();
  expect(refused).toMatchObject(refusal(403, 'rider_blocked'));
  expect(JSON.stringify(refused.body)).not.toContain('Threatened');
  expect(await tryAtDesk()).toMatchObject(refusal(403, 'rider_blocked'));
  expect((await rider.post('/me/phone/code', { phone: '8765432' })).status).toBe(403);

  const { notes } = (await act('unblock', { reason: 'Wrong person' })).rider;
  expect(notes).toMatchObject([
    { action: 'blocked' },
    { action: 'unblocked', text: 'Wrong person' },
  ]);
  expect((await ok(ops.get('/ops/log?subjectType=rider'))).entries).toHaveLength(2);
  expect((await tryToBook()).status).toBe(200);
});

describe('a rider who deletes their account', () => {
  const CASES = {
    unpaid_fare: leaveUnpaid,
    async unresolved_charge() {
      const { id, fare } = await leaveUnpaid();
      await ok(driver.post(`/rides/${id}/payment`, { amount: fare }));
    },
    async open_alarm() {
      await rideTo('in_progress');
      await ok(rider.post('/alarms', {}));
      await driver.driveTo('completed');
    },
    low_feedback: async () =>
      ok(rider.post(`/rides/${(await rideTo('completed')).id}/rating`, { stars: 2 })),
  };

  test.each(Object.keys(CASES))('is held for %s until ops release them', async (reason) => {
    await CASES[reason]();
    await ok(rider.delete('/me'));
    const { deletions } = await ok(ops.get('/ops/deletions'));
    expect(deletions).toMatchObject([{ name: 'Xiomara', heldFor: [reason] }]);
    expect(new Date(deletions[0].dueAt) - world.clock.now()).toBe(22 * DAY + HOUR);

    await world.advance(2 * HOUR);
    expect(await everything()).toContain('Xiomara');
    await ok(ops.post(`/ops/deletions/${rider.id}/release`));
    expect(await everything()).not.toMatch(/Xiomara|7412345/);
  });

  test('stays blocked under a new account until day 22, and no longer', async () => {
    await act('block', { reason: 'Threatened a driver' });
    await ok(rider.delete('/me'));
    const signedUpAgain = await world.addRider({ phone: PHONE });

    await world.advance(22 * DAY - HOUR);
    expect(await tryToBook(signedUpAgain)).toMatchObject(refusal(403, 'rider_blocked'));
    await world.advance(HOUR);
    expect((await tryToBook(signedUpAgain)).status).toBe(200);
    expect(await everything()).not.toMatch(/Xiomara|Threatened/);
  });
});

test('only a deactivated ops account can be erased, and what it did stays in the log', async () => {
  const leaver = await world.addOps({ firstName: 'Orlando', phone: '+5978765432' });
  await ok(leaver.post(`/ops/riders/${rider.id}/notes`, { text: 'Has a dog. Orlando' }));
  const release = ({ id }) => ops.post(`/ops/deletions/${id}/release`);
  for (const active of [leaver, rider]) expect((await release(active)).status).toBe(404);

  await ok(ops.post(`/ops/accounts/${leaver.id}/deactivate`));
  await ok(release(leaver));

  expect(await everything()).not.toMatch(/Orlando|8765432/);
  expect((await ok(ops.get('/ops/accounts'))).accounts).toHaveLength(1);
  expect((await ops.post(`/ops/accounts/${leaver.id}/reactivate`)).status).toBe(404);
  expect((await ok(ops.get('/ops/log'))).entries.at(-1)).toMatchObject({
    action: 'rider.noted',
    actorId: leaver.id,
    actorName: null,
  });
});

test.each([
  ['RENE drove through red', '*** drove through red'],
  ["René's car, Renés auto", "***'s car, *** auto"],
  ['meneer tjon a fat, Tjonafat', 'meneer *** a ***, ***'],
  ['de deur van de auto, Van der Li', 'de deur van de auto, Van der **'],
  ['serene, but late', 'serene, but late'],
  ['call +597 855-98 76 or (855) 9876, not 115', 'call *** or (***, not 115'],
])('a complaint "%s" is blanked to "%s"', (text, blanked) => {
  const driverOfOld = { names: ['René Tjon-A-Fat', 'René van der Li'], phones: ['+5978559876'] };
  expect(blankerFor(driverOfOld)(text)).toBe(blanked);
});
