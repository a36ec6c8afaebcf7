import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { runCommand, SetupError } from '../../backend/utils/setupError.js';
import { connect, emptyDatabase } from '../../dev/backend/database.js';
import { auditRides } from '../support/audit.js';
import { addCrowd } from '../support/crowd.js';
import { startServerProcess } from '../support/serverProcess.js';
import { correctAllDay, driveAllDay, rideAllDay } from './people.js';
import { openPhone } from './phone.js';

const RIDERS = 16;
const DRIVERS = 12;
const MANAGERS = 2;
const CATCH_UP_WITHIN_MS = MINUTE;

const startServer = (databaseUrl, name, port) =>
  startServerProcess({
    name: `drill-${name}`,
    entry: 'dev/api.js',
    env: { DATABASE_URL: databaseUrl, SIMULATED_DRIVERS: '0' },
    port,
  });

/** Kills a server, cuts every database connection, cuts only the LISTEN ones, and starts over. */
async function causeFaults({ servers, database, databaseUrl, tally, isOver }) {
  async function cutConnections(applicationName) {
    const { rowCount } = await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()
         AND backend_type = 'client backend' AND application_name LIKE $1`,
      [applicationName],
    );
    tally.cutConnections += rowCount;
  }

  async function killServer() {
    const index = tally.kills++ % servers.length;
    await servers[index].stop('SIGKILL');
    servers[index] = await startServer(databaseUrl, `restart-${tally.kills}`, servers[index].port);
  }

  const faults = [killServer, () => cutConnections('%'), () => cutConnections('tyari listener')];
  for (let count = 0; !isOver(); count++) {
    await sleep(SECOND + Math.random() * SECOND);
    await faults[count % faults.length]();
  }
}

async function findBreaches({ database, phones, acknowledged, servers }) {
  const sql = async (text) => (await database.query(text)).rows;
  const rides = await sql('SELECT id, quote_id, status, is_open FROM rides');
  const statusOf = new Map(rides.map(({ id, status }) => [id, status]));
  const paid = new Set((await sql('SELECT ride_id FROM payments')).map((row) => row.ride_id));
  const refunds = await sql(`SELECT reason FROM ledger_entries WHERE kind = 'refund'`);
  const known = phones.flatMap((phone) => [...phone.rides.values()]);
  const health = await Promise.all(
    servers.map(({ url }) => fetch(`${url}/health`).catch(() => null)),
  );

  const breaches = {
    'an acknowledged ride is lost': [...acknowledged.rides.values()].filter(
      (id) => !statusOf.has(id),
    ),
    'a ride is doubled': rides.filter((ride) => acknowledged.rides.get(ride.quote_id) !== ride.id),
    'an acknowledged payment is lost': [...acknowledged.payments].filter((id) => !paid.has(id)),
    'an acknowledged refund is lost or doubled': [...acknowledged.refunds].filter(
      (key) => refunds.filter(({ reason }) => reason === key).length !== 1,
    ),
    'a ride is stuck': rides.filter((ride) => ride.is_open),
    'a client is on a wrong state': known.filter(
      ({ id, status }) => status !== 'lost' && status !== statusOf.get(id),
    ),
    'a server did not recover': servers.filter((server, index) => !health[index]?.ok),
  };
  const lines = Object.entries(breaches).flatMap(([breach, found]) =>
    found.map((what) => `${breach}: ${what.id ?? what.url ?? what}`),
  );
  return [...lines, ...(await auditRides(sql))];
}

runCommand(async () => {
  const rideCount = Number(process.argv[2] ?? 500);
  if (!(rideCount >= 1)) throw new SetupError('Usage: npm run drill -- [NUMBER_OF_RIDES]');
  const databaseUrl = await emptyDatabase('tyari_drill');
  // A dev server refuses a database whose users were there before its seed.
  const servers = [
    await startServer(databaseUrl, 'first'),
    await startServer(databaseUrl, 'second'),
  ];
  const database = await connect(databaseUrl);
  // Every ride must be one that a phone of the drill booked, so the seed's go.
  await database.query(
    'TRUNCATE quotes CASCADE; UPDATE receipt_counter SET last_number = 0, last_credit_note = 0',
  );
  const people = [
    await addCrowd(database, 'rider', RIDERS),
    await addCrowd(database, 'driver', DRIVERS),
  ];
  console.log(`Driving ${rideCount} rides through two failing servers…`);

  const tally = { kills: 0, cutConnections: 0, droppedReplies: 0, failedRequests: 0 };
  const acknowledged = { rides: new Map(), payments: new Set(), refunds: new Set() };
  const serverUrls = servers.map(({ url }) => url);
  const [riders, drivers] = people.map((users) =>
    users.map(({ token }) => openPhone({ token, serverUrls, tally })),
  );
  let turnsLeft = rideCount;
  let isOver = false;

  for (const phone of drivers) driveAllDay(phone, { acknowledged });
  for (const { token } of await addCrowd(database, 'ops', MANAGERS)) {
    const desk = openPhone({ token, serverUrls, tally });
    // A manager follows no ride, and so needs no socket.
    desk.close();
    correctAllDay(desk, { acknowledged, isOver: () => isOver });
  }
  const faults = causeFaults({ servers, database, databaseUrl, tally, isOver: () => isOver });
  const day = Promise.all(
    riders.map((phone) => rideAllDay(phone, { acknowledged, takeTurn: () => turnsLeft-- > 0 })),
  );
  await Promise.race([day, sleep(5 * MINUTE + rideCount * SECOND)]);
  isOver = true;
  await faults;

  // A phone may still be waiting out its backoff after the last fault.
  const audit = () =>
    findBreaches({ database, phones: [...riders, ...drivers], acknowledged, servers });
  const deadline = Date.now() + CATCH_UP_WITHIN_MS;
  while ((await audit()).length > 0 && Date.now() < deadline) await sleep(SECOND);

  const breaches = await audit();
  if (acknowledged.rides.size < rideCount)
    breaches.push(`only ${acknowledged.rides.size} rides were booked`);
  const { rows } = await database.query('SELECT status, count(*)::int FROM rides GROUP BY status');
  console.table({
    ...Object.fromEntries(rows.map(({ status, count }) => [status, count])),
    refunds: acknowledged.refunds.size,
    ...tally,
  });
  console.log(
    breaches.join('\n') ||
      'Nothing was lost, doubled or stuck, and every client ended on the true state.',
  );
  process.exit(breaches.length > 0 ? 1 : 0);
});
