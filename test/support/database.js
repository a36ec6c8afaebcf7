import { migrate } from '../../backend/config/migrator.js';
import { connect, emptyDatabase, siblingDatabaseUrl } from '../../dev/backend/database.js';

/**
 * A migrated, empty database that nothing else uses until `release()`. The few that this creates,
 * `tyari_testing_0` and up, are reused from run to run, which is far quicker than dropping them.
 */
export async function borrowDatabase() {
  const holder = await connect(siblingDatabaseUrl('postgres'));
  const claim = async (name) =>
    (await holder.query('SELECT pg_try_advisory_lock(hashtext($1)) AS won', [name])).rows[0].won;

  let slot = 0;
  while (!(await claim(`tyari_testing_${slot}`))) slot += 1;
  const databaseUrl = await emptyDatabase(`tyari_testing_${slot}`);
  await migrate(databaseUrl);
  return { databaseUrl, release: () => holder.end() };
}
