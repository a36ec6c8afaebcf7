import { devNull } from 'node:os';
import { migrate } from '../../backend/config/migrator.js';
import { connect, emptyDatabase, runOn, siblingDatabaseUrl } from '../../dev/backend/database.js';

// Production's file could point a command that a test runs at another database server.
process.env.ENV_FILE = devNull;

/**
 * A migrated database, empty but for `dump`, that nothing else uses until `release()`. The few that
 * this creates, `tyari_testing_0` and up, are reused, which is far quicker than dropping them.
 */
export async function borrowDatabase(dump) {
  const holder = await connect(siblingDatabaseUrl('postgres'));
  const claim = async (name) =>
    (await holder.query('SELECT pg_try_advisory_lock(hashtext($1)) AS won', [name])).rows[0].won;

  let slot = 0;
  while (!(await claim(`tyari_testing_${slot}`))) slot += 1;
  const databaseUrl = await emptyDatabase(`tyari_testing_${slot}`);
  if (dump) await runOn(databaseUrl, dump);
  await migrate(databaseUrl);
  return { databaseUrl, release: () => holder.end() };
}
