import pg from 'pg';
import { readDatabaseUrl } from '../../backend/config/config.js';
import { connectionOptions } from '../../backend/config/database.js';
import { NOT_ALLOWED } from '../../backend/config/migrator.js';
import { SetupError } from '../../backend/utils/setupError.js';

const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];

export const devDatabaseUrl = (env = process.env) =>
  env.DATABASE_URL?.trim()
    ? readDatabaseUrl(env)
    : `postgresql:///${env.PGDATABASE || 'tyari_dev'}`;

/** Another database on the dev database's server. */
export function siblingDatabaseUrl(name, databaseUrl = devDatabaseUrl()) {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function explain(error, { host, port, user }) {
  const asAdmin = 'sudo -u postgres';
  const other = 'Or set DATABASE_URL, such as postgresql://user:password@localhost:5432/tyari_dev';
  if (/role .* does not exist/.test(error.message)) {
    return `PostgreSQL has no role "${user}". Create it:\n  ${asAdmin} createuser --createdb ${user}\n${other}`;
  }
  if (error.code === NOT_ALLOWED) {
    return `The role "${user}" may not create databases. Allow it:\n  ${asAdmin} psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  if (/password|authentication/i.test(error.message)) {
    return `PostgreSQL did not let "${user}" in (${error.message}). Set PGUSER and PGPASSWORD.\n${other}`;
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL refused: ${error.message}`;
  return `PostgreSQL does not answer at ${host}, port ${port} (${error.code ?? error.message}). Start it:\n  sudo service postgresql start    (Linux)\n  brew services start postgresql   (macOS)\n${other}`;
}

const explained = (databaseUrl) => (error) => {
  throw new SetupError(explain(error, connectionOptions(databaseUrl)), { cause: error });
};

export async function connect(databaseUrl) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect().catch(explained(databaseUrl));
  return client;
}

async function runOn(databaseUrl, sql) {
  const client = await connect(databaseUrl);
  await client
    .query(sql)
    .catch(explained(databaseUrl))
    .finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runOn(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(connectionOptions(databaseUrl).database);
    await runOn(
      siblingDatabaseUrl('postgres', databaseUrl),
      `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    ).catch((refusal) => {
      if (!CREATED_MEANWHILE.includes(refusal.cause.code)) throw refusal;
    });
  }
}

/** Servers that start together on one database do this work one after the other. */
export async function inTurn(databaseUrl, work) {
  const client = await connect(databaseUrl);
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('dev start'))`);
    return await work();
  } finally {
    await client.end();
  }
}

/** An empty database of the given name beside the dev database. Whatever it held is gone. */
export async function emptyDatabase(name) {
  const databaseUrl = siblingDatabaseUrl(name);
  await createDatabaseIfMissing(databaseUrl);
  await runOn(databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  return databaseUrl;
}
