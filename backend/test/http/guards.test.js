import fc from 'fast-check';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { openTestSocket } from '../../../test/support/socket.js';
import { dumpTables } from '../../../test/support/tables.js';
import { callRoute, routesOf } from './routeTable.js';

const SEED = 597;
const TRIES_PER_ROUTE = Number(process.env.GUARD_TRIES ?? 15);

// No field takes any of these.
const MALFORMED = [[], [[1]], {}, { $gt: '' }, { toString: 1 }, 'x'.repeat(3000)];
// Some field may well take one of these.
const AWKWARD = [
  null,
  '',
  ' ',
  true,
  -1,
  0.5,
  1e308,
  2 ** 53,
  '\0',
  '\ud800',
  "'; --",
  '%_\\',
  '$1',
  '{{x}}',
  '__proto__',
  'W10',
  '0000-00-00',
];

const anyValue = fc.oneof(
  fc.constantFrom(...MALFORMED),
  fc.constantFrom(...AWKWARD),
  fc.jsonValue({ maxDepth: 2 }),
);

// In a query everything arrives as text, which a search may take.
const isMalformedFor = ({ method }, value) =>
  MALFORMED.includes(value) && (method !== 'get' || typeof value === 'string');

const pathsIn = (fields) =>
  Object.entries(fields).flatMap(([key, value]) => [
    [key],
    ...(value && typeof value === 'object' && !Array.isArray(value)
      ? pathsIn(value).map((rest) => [key, ...rest])
      : []),
  ]);

const withValueAt = (fields, [key, ...rest], value) => ({
  ...fields,
  [key]: rest.length > 0 ? withValueAt(fields[key], rest, value) : value,
});

describe('with a ride under way', () => {
  const world = worldPerTest({ env: { REQUESTS_PER_MINUTE: '1000000' } });
  let people, ride, idFor;

  beforeEach(async () => {
    const [rider, driver, manager, dispatcher, bookkeeper] = await Promise.all([
      world.addRider(),
      world.addDriver(),
      world.addOps(),
      world.addOps({ access: 'dispatcher' }),
      world.addOps({ access: 'bookkeeper' }),
    ]);
    const spare = await world.addDriver({ onShift: false });
    const area = await world.db.ServiceArea.findOne();
    people = { stranger: world.stranger, rider, driver, manager, dispatcher, bookkeeper };
    await rider.book();
    ride = await driver.driveTo('awaiting_payment');
    const ids = { drivers: spare.id, vehicles: spare.vehicle.id, areas: area.id };
    idFor = (route) => ids[route.path.split('/')[2]] ?? ride.id;
  });

  test('no value in any field of any route gives a 5xx, and a refused call changes nothing', async () => {
    let tables = await dumpTables(world);

    async function expectHarmless(route, request, mustBeRefused) {
      const { status } = await callRoute(people[route.roles[0]], route, request);
      const before = tables;
      if (status < 400) await world.settle();
      if (route.method !== 'get') tables = await dumpTables(world);

      const outcome = status >= 500 ? 'failed' : status >= 400 ? 'refused' : 'taken';
      expect(`${route.name} ${outcome}`).toMatch(mustBeRefused ? /refused$/ : /(refused|taken)$/);
      if (outcome === 'refused') expect(tables).toEqual(before);
    }

    for (const route of routesOf(world.app)) {
      const sound = { id: idFor(route), fields: route.fields };
      if (route.method !== 'get') {
        for (const body of ['{"cut', 'null'])
          await expectHarmless(route, { ...sound, fields: Buffer.from(body) }, true);
      }
      if (route.path.includes(':id')) {
        for (const id of ['1', "'\0", `{${ride.id}}`])
          await expectHarmless(route, { ...sound, id }, true);
      }
      if (!route.fields) continue;
      const isHarmless = fc.asyncProperty(
        fc.constantFrom(...pathsIn(route.fields)),
        anyValue,
        (path, value) =>
          expectHarmless(
            route,
            { ...sound, fields: withValueAt(route.fields, path, value) },
            isMalformedFor(route, value),
          ),
      );
      await fc.assert(isHarmless, {
        seed: SEED + route.name.length,
        numRuns: TRIES_PER_ROUTE,
        endOnFailure: true,
      });
    }
    expect(await dumpTables(world)).toEqual(tables);
  }, 600_000);

  test('no message on a socket harms the server or changes anything', async () => {
    const tables = await dumpTables(world);
    const anyMessage = fc.oneof(
      fc.uint8Array(),
      anyValue.map((value) => JSON.stringify(value)),
      anyValue.map((token) => JSON.stringify({ type: 'auth', token })),
    );
    const isTurnedAway = fc.asyncProperty(anyMessage, async (message) => {
      const socket = await openTestSocket(world.url);
      socket.sendRaw(message);
      expect([1008, 4401]).toContain(await socket.closed);
    });

    await fc.assert(isTurnedAway, { seed: SEED });
    expect(await dumpTables(world)).toEqual(tables);
  });

  test('every route refuses every wrong person, and changes nothing for them', async () => {
    const outsiders = { rider: await world.addRider(), driver: await world.addDriver() };
    const tables = await dumpTables(world);
    const [answers, expected] = [{}, {}];

    async function attempt(route, who, user, status) {
      const key = `${route.name} as ${who}`;
      answers[key] = (
        await callRoute(user, route, { id: idFor(route), fields: route.fields })
      ).status;
      expected[key] = status;
    }

    for (const route of routesOf(world.app)) {
      for (const [role, user] of Object.entries(people)) {
        if (!route.roles.includes(role)) {
          await attempt(route, role, user, role === 'stranger' ? 401 : 403);
        } else if (route.path.startsWith('/rides/:id') && outsiders[role]) {
          await attempt(route, `another ${role}`, outsiders[role], 404);
        }
      }
    }

    expect(answers).toEqual(expected);
    expect(await dumpTables(world)).toEqual(tables);
  });
});

describe('limits', () => {
  const world = worldPerTest({ env: { REQUESTS_PER_MINUTE: '3', SMS_PER_ADDRESS_PER_HOUR: '1' } });

  test('requests are counted per user, not per address', async () => {
    const [busy, quiet] = await Promise.all([world.addRider(), world.addRider()]);
    for (let count = 0; count < 3; count++) expect((await busy.get('/me')).status).toBe(200);

    const refused = await busy.get('/me');
    expect(refused).toMatchObject(refusal(429, 'too_many_requests'));
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await quiet.get('/me')).status).toBe(200);
  });

  test('a body over 100 KB is refused', async () => {
    const phone = '7'.repeat(110_000);
    expect(await world.stranger.post('/auth/code', { phone })).toMatchObject(
      refusal(413, 'too_large'),
    );
  });

  test('a forwarded address is ignored unless its proxy is trusted', async () => {
    const ask = (phone, address) =>
      world.stranger.post('/auth/code', { phone }, { 'X-Forwarded-For': address });
    await ask('7410001', '192.0.2.1');
    expect(await ask('7410002', '192.0.2.2')).toMatchObject(refusal(429, 'sms_cap_reached'));
  });
});
