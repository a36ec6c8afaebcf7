import { jest } from '@jest/globals';
import {
  connect,
  createDatabaseIfMissing,
  inTurn,
  siblingDatabaseUrl,
} from '../../dev/backend/database.js';
import { seedIfEmpty } from '../../dev/backend/seed.js';
import { standInMap } from '../../dev/maps/standInMap.js';
import { auditRides } from '../../test/support/audit.js';
import { addCrowd } from '../../test/support/crowd.js';
import { borrowDatabase } from '../../test/support/database.js';
import { readServerSettings } from '../config/config.js';
import { connectionOptions } from '../config/database.js';
import { createLogger } from '../utils/logger.js';

const map = standInMap();
let databaseUrl, release, database;

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  ({ databaseUrl, release } = await borrowDatabase());
  database = await connect(databaseUrl);
});

afterEach(() => database.end().then(release));

const sql = async (text) => (await database.query(text)).rows;

const seed = (routeEngine = map.routeEngine) => {
  const parts = {
    ...map,
    routeEngine,
    databaseUrl,
    settings: readServerSettings({}),
    logger: createLogger('error'),
  };
  return inTurn(databaseUrl, () => seedIfEmpty(parts));
};

function seedThreeRides() {
  let routes = 0;
  const route = (...ends) =>
    ++routes > 3 ? Promise.reject(new Error('Cut')) : map.routeEngine.route(...ends);
  return expect(seed({ ...map.routeEngine, route })).rejects.toThrow('Cut');
}

test('a seed that was cut short starts over, once, though two servers start together', async () => {
  await seedThreeRides();
  await Promise.all([seed(), seed()]);

  expect((await sql('SELECT FROM receipts')).length).toBeGreaterThan(20);
  expect(await auditRides(sql)).toEqual([]);
});

test('a database with an account of its own is never seeded or emptied', async () => {
  await seedThreeRides();
  await addCrowd(database, 'ops', 1);
  const users = await sql('SELECT id FROM users ORDER BY id');

  await seed();
  expect(await sql('SELECT id FROM users ORDER BY id')).toEqual(users);
});

test('two servers can create one database at once', async () => {
  const name = `${connectionOptions(databaseUrl).database}_new`;
  const create = () => createDatabaseIfMissing(siblingDatabaseUrl(name));
  const outcomes = await Promise.allSettled([create(), create()]);
  await sql(`DROP DATABASE ${name}`);
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
