import { localDay, momentAt, plusDays } from '@tyari/common/cityTime.js';
import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';

const [OLD, NEW] = ['+5977412345', '+5978765432'];
const world = worldPerTest();
let rider;

beforeEach(async () => {
  rider = await world.addRider({ phone: OLD, firstName: 'Zoë-Ann', language: 'nl' });
  await ok(rider.post('/me/places', { kind: 'home', place: TORARICA }));
  await ok(rider.post(`/rides/${(await rider.book()).id}/cancel`, {}));
});

async function askCode(phone = OLD) {
  world.clock.advance(MINUTE);
  await ok(world.stranger.post('/auth/code', { phone }));
}
const proof = (phone, more) => ({ phone, code: world.sms.lastCode(phone), ...more });
const verify = (more, phone = OLD) => world.stranger.post('/auth/verify', proof(phone, more));

describe('changing a number', () => {
  test('takes its own code, keeps this phone signed in, and may be repeated', async () => {
    const otherPhone = await rider.signInAgain();
    await askCode(NEW);
    expect(await rider.put('/me/phone', proof(NEW))).toMatchObject(refusal(400, 'code_expired'));
    await ok(rider.post('/me/phone/code', { phone: '876-5432' }));
    expect(await verify({}, NEW)).toMatchObject(refusal(400, 'wrong_code'));

    for (let round = 0; round < 2; round++) {
      expect((await ok(rider.put('/me/phone', proof(NEW)))).user.phone).toBe(NEW);
    }
    expect((await otherPhone.get('/me')).status).toBe(401);
    await askCode(NEW);
    expect((await ok(verify({}, NEW))).user.id).toBe(rider.id);
    await askCode();
    expect((await ok(verify())).user.firstName).toBeNull();
  });

  test('tells who has it only after the code, and replaces a rider only when asked', async () => {
    const [holder, driver] = [await world.addRider({ phone: NEW }), await world.addDriver()];
    await ok(rider.post('/me/phone/code', { phone: driver.phone }));
    const { body } = await rider.put('/me/phone', proof(driver.phone));
    expect(body.error).toEqual({ code: 'number_not_for_riders', message: expect.any(String) });

    await ok(rider.post('/me/phone/code', { phone: NEW }));
    expect(await rider.put('/me/phone', proof(NEW))).toMatchObject(refusal(409, 'phone_is_rider'));
    await ok(rider.put('/me/phone', proof(NEW, { replaceAccount: true })));
    expect((await holder.get('/me')).status).toBe(401);
  });

  test('at the desk signs the lost phone out, and erasure takes the earlier number too', async () => {
    const ops = await world.addOps();
    await askCode();
    await ok(ops.post(`/ops/riders/${rider.id}/phone/code`, { phone: NEW }));
    await ok(ops.put(`/ops/riders/${rider.id}/phone`, proof(NEW)));
    expect((await rider.get('/me')).status).toBe(401);
    expect((await ok(ops.get('/ops/log'))).entries[0].changes).toEqual({
      phone: { from: OLD, to: NEW },
    });

    await ok(ops.post(`/ops/riders/${rider.id}/erase`));
    await world.advance(HOUR);
    expect(JSON.stringify(await dumpTables(world))).not.toMatch(/7412345|8765432|Zoë/);
  });
});

test('an account that is used now and then never needs its name', async () => {
  for (let round = 0; round < 2; round++) {
    world.clock.advance(179 * DAY);
    await ok(rider.get('/me'));
  }
  await ok(rider.post('/auth/sign-out'));
  world.clock.advance(179 * DAY);
  await askCode();
  expect((await ok(verify())).user.id).toBe(rider.id);
});

test('a caller with no app is renamed by a booking, and not by a fare or a refusal', async () => {
  const ops = await world.addOps();
  const trip = { phone: NEW, pickup: TORARICA, dropoff: HERMITAGE_MALL };
  const lookUp = async () => (await ok(ops.get('/ops/callers?phone=8765432'))).caller;
  await ok(ops.post('/ops/quotes', { ...trip, firstName: 'Dwight', language: 'nl' }));

  const { quote } = await ok(ops.post('/ops/quotes', { ...trip, firstName: 'Mo', language: 'en' }));
  expect(await lookUp()).toMatchObject({ firstName: 'Dwight', language: 'nl' });

  await ok(ops.post('/ops/rides', { quoteId: quote.id }));
  expect(await lookUp()).toMatchObject({ firstName: 'Mo', language: 'en' });

  const quoteId = (await ok(ops.post('/ops/quotes', { ...trip, firstName: 'Ro' }))).quote.id;
  expect(await ops.post('/ops/rides', { quoteId })).toMatchObject(refusal(409, 'ride_in_progress'));
  expect((await lookUp()).firstName).toBe('Mo');
});

describe('after 180 days unused', () => {
  let ops;
  const trip = { phone: OLD, pickup: TORARICA, dropoff: HERMITAGE_MALL };

  beforeEach(async () => {
    world.clock.advance(180 * DAY);
    ops = await world.addOps();
    await askCode();
  });

  test('an account shows nothing until its first name is given, however it is typed', async () => {
    expect(world.sms.lastText(OLD)).toContain('is your Tyari code');
    expect(await verify({ code: '000000', isNew: true })).toMatchObject(refusal(400, 'wrong_code'));
    expect((await verify()).body).toEqual({
      error: { code: 'name_needed', message: expect.any(String) },
    });
    expect(await verify({ firstName: 'Zoë' })).toMatchObject(refusal(400, 'wrong_name'));
    expect((await ok(verify({ firstName: ' zoe ann' }))).user.id).toBe(rider.id);
  });

  test('there are three guesses in all, whatever the code or the door', async () => {
    await Promise.all(['Mo', 'Mei', 'Ria', 'Jo'].map((firstName) => verify({ firstName })));
    await askCode();
    expect(await verify({ firstName: 'Zoë-Ann' })).toMatchObject(refusal(429, 'too_many_names'));
    const { quote } = await ok(ops.post('/ops/quotes', { ...trip, firstName: 'Zoë-Ann' }));
    expect((await ok(ops.post('/ops/rides', { quoteId: quote.id }))).ride.riderId).not.toBe(
      rider.id,
    );
  });

  test('a new holder starts afresh, and the desk can still move the old account', async () => {
    await ok(ops.post(`/ops/riders/${rider.id}/block`, { reason: 'Threats' }));
    const { token, user } = await ok(verify({ isNew: true }));
    const holder = createApiClient(world.url, token);
    expect(user.firstName).toBeNull();
    expect((await ok(holder.get('/me/places'))).savedPlaces).toEqual([]);
    expect((await ok(holder.get('/rides'))).rides).toEqual([]);
    expect((await ok(ops.get(`/ops/riders/${user.id}`))).rider.blockedAt).toBeNull();

    await world.advance(HOUR);
    await ok(ops.post(`/ops/riders/${rider.id}/phone/code`, { phone: NEW }));
    await ok(ops.put(`/ops/riders/${rider.id}/phone`, proof(NEW)));
    await world.advance(30 * DAY);
    await askCode(NEW);
    expect((await ok(verify({}, NEW))).user.firstName).toBe('Zoë-Ann');
  });

  test.each([
    ['ZOE-ANN', true],
    ['Dwight', false],
  ])(
    'the desk sees a new caller, and books for %s on the old account: %s',
    async (firstName, isOld) => {
      const lookUp = async (phone) => ({
        ...(await ok(ops.get(`/ops/callers?phone=${phone}`))).caller,
        phone: null,
      });
      expect(await lookUp('7412345')).toEqual({ ...(await lookUp('7412346')), firstName: null });
      expect((await ok(ops.get('/ops/riders?phone=7412345'))).riders).toMatchObject([
        { firstName: null, isDormant: true },
      ]);

      const { quote } = await ok(ops.post('/ops/quotes', { ...trip, firstName }));
      const { ride } = await ok(ops.post('/ops/rides', { quoteId: quote.id }));
      expect(ride.riderId === rider.id).toBe(isOld);
    },
  );

  test.each([{}, { isNew: true }])(
    'a fare asked under another name closes nothing: %j',
    async (more) => {
      const { quote } = await ok(
        ops.post('/ops/quotes', { ...trip, firstName: 'Dwight', ...more }),
      );

      expect(quote.riderId).toBeNull();
      expect((await ok(verify({ firstName: 'Zoë-Ann' }))).user.id).toBe(rider.id);
    },
  );

  describe("a stranger's fare", () => {
    const ask = async (more) =>
      (await ok(ops.post('/ops/quotes', { ...trip, firstName: 'Dwight', ...more }))).quote.id;
    const inTwoDays = () => momentAt(plusDays(localDay(world.clock.now()), 2), '12:00');
    const accounts = async () => (await ok(ops.get('/ops/riders?phone=7412345'))).riders;
    let driver;

    beforeEach(async () => {
      const hours = { start: '00:00', end: '23:59', days: [1, 2, 3, 4, 5, 6, 7] };
      driver = await world.addDriver({ hours, onShift: false });
    });

    test('closes the account once it is booked, whichever of the fares is confirmed', async () => {
      const [forLater, quoteId] = [await ask({ pickupAt: inTwoDays() }), await ask()];

      await ok(ops.post('/reservations', { quoteId: forLater }));
      const [{ ride }, repeat] = await Promise.all(
        [1, 2].map(() => ok(ops.post('/ops/rides', { quoteId }))),
      );

      expect(repeat.ride.id).toBe(ride.id);
      expect((await ok(ops.get('/ops/reservations'))).reservations).toMatchObject([
        { rider: { id: ride.riderId } },
      ]);
      expect(await accounts()).toMatchObject([
        { id: ride.riderId, firstName: 'Dwight', closedAt: null },
        { id: rider.id, closedAt: expect.any(String) },
      ]);
    });

    test('closes nothing when it is refused', async () => {
      const [forLater, forNow] = [await ask({ pickupAt: inTwoDays() }), await ask()];
      const codeOf = async (path, quoteId) => (await ops.post(path, { quoteId })).body.error.code;

      expect(await codeOf('/ops/rides', forLater)).toBe('wrong_quote');
      expect(await codeOf('/reservations', forNow)).toBe('wrong_quote');
      await ok(ops.post(`/ops/drivers/${driver.id}/deactivate`, {}));
      expect(await codeOf('/reservations', forLater)).toBe('time_unavailable');
      expect(await accounts()).toMatchObject([{ id: rider.id, closedAt: null }]);
    });

    test.each([
      ['/ops/rides', () => null],
      ['/reservations', inTwoDays],
    ])("is still the stranger's when %s renews it", async (path, time) => {
      const quoteId = await ask({ pickupAt: time() });
      world.clock.advance(6 * MINUTE);
      const { error, quote } = (await ops.post(path, { quoteId })).body;
      expect([error.code, quote.riderId]).toEqual(['quote_expired', null]);
      expect(await accounts()).toMatchObject([{ id: rider.id, closedAt: null }]);

      await ok(ops.post(path, { quoteId: quote.id }));
      const [stranger] = await accounts();
      expect(stranger.firstName).toBe('Dwight');
      expect((await world.db.Quote.findByPk(quote.id)).riderId).toBe(stranger.id);
    });

    test('does not follow the old owner to a new number', async () => {
      const quoteId = await ask();
      await ok(ops.post(`/ops/riders/${rider.id}/phone/code`, { phone: NEW }));
      await ok(ops.put(`/ops/riders/${rider.id}/phone`, proof(NEW)));

      const { ride } = await ok(ops.post('/ops/rides', { quoteId }));
      expect(ride.rider).toMatchObject({ firstName: 'Dwight', phone: OLD });
    });
  });

  test("the desk's misspellings close nothing and cost no guess", async () => {
    const quoteFor = (firstName) => ops.post('/ops/quotes', { ...trip, firstName, isNew: false });

    for (const misspelt of ['Zoey', 'Zoey-Ann', 'Zoe-Anne']) {
      expect((await quoteFor(misspelt)).body.error.code).toBe('name_needed');
    }

    expect((await ok(quoteFor('Zoe Ann'))).quote.riderId).toBe(rider.id);
  });

  test('new staff with the number get an account of their own', async () => {
    const { user } = await ok(ops.post('/ops/accounts', { phone: OLD, firstName: 'Mo' }));
    expect(user.id).not.toBe(rider.id);
  });

  test('the deletion page answers as for an unknown number, and the account is erased in time', async () => {
    for (let round = 0; round < 2; round++) {
      const page = await ok(world.stranger.post('/delete-account', proof(OLD)));
      expect(String(page)).toContain('has no Tyari account');
    }
    await world.advance(22 * DAY);
    expect(JSON.stringify(await dumpTables(world))).not.toMatch(/7412345|Zoë/);
  });
});
