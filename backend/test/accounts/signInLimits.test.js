import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest({
  env: { TRUST_PROXY: 'loopback', SMS_PER_FOREIGN_COUNTRY_PER_DAY: '16' },
});

const ask = (phone, { from = '192.0.2.1', cookie = '', deviceKey } = {}) =>
  world.stranger.post('/auth/code', { phone, deviceKey }, { 'X-Forwarded-For': from, cookie });
const verify = (phone, code, { cookie = '', deviceKey } = {}, path = '/auth/verify') =>
  world.stranger.post(path, { phone, code, deviceKey }, { cookie });

async function countSent(count, request) {
  const replies = await Promise.all(Array.from({ length: count }, (_, n) => request(n)));
  return replies.filter(({ status }) => status === 200).length;
}

/** Signs in once, and gives what the device holds afterwards. */
async function signInOn(device, { phone }, path) {
  await ok(ask(phone, device));
  const { body, headers } = await verify(phone, world.sms.lastCode(phone), device, path);
  const cookie = headers.getSetCookie().find((each) => each.startsWith('tyari_device'));
  return { deviceKey: body.deviceKey, cookie: cookie?.split(';')[0] };
}

describe.each([
  ["a driver's phone", 'addDriver', '/auth/verify'],
  ["an ops user's browser", 'addOps', '/auth/ops-verify'],
])('%s', (_, add, path) => {
  test('keeps two of the five codes, which a stranger can neither guess at nor end', async () => {
    const person = await world[add]();
    const { phone } = person;
    const own = await signInOn({}, person, path);
    const colleagues = await signInOn({}, await world[add](), path);
    world.clock.advance(HOUR);

    await ok(ask(phone));
    await ok(ask(phone, own));
    const code = world.sms.lastCode(phone);
    for (const device of [{ deviceKey: 'made up' }, colleagues]) {
      world.clock.advance(MINUTE);
      await ok(ask(phone, device));
      expect(await countSent(6, () => verify(phone, code, device, path))).toBe(0);
    }
    expect((await verify(phone, code, own, path)).status).toBe(200);

    world.clock.advance(MINUTE);
    expect(await ask(phone)).toMatchObject(refusal(429, 'too_many_codes'));
    await ok(ask(phone, own));
    world.clock.advance(MINUTE);
    expect(await ask(phone, own)).toMatchObject(refusal(429, 'too_many_codes'));
  });

  test('keeps its key when a colleague signs in on it', async () => {
    const shared = await signInOn({}, await world[add](), path);
    expect(await signInOn(shared, await world[add](), path)).toEqual(shared);
  });
});

test('one carrier address gets 120 codes an hour', async () => {
  expect(await countSent(120, (n) => ask(String(7410000 + n)))).toBe(120);
});

test('one address gets a quarter of a cap, riders keep a reserve, and the desk is told', async () => {
  const ops = await world.addOps();
  const dutch = (n) => `+3161234${5000 + n}`;
  const capsShown = async () => (await ok(ops.get('/ops/alerts'))).alerts;
  for (let n = 90; n < 96; n++) await world.addRider({ phone: dutch(n) });

  expect(await countSent(9, (n) => ask(dutch(n)))).toBe(3);
  expect(await countSent(2, (n) => ask(dutch(90 + n)))).toBe(1);
  expect(await capsShown()).toMatchObject([{ kind: 'codes_capped', cap: 'address' }]);

  expect(await countSent(20, (n) => ask(dutch(20 + n), { from: `192.0.2.${20 + n}` }))).toBe(8);
  expect(await capsShown()).toMatchObject([{ cap: 'country', country: 'NL' }]);
  expect(await countSent(4, (n) => ask(dutch(92 + n), { from: '192.0.2.99' }))).toBe(4);

  world.clock.advance(DAY - HOUR);
  expect(await capsShown()).toHaveLength(1);
  world.clock.advance(HOUR);
  expect(await capsShown()).toEqual([]);
});

test('codes for staff, which no cap refuses, spend none either', async () => {
  for (let n = 0; n < 5; n++)
    await ok(ask((await world.addOps({ phone: `+3161234000${n}` })).phone));
  expect((await ask('+31612345678')).status).toBe(200);
});

test('a refused request is answered while another holds the lock', async () => {
  await ok(ask('7412345'));
  await countSent(3, (n) => ask(`+3161234567${n}`));

  await world.db.transaction(async (transaction) => {
    await world.db.SignInCode.lockSending(transaction);
    expect(await ask('7412345')).toMatchObject(refusal(429, 'resend_too_soon'));
    expect(await ask('+31612345679')).toMatchObject(refusal(429, 'sms_cap_reached'));
  });
});
