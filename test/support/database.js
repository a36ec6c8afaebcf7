import { devNull } from 'node:os';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';
import { connectionOptions } from '../../backend/config/database.js';
import { migrate } from '../../backend/config/migrator.js';
import { connect, emptyDatabase, siblingDatabaseUrl } from '../../dev/backend/database.js';
import { restoreSnapshot, takeSnapshot } from './snapshot.js';

// Production's file could point a command that a test runs at another database server.
process.env.ENV_FILE = devNull;

// A worker keeps to one database, since it must migrate any that another worker has migrated.
const OWN_SLOT = Number(process.env.TEST_PARALLEL_INDEX ?? process.env.JEST_WORKER_ID ?? 0);
const SLOTS_APART = 4;

const snapshots = new Map();

// Kept open, since a new connection takes ten times as long to restore a snapshot.
const poolFor = memoize((databaseUrl) =>
  new pg.Pool({ ...connectionOptions(databaseUrl), allowExitOnIdle: true }).on('error', () => {}),
);

async function rebuild(name, dump) {
  const databaseUrl = await emptyDatabase(name);
  const client = await connect(databaseUrl);
  try {
    if (dump) await client.query(dump);
    await migrate(databaseUrl);
    if (!dump) snapshots.set(name, await takeSnapshot(client));
  } finally {
    await client.end();
  }
}

async function reset(name, dump) {
  const databaseUrl = siblingDatabaseUrl(name);
  const snapshot = !dump && snapshots.get(name);
  const isRestored = snapshot && (await restoreSnapshot(poolFor(databaseUrl), snapshot));
  if (!isRestored) await rebuild(name, dump);
  return databaseUrl;
}

/**
 * A migrated database, empty but for `dump`, that nothing else uses until `release()`. The few that
 * this creates, `tyari_testing_0` and up, are reused, which is far quicker than dropping them.
 */
export async function borrowDatabase(dump) {
  const holder = await connect(siblingDatabaseUrl('postgres'));
  const claim = async (name) =>
    (await holder.query('SELECT pg_try_advisory_lock(hashtext($1)) AS won', [name])).rows[0].won;

  let slot = OWN_SLOT;
  while (!(await claim(`tyari_testing_${slot}`))) slot += SLOTS_APART;
  try {
    return { databaseUrl: await reset(`tyari_testing_${slot}`, dump), release: () => holder.end() };
  } catch (error) {
    await holder.end();
    throw error;
  }
}
