import { emptyDatabase } from '../../../dev/backend/database.js';
import { borrowDatabase } from '../../../test/support/jestWorld.js';
import { readDatabaseUrl, readGatewaySettings, readServerSettings } from '../../config/config.js';
import { connectionOptions } from '../../config/database.js';
import { assertMigrated, migrate } from '../../config/migrator.js';

test('by default the server listens on loopback and trusts no proxy', () => {
  const settings = readServerSettings({ PORT: ' ' });
  expect(settings).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: [],
    corsOrigins: [],
  });
  expect(settings.sms.perAddressPerHour).toBeGreaterThanOrEqual(120);
});

test('settings are read as people type them', () => {
  expect(
    readServerSettings({ PORT: ' 8080 ', LOG_LEVEL: 'WARN', TRUST_PROXY: 'loopback ,10.0.0.0/24' }),
  ).toMatchObject({ port: 8080, logLevel: 'warn', trustedProxies: ['loopback', '10.0.0.0/24'] });
});

test('every wrong setting is named', () => {
  expect(() => readServerSettings({ PORT: 'eighty', TRUST_PROXY: 'true' })).toThrow(
    /PORT must be a number\s+TRUST_PROXY must be a list such as/,
  );
  expect(() => readDatabaseUrl({})).toThrow(/DATABASE_URL must look like/);
  expect(() => readGatewaySettings({})).toThrow(/SMS_GATEWAY_URL.*USERNAME.*PASSWORD/s);
  expect(() => readDatabaseUrl({ DATABASE_URL: 'postgresql://me:p#ss@localhost/tyari' })).toThrow(
    '%23',
  );
  expect(() => readGatewaySettings({ SMS_GATEWAY_URL: 'http://me:pw@localhost/' })).toThrow(
    'no user or password',
  );
});

test('what DATABASE_URL leaves out comes from the PG* variables', () => {
  const env = { PGHOST: '/elsewhere', PGPORT: '5433', PGUSER: 'me', PGDATABASE: 'other' };
  expect(connectionOptions('postgresql:///tyari', env)).toMatchObject({
    host: '/elsewhere',
    port: 5433,
    user: 'me',
    database: 'tyari',
  });
});

test('a database that is behind stops the start, and two servers can migrate it at once', async () => {
  const { databaseUrl, release } = await borrowDatabase();
  try {
    await emptyDatabase(connectionOptions(databaseUrl).database);
    await expect(assertMigrated(databaseUrl)).rejects.toThrow('npm run db:migrate');

    const runs = await Promise.all([migrate(databaseUrl), migrate(databaseUrl)]);
    expect(runs.filter((applied) => applied.length > 0)).toHaveLength(1);
    await assertMigrated(databaseUrl);
  } finally {
    await release();
  }
});
