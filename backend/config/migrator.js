import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import pg from 'pg';
import { Umzug } from 'umzug';
import { SetupError } from '../utils/setupError.js';
import { PROJECT_ROOT } from './config.js';
import { connectionOptions } from './database.js';

export const NOT_ALLOWED = '42501';

function createMigrator(query) {
  const apply = async (path) =>
    path.endsWith('.sql')
      ? query(await readFile(path, 'utf8'))
      : (await import(pathToFileURL(path).href)).up(query);

  return new Umzug({
    migrations: {
      glob: ['backend/migrations/*.{sql,js}', { cwd: PROJECT_ROOT }],
      resolve: ({ name, path }) => ({ name, up: () => apply(path) }),
    },
    storage: {
      executed: async () =>
        (await query('SELECT name FROM migrations')).rows.map((row) => row.name),
      logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($1)', [name]),
      unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
    },
    logger: undefined,
  });
}

/** One locked transaction holds the whole run, so a crash or a second server can't leave it half done. */
async function withMigrator(databaseUrl, work) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect().catch((error) => {
    throw new SetupError(
      `Cannot reach the database (${error.message || error.code}). Check DATABASE_URL, and that PostgreSQL is running.`,
    );
  });
  try {
    await client.query(`
      BEGIN;
      SELECT pg_advisory_xact_lock(hashtext('migrations'));
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
    const migrations = await work(createMigrator((text, values) => client.query(text, values)));
    await client.query('COMMIT');
    return migrations.map(({ name }) => name);
  } catch (error) {
    if (error.code !== NOT_ALLOWED) throw error;
    const { user, database } = client;
    throw new SetupError(
      `The role "${user}" must own the database and its tables (${error.message}). For a new database:\n` +
        `  sudo -u postgres psql -c 'ALTER DATABASE "${database}" OWNER TO "${user}"'`,
    );
  } finally {
    await client.end();
  }
}

/** Brings the database up to date, and gives the names of the migrations that it ran. */
export const migrate = (databaseUrl) => withMigrator(databaseUrl, (migrator) => migrator.up());

export async function assertMigrated(databaseUrl) {
  const pending = await withMigrator(databaseUrl, (migrator) => migrator.pending());
  if (pending.length > 0) {
    throw new SetupError('The database is not up to date. Run: npm run db:migrate');
  }
}
