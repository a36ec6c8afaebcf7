import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { runCommand, SetupError } from '../../backend/utils/setupError.js';
import { connect, emptyDatabase } from '../../dev/backend/database.js';
import { auditRides } from '../support/audit.js';
import { addCrowd } from '../support/crowd.js';
import { rosterEveryDriver } from '../support/roster.js';
import { startServerProcess } from '../support/serverProcess.js';
import { answerCallsAllDay, correctAllDay, rescueAllDay } from './desk.js';
import { driveAllDay, reserveAllDay, rideAllDay } from './people.js';
import { openPhone } from './phone.js';

const RIDERS = 16;
const RIDERS_BOOKING_AHEAD = 3;
const DRIVERS = 12;
// Each manager has callers of their own: a mobile and a landline.
const CALLERS = [
  ['7990001', '471001'],
  ['7990002', '471002'],
];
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
  const replaced = await sql('SELECT ride_id FROM replaced_cars');
  const reserved = await sql('SELECT id, ride_id FROM reservations');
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
    'an acknowledged rescue is lost or doubled': [...acknowledged.rescues].filter(
      (id) => replaced.filter((row) => row.ride_id === id).length !== 1,
    ),
    'an acknowledged reservation got no ride': [...acknowledged.reservations].filter(
      (id) => !reserved.find((row) => row.id === id)?.ride_id,
    ),
    'a reservation is doubled': reserved.filter(({ id }) => !acknowledged.reservations.has(id)),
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
  console.log(`Driving ${rideCount} rides through two failing servers…`);

  const tally = { kills: 0, cutConnections: 0, droppedReplies: 0, failedRequests: 0 };
  const serverUrls = servers.map(({ url }) => url);
  const addPhones = async (role, count, snapshotPath = '/rides') =>
    (await addCrowd(database, role, count)).map(({ token }) =>
      openPhone({ token, snapshotPath, serverUrls, tally }),
    );
  const riders = await addPhones('rider', RIDERS);
  const drivers = await addPhones('driver', DRIVERS);
  const managers = await addPhones('ops', CALLERS.length, '/ops/live');
  await rosterEveryDriver(database);

  const acknowledged = {
    rides: new Map(),
    payments: new Set(),
    refunds: new Set(),
    rescues: new Set(),
    reservations: new Set(),
  };
  let turnsLeft = rideCount;
  let isOver = false;
  const drill = {
    acknowledged,
    takeTurn: () => turnsLeft-- > 0,
    isOver: () => isOver,
    bringForward: (id) =>
      database.query('UPDATE reservations SET pickup_at = now() WHERE id = $1', [id]),
  };

  for (const phone of drivers) driveAllDay(phone, drill);
  for (const phone of managers) correctAllDay(phone, drill);
  rescueAllDay(managers[0], drill);
  const faults = causeFaults({ servers, database, databaseUrl, tally, isOver: drill.isOver });
  const day = Promise.all([
    ...managers.map((phone, at) => answerCallsAllDay(phone, { ...drill, callers: CALLERS[at] })),
    ...riders.slice(0, RIDERS_BOOKING_AHEAD).map((phone) => reserveAllDay(phone, drill)),
    ...riders.slice(RIDERS_BOOKING_AHEAD).map((phone) => rideAllDay(phone, drill)),
  ]);
  await Promise.race([day, sleep(5 * MINUTE + rideCount * SECOND)]);
  isOver = true;
  await faults;

  // A phone may still be waiting out its backoff after the last fault.
  const audit = () =>
    findBreaches({ database, phones: [...riders, ...drivers, ...managers], acknowledged, servers });
  const deadline = Date.now() + CATCH_UP_WITHIN_MS;
  while ((await audit()).length > 0 && Date.now() < deadline) await sleep(SECOND);

  const breaches = await audit();
  if (acknowledged.rides.size < rideCount)
    breaches.push(`only ${acknowledged.rides.size} rides were booked`);
  const { rows } = await database.query('SELECT status, count(*)::int FROM rides GROUP BY status');
  console.table({
    ...Object.fromEntries(rows.map(({ status, count }) => [status, count])),
    bookedAhead: acknowledged.reservations.size,
    refunds: acknowledged.refunds.size,
    rescues: acknowledged.rescues.size,
    ...tally,
  });
  console.log(
    breaches.join('\n') ||
      'Nothing was lost, doubled or stuck, and every client ended on the true state.',
  );
  process.exit(breaches.length > 0 ? 1 : 0);
});
