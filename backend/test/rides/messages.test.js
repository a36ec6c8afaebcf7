import { HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest, NOON } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

async function pushedTo(token) {
  await world.settle();
  return world.pushes.sent.filter((push) => push.token === token).map(({ body }) => body);
}

describe('preset messages', () => {
  const NOT_NOW = refusal(409, 'step_not_allowed');
  let rider, driver, ride;
  const say = (who, code) => who.post(`/rides/${ride.id}/messages`, { code });

  beforeEach(async () => {
    driver = await world.addDriver({ workPhone: '+5978000001' });
    rider = await world.addRider({ language: 'nl' });
    ride = await rideTo('arrived', { rider, driver });
  });

  test("each arrives once, in its reader's language, and without the rider's number", async () => {
    const [ridersPhone, driversPhone] = [await rider.allowPushes(), await driver.allowPushes()];
    const socket = await driver.openSocket();
    await Promise.all([ok(say(driver, 'cannot_find_you')), ok(say(driver, 'cannot_find_you'))]);
    await ok(say(rider, 'coming_out'));

    const heard = await socket.next('ride.state', (state) => state.ride.messages.length === 2);
    expect(heard.ride.messages).toEqual([
      { from: 'driver', code: 'cannot_find_you', at: NOON },
      { from: 'rider', code: 'coming_out', at: NOON },
    ]);
    expect(JSON.stringify(heard)).not.toContain(rider.phone);
    expect(await pushedTo(ridersPhone)).toEqual(['Ik ben er, maar kan je niet vinden']);
    expect(await pushedTo(driversPhone)).toEqual(['Coming out now']);
    expect((await ops.read(`rides/${ride.id}`)).events.at(-1)).toMatchObject({
      step: 'message',
      reason: 'coming_out',
    });
  });

  test('a rider with no push is texted a message once', async () => {
    const texts = [];
    world.sms.send = async ({ text }) => void texts.push(text);
    for (const code of ['call_me', 'cannot_find_you', 'call_me']) {
      await ok(say(driver, code));
      await world.settle();
    }
    expect(texts).toEqual([
      expect.stringMatching(/bellen.*\+597.800.0001/),
      expect.stringContaining('kan je niet vinden'),
    ]);
  });

  test('only those that fit the sender and the ride are taken', async () => {
    expect(await say(rider, 'call_me')).toMatchObject(NOT_NOW);
    expect(await say(driver, 'running_late')).toMatchObject(NOT_NOW);
    expect(await say(rider, 'Call 7412345')).toMatchObject(refusal(400, 'invalid_input'));
    expect(await say(await world.addRider(), 'coming_out')).toMatchObject(
      refusal(404, 'not_found'),
    );
    await world.sql('UPDATE drivers SET work_phone = NULL');
    expect(await say(driver, 'call_me')).toMatchObject(NOT_NOW);

    await ok(say(rider, 'coming_out'));
    expect((await driver.driveTo('in_progress')).messages).toEqual([]);
    expect(await say(rider, 'at_pickup')).toMatchObject(NOT_NOW);
  });

  test('each side has ten, and none restarts the wait for a no-show', async () => {
    for (let count = 0; count < 10; count++) {
      await ok(say(rider, 'please_wait'));
      world.clock.advance(30 * SECOND);
    }
    expect(await say(rider, 'please_wait')).toMatchObject(refusal(429, 'too_many_messages'));
    expect((await ok(say(driver, 'call_me'))).ride.statusAt).toBe(NOON);
  });
});

describe('announcements', () => {
  const FLOOD = { audience: 'drivers', en: 'Kwattaweg is flooded', minutes: 60 };
  const announce = async (body) => (await ok(ops.post('/ops/announcements', body))).announcement;
  const shownTo = async (who) => (await ok(who.get('/announcement'))).announcement;

  test('a notice is pushed once to each driver on shift, reaches no rider, and expires', async () => {
    const drivers = [
      await world.addDriver(),
      await world.addDriver({ language: 'nl' }),
      await world.addDriver({ onShift: false }),
    ];
    const tokens = await Promise.all(drivers.map((driver) => driver.allowPushes()));
    const notice = { ...FLOOD, nl: 'Kwattaweg staat blank' };
    await Promise.all([announce(notice), announce(notice)]);

    expect(await Promise.all(tokens.map(pushedTo))).toEqual([[notice.en], [notice.nl], []]);
    expect(await shownTo(await world.addRider())).toBeNull();
    world.clock.advance(HOUR - SECOND);
    expect(await shownTo(drivers[2])).toMatchObject({ en: notice.en, nl: notice.nl });
    world.clock.advance(SECOND);
    expect(await shownTo(drivers[2])).toBeNull();
    await world.advance(0);
    expect(await world.sql('SELECT * FROM announcements')).toEqual([]);
  });

  test('one language serves both, and its text stays text', async () => {
    const token = await (await world.addDriver()).allowPushes();
    await announce({ ...FLOOD, en: ' ', nl: ' <b>{{text}}\n $t(sms.code) ' });
    expect(await pushedTo(token)).toEqual(['<b>{{text}} $t(sms.code)']);
  });

  test("a banner reaches open apps, and ending an old one leaves a colleague's new one", async () => {
    const rider = await world.addRider();
    const socket = await rider.openSocket();
    const old = await announce({ ...FLOOD, audience: 'riders' });
    await socket.next('service.changed');
    const next = await announce({ audience: 'riders', en: 'Longer waits', minutes: 30 });

    await ok(ops.delete(`/ops/announcements/${old.id}`));
    expect(await shownTo(rider)).toEqual(next);
    await ok(ops.delete(`/ops/announcements/${next.id}`));
    expect(await ops.read('announcements')).toEqual({ announcements: [] });
  });

  test.each([
    [{ en: '', nl: ' ' }, 'en'],
    [{ nl: 'x'.repeat(161) }, 'nl'],
    [{ minutes: 0 }, 'minutes'],
    [{ minutes: undefined }, 'minutes'],
  ])('%j is refused', async (fields, field) => {
    const { body } = await ops.post('/ops/announcements', { ...FLOOD, ...fields });
    expect(body.error).toMatchObject({ code: 'invalid_input', details: { field } });
  });
});

test('with no one on shift, cars are expected when the next driver with a car is due', async () => {
  const rider = await world.addRider();
  const expectedAt = async () => (await ok(rider.get('/cars/expected'))).expectedAt;
  const addDue = (start, days, more) =>
    world.addDriver({ onShift: false, hours: { start, end: '23:00', days }, ...more });
  expect(await expectedAt()).toBeNull();

  await addDue('07:00', [3]);
  expect(await expectedAt()).toBe('2027-03-17T10:00:00.000Z');
  await addDue('13:00', [3], { car: { outOfService: true } });
  await ok(ops.post(`/ops/drivers/${(await addDue('14:00', [3])).id}/deactivate`));
  await addDue('14:15', [3], { trainedOn: null });
  const ill = await addDue('14:30', [3]);
  await ok(ops.post(`/ops/drivers/${ill.id}/absences`, { from: '2027-03-10', to: '2027-03-10' }));
  const driver = await addDue('15:00', [3, 4]);
  expect(await expectedAt()).toBe('2027-03-10T18:00:00.000Z');

  world.clock.advance(3 * HOUR + 5 * MINUTE);
  expect(await expectedAt()).toBeNull();
  world.clock.advance(30 * MINUTE);
  expect(await expectedAt()).toBe('2027-03-11T18:00:00.000Z');
  await driver.startShift();
  expect(await expectedAt()).toBeNull();
});
