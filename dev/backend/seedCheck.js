import { SetupError } from '../../backend/utils/setupError.js';
import { SEEDED_PHONES } from './accounts.js';
import { connect } from './database.js';

/** An empty table that exists from the start of a seed to its end. */
export const UNFINISHED_SEED = 'unfinished_seed';

async function readContents(client) {
  const finds = async (sql, value) =>
    (await client.query(`${sql} LIMIT 1`, value && [value])).rowCount > 0;
  const hasTable = (name) => finds('SELECT WHERE to_regclass($1) IS NOT NULL', name);

  if (!(await hasTable('users')) || !(await finds('SELECT FROM users'))) return 'empty';
  if (await hasTable(UNFINISHED_SEED)) {
    return (await finds('SELECT FROM users WHERE phone <> ALL ($1)', SEEDED_PHONES))
      ? 'real'
      : 'empty';
  }
  // A real person may have one of these numbers, but only the seed signs several up in one instant.
  const hasSeed = await finds(
    'SELECT FROM users WHERE phone = ANY ($1) GROUP BY created_at HAVING count(*) > 3',
    SEEDED_PHONES,
  );
  return hasSeed ? 'seeded' : 'real';
}

/**
 * Refuses a database whose users did not start from the seed, since a dev server lets anyone sign in
 * as anyone. It only reads, at any migration. A seed that was cut short counts as none.
 */
export async function checkIsDevDatabase(databaseUrl) {
  const client = await connect(databaseUrl);
  const contents = await readContents(client).finally(() => client.end());
  if (contents === 'real') {
    throw new SetupError(
      `The database "${client.database}" holds users but not the dev seed, and a dev server lets anyone sign in as anyone. It was left unchanged.\n` +
        'Set DATABASE_URL or PGDATABASE to a new database, which is then created for you.',
    );
  }
  return { isSeeded: contents === 'seeded' };
}
