import { execFile } from 'node:child_process';
import backendConsole from 'node:console';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { DRIVER_SEARCH_MS, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { createApiClient, ok } from '../../../dev/apiClient.js';
import { OPS_LOGIN } from '../../../dev/backend/accounts.js';
import {
  connect,
  createDatabaseIfMissing,
  siblingDatabaseUrl,
} from '../../../dev/backend/database.js';
import { openRealMapOrSketch } from '../../../dev/backend/devMap.js';
import { standInMap } from '../../../dev/maps/standInMap.js';
import { auditRides } from '../../../test/support/audit.js';
import { addCrowd } from '../../../test/support/crowd.js';
import { borrowDatabase, refusal, startDevBackend } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';
import { PROJECT_ROOT } from '../../config/config.js';
import { connectionOptions } from '../../config/database.js';
import { scratchPaths } from '../maps/townMap.js';

const DEV_CLOCK = '2026-03-02T09:00:00.000Z';
const NOT_DEV = 'holds users but not the dev seed';
const SHORT_SEED = { sampleDays: 1 / 8 };
const WHOLE_SEED = {};

const map = standInMap();
const pathOf = scratchPaths();
let databaseUrl, release, database, servers;

beforeEach(async () => {
  jest.spyOn(backendConsole, 'log').mockImplementation(() => {});
  ({ databaseUrl, release } = await borrowDatabase());
  database = await connect(databaseUrl);
  servers = [];
});

afterEach(async () => {
  await Promise.all([database.end(), ...servers.map((server) => server.stop())]);
  await release();
});

const sql = async (text, values) => (await database.query(text, values)).rows;

async function startDev(settings, { sampleDays, routeEngine = map.routeEngine } = SHORT_SEED) {
  const env = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    SIMULATED_DRIVERS: '0',
    DEV_CLOCK,
    ...settings,
  };
  const server = await startDevBackend({
    env,
    sampleDays,
    openMap: () => ({ ...map, routeEngine }),
  });
  servers.push(server);
  const api = createApiClient(server.serverUrl);

  async function book() {
    const phone = '7412345';
    await ok(api.post('/auth/code', { phone }));
    const { code } = await ok(api.get(`/dev/last-code?phone=${phone}`));
    const { token } = await ok(api.post('/auth/verify', { phone, code }));
    const rider = createApiClient(server.serverUrl, token);
    const { quote } = await ok(
      rider.post('/quotes', { pickup: TORARICA, dropoff: HERMITAGE_MALL }),
    );
    const { ride } = await ok(rider.post('/rides', { quoteId: quote.id }));
    return async () => (await ok(rider.get(`/rides/${ride.id}`))).ride.status;
  }

  return {
    ...api,
    book,
    advance: (advanceMs) => ok(api.post('/dev/clock', { advanceMs })),
    elapsed: async () =>
      (await api.get('/health')).headers.get('x-server-time') - Date.parse(DEV_CLOCK),
  };
}

function seedThreeRides() {
  let routes = 0;
  const route = (...ends) =>
    ++routes > 3 ? Promise.reject(new Error('Cut')) : map.routeEngine.route(...ends);
  return expect(startDev({}, { routeEngine: { ...map.routeEngine, route } })).rejects.toThrow(
    'Cut',
  );
}

describe('the database', () => {
  test('one with real users is refused before it is migrated, even if one has a test number', async () => {
    await sql(`INSERT INTO users (phone, created_at) VALUES ($1, now())`, [OPS_LOGIN.phone]);
    await sql('DELETE FROM migrations');

    await expect(startDev()).rejects.toThrow(NOT_DEV);
    expect(await sql('SELECT FROM migrations')).toEqual([]);
  });

  test('one that got real users after half a seed is refused, and keeps them', async () => {
    await seedThreeRides();
    await addCrowd(database, 'ops', 1);
    const users = await sql('SELECT id FROM users ORDER BY id');

    await expect(startDev()).rejects.toThrow(NOT_DEV);
    expect(await sql('SELECT id FROM users ORDER BY id')).toEqual(users);
  });

  test('a seed that was cut short starts over, once, and has a ride today even at midnight', async () => {
    const midnight = '2026-03-02T03:00:00.000Z';
    await seedThreeRides();
    const start = () => startDev({ DEV_CLOCK: midnight }, WHOLE_SEED);
    await Promise.all([start(), start()]);

    expect((await sql('SELECT FROM receipts')).length).toBeGreaterThan(20);
    expect(await sql('SELECT FROM rides WHERE status_at > $1', [midnight])).toEqual([]);
    expect(await sql('SELECT status FROM rides WHERE created_at >= $1', [midnight])).toEqual([
      { status: 'completed' },
    ]);
    expect(await auditRides(sql)).toEqual([]);
  });

  test('two servers can create one at once', async () => {
    const name = `${connectionOptions(databaseUrl).database}_new`;
    const create = () => createDatabaseIfMissing(siblingDatabaseUrl(name));
    const outcomes = await Promise.allSettled([create(), create()]);
    await sql(`DROP DATABASE ${name}`);
    expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });
});

describe('settings', () => {
  test("production's commands read the settings file, and dev does not", async () => {
    await addCrowd(database, 'ops', 1);
    await writeFile(pathOf('.env'), 'HOST=not a host');
    const env = { ...process.env, ENV_FILE: pathOf('.env'), DATABASE_URL: databaseUrl, PORT: '0' };
    const run = (entry) =>
      promisify(execFile)(process.execPath, [entry], { cwd: PROJECT_ROOT, env });

    await expect(run('backend/server.js')).rejects.toThrow('HOST must be');
    await expect(run('dev/api.js')).rejects.toThrow(NOT_DEV);
  });

  test('a mistyped MAP_SOURCE or DEV_CLOCK is an error', async () => {
    const env = { MAP_SOURCE: 'surinam.osm.pbf', MAP_DIR: pathOf('map') };
    await expect(openRealMapOrSketch(env)).rejects.toThrow(/surinam.osm.pbf.*no such file/);
    await expect(startDev({ DEV_CLOCK: 'noon' })).rejects.toThrow('DEV_CLOCK must be a time');
  });
});

describe('DEV_CLOCK', () => {
  test('deadlines pass only as the clock is moved, on two servers that share it and their texts', async () => {
    const [first, second] = [await startDev(), await startDev()];
    const status = await first.book();

    await first.advance(DRIVER_SEARCH_MS - SECOND);
    await second.advance(DRIVER_SEARCH_MS - SECOND);
    expect(await status()).toBe('requested');
    expect(await first.advance(SECOND)).toEqual({ now: '2026-03-02T09:03:00.000Z' });
    expect(await status()).toBe('no_driver');
    expect([await first.elapsed(), await second.elapsed()]).toEqual([3 * MINUTE, 3 * MINUTE]);
    expect(await first.post('/dev/clock', { advanceMs: -1 })).toMatchObject(
      refusal(400, 'invalid_input'),
    );

    await ok(second.post('/auth/code', { phone: '7412345', language: 'nl' }));
    expect(await ok(second.get('/dev/sms?phone=+597 741-2345'))).toEqual({
      messages: [
        { text: expect.stringMatching('is your') },
        { text: expect.stringMatching('is je') },
      ],
    });
    expect(await ok(second.get('/dev/sms?phone=7410000'))).toEqual({ messages: [] });

    // The seeded database still opens now that someone has signed up.
    const onRealTime = await startDev({ DEV_CLOCK: '' });
    await expect(onRealTime.advance(SECOND)).rejects.toThrow('without DEV_CLOCK');
  });

  test('a simulated driver outlasts a long step, moves a ride on with each step, and recharges', async () => {
    const server = await startDev({ SIMULATED_DRIVERS: '1' });
    await server.advance(20 * HOUR);

    async function takeRide() {
      const status = await server.book();
      const states = [];
      for (const ms of [0, ...Array(5).fill(40 * SECOND)]) {
        await server.advance(ms);
        states.push(await status());
      }
      expect(states.join(' ')).toBe(
        'assigned en_route arrived in_progress awaiting_payment completed',
      );
    }

    await takeRide();
    await sql('UPDATE vehicles SET battery_reading = 5');
    await takeRide();
  });
});

test('a rush brings more drivers than were seeded, and riders for all of them', async () => {
  const server = await startDev({ SIMULATED_DRIVERS: '6', SIMULATED_BOOKINGS: '200' });
  await server.advance(5 * SECOND);

  expect(await sql(`SELECT FROM rides WHERE status = 'en_route'`)).toHaveLength(6);
  expect(await auditRides(sql)).toEqual([]);
});
