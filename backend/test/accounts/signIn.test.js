import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { SIGNED_OUT_CLOSE_CODE } from '@tyari/common/socketClient.js';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const PHONE = '+5977412345';
const world = worldPerTest({
  env: {
    TRUST_PROXY: 'loopback',
    SMS_PER_ADDRESS_PER_HOUR: '6',
    SMS_PER_FOREIGN_COUNTRY_PER_DAY: '3',
    SMS_ABROAD_PER_DAY: '4',
    SMS_PER_DAY: '40',
    SMS_TIMEOUT_MS: '50',
  },
});

const ask = (phone = PHONE, address = '192.0.2.1') =>
  world.stranger.post('/auth/code', { phone }, { 'X-Forwarded-For': address });
const verify = (code = world.sms.lastCode(PHONE), phone = PHONE) =>
  world.stranger.post('/auth/verify', { phone, code });
const wrongCode = () => (world.sms.lastCode(PHONE) === '000000' ? '111111' : '000000');
const times = (count, request) => Promise.all(Array.from({ length: count }, (_, n) => request(n)));
const successes = (replies) => replies.filter(({ status }) => status === 200).length;

describe('a number', () => {
  test('is one account however it is typed', async () => {
    const users = [];
    for (const typed of [
      '741-2345',
      '+597 741 2345',
      '00597 7412345',
      ' (597) 741.23.45 ',
      '0741 2345',
    ]) {
      await ok(ask(typed));
      users.push((await ok(verify(world.sms.lastCode(PHONE).replace(/.../, '$& '), typed))).user);
      world.clock.advance(MINUTE);
    }
    expect(users).toEqual(Array(5).fill(users[0]));
    expect(users[0]).toMatchObject({ phone: PHONE, role: 'rider', firstName: null });
  });

  test('that cannot receive an SMS is refused', async () => {
    for (const phone of ['471234', '+1 800 234 5678', '+1 900 234 5678', '+881 6 1234 5678']) {
      expect(await ask(phone)).toMatchObject(refusal(400, 'not_a_mobile'));
    }
    for (const phone of ['12', '741 2345, 741 2346']) {
      expect(await ask(phone)).toMatchObject(refusal(400, 'invalid_phone'));
    }
  });

  test('gets its SMS in the language asked for', async () => {
    await ok(world.stranger.post('/auth/code', { phone: PHONE, language: 'nl' }));
    expect(world.sms.lastText(PHONE)).toContain('is je Tyari-code');
  });
});

describe('a code', () => {
  beforeEach(() => ok(ask()));

  test('works once, even when sent several times at once', async () => {
    expect(successes(await times(5, () => verify()))).toBe(1);
  });

  test('works again after a lost reply, but only with the same key and within its life', async () => {
    const send = (key, code = world.sms.lastCode(PHONE)) =>
      world.stranger.post('/auth/verify', { phone: PHONE, code }, { 'idempotency-key': key });
    const key = randomUUID();
    const { user } = await ok(send(key));

    const { token } = await ok(send(key));
    expect(await ok(createApiClient(world.url, token).get('/me'))).toMatchObject({ user });
    const others = [await verify(), await send(randomUUID()), await send(key, wrongCode())];
    world.clock.advance(5 * MINUTE);
    for (const reply of [...others, await send(key)]) {
      expect(reply).toMatchObject(refusal(400, 'code_expired'));
    }
  });

  test('lives 5 minutes', async () => {
    world.clock.advance(5 * MINUTE - SECOND);
    expect(await verify(wrongCode())).toMatchObject(refusal(400, 'wrong_code'));
    world.clock.advance(SECOND);
    expect(await verify()).toMatchObject(refusal(400, 'code_expired'));
  });

  test('still works on the fifth try', async () => {
    await times(4, () => verify(wrongCode()));
    expect((await verify()).status).toBe(200);
  });

  test('is tried 5 times out of 20 parallel guesses, and then refused even when right', async () => {
    await times(20, () => verify(wrongCode()));
    expect(await world.sql('SELECT attempts FROM sign_in_codes')).toEqual([{ attempts: 5 }]);
    expect(await verify()).toMatchObject(refusal(429, 'too_many_attempts'));
  });

  test('can be resent after 60 s, which ends the earlier one', async () => {
    const first = world.sms.lastCode(PHONE);
    world.clock.advance(59 * SECOND);
    expect(await ask()).toMatchObject(refusal(429, 'resend_too_soon'));
    world.clock.advance(SECOND);
    expect(successes(await times(10, () => ask()))).toBe(1);
    expect(await verify(first)).toMatchObject(refusal(400, 'wrong_code'));
  });

  test('is sent at most 5 times an hour', async () => {
    for (let sent = 1; sent < 5; sent++) {
      world.clock.advance(MINUTE);
      await ok(ask());
    }
    world.clock.advance(MINUTE);
    expect((await ask()).body.error).toMatchObject({
      code: 'too_many_codes',
      details: { retryAfterMinutes: 55 },
    });
    world.clock.advance(55 * MINUTE);
    expect((await ask()).status).toBe(200);
  });
});

test('when the gateway hangs, a retry is allowed at once, each counts, and a late code works', async () => {
  const codes = [];
  world.sms.send = ({ text }) => new Promise(() => codes.push(text.slice(0, 6)));

  for (let sent = 0; sent < 5; sent++)
    expect(await ask()).toMatchObject(refusal(503, 'sms_failed'));
  expect(await ask()).toMatchObject(refusal(429, 'too_many_codes'));
  expect((await verify(codes[0])).status).toBe(200);
});

describe('the SMS bill', () => {
  test('is capped per address and hour, with an IPv6 /64 as one address', async () => {
    expect(successes(await times(9, (n) => ask(`741000${n}`, `2001:db8::${n + 1}`)))).toBe(6);
    expect((await ask()).status).toBe(200);
    world.clock.advance(HOUR);
    expect((await ask('7420000', '2001:db8::1')).status).toBe(200);
  });

  test('is capped per foreign country, and spending abroad leaves room at home', async () => {
    expect(successes(await times(4, (n) => ask(`+3161234567${n}`, `192.0.2.1${n}`)))).toBe(2);
    expect(successes(await times(4, (n) => ask(`+3247012345${n}`, `192.0.2.2${n}`)))).toBe(1);
    expect((await ask()).status).toBe(200);
  });

  test('is capped per day, but never for drivers or ops', async () => {
    const staff = await Promise.all([world.addDriver(), world.addOps()]);
    expect(successes(await times(32, (n) => ask(`74100${n + 10}`, `192.0.2.${n + 1}`)))).toBe(30);

    expect(await ask()).toMatchObject(refusal(429, 'sms_cap_reached'));
    for (const { phone } of staff) expect((await ask(phone)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends on every server at sign-out, with its socket, and leaves other phones signed in', async () => {
    const rider = await world.addRider({ phone: PHONE });
    await ok(ask());
    const otherPhone = createApiClient(world.url, (await ok(verify())).token);
    const otherServer = await world.addServer();
    const socket = await rider.openSocket(otherServer.url);

    await ok(rider.post('/auth/sign-out'));

    const elsewhere = createApiClient(otherServer.url, rider.token);
    expect(await elsewhere.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  test('lasts while it is used, and expires when it is not', async () => {
    const driver = await world.addDriver({ onShift: false });
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [30, 401],
    ]) {
      world.clock.advance(days * DAY);
      expect((await driver.get('/me')).status).toBe(status);
    }
  });

  test('in the admin is an httpOnly cookie, for ops alone, that other sites cannot use', async () => {
    const signIn = async ({ phone }) => {
      await ok(ask(phone));
      return world.stranger.post('/auth/ops-verify', { phone, code: world.sms.lastCode(phone) });
    };
    expect(await signIn(await world.addRider())).toMatchObject(refusal(403, 'ops_only'));

    const { body, headers } = await signIn(await world.addOps());
    expect(Object.keys(body)).toEqual(['user']);
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);

    const cookie = headers.get('set-cookie').split(';')[0];
    const rename = (more) => world.stranger.patch('/me', { firstName: 'Mo' }, { cookie, ...more });
    expect((await rename()).status).toBe(401);
    expect((await rename({ 'X-Requested-With': 'tyari-admin' })).status).toBe(200);
  });
});
