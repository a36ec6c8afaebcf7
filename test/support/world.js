import { createApiClient } from '../../dev/apiClient.js';
import { createFakeSmsSender } from '../../dev/backend/fakeSmsSender.js';
import { createStandingClock } from '../../dev/backend/standingClock.js';
import { standInMap } from '../../dev/maps/standInMap.js';
import { borrowDatabase } from './database.js';
import { createPeople } from './people.js';
import { createRecordingPushSender } from './recordingPushSender.js';
import { startServer } from './server.js';

const map = standInMap();

export const BASE_MAP_WITHOUT_STREETS = { ...map.baseMap, tile: () => null };

/**
 * A real backend on an empty database, with a clock, senders and a map of the test's own. `env`
 * gives settings, `dump` fills the database before it is migrated, and anything else replaces that
 * part of the backend. A test may also replace a method of `routeEngine`, `sms` or `pushes` as it goes.
 */
export async function startWorld({ now = Date.now(), dump, ...replaced } = {}) {
  const { databaseUrl, release } = await borrowDatabase(dump);
  const parts = {
    ...map,
    routeEngine: { ...map.routeEngine },
    databaseUrl,
    clock: createStandingClock(now),
    smsSender: createFakeSmsSender(),
    pushSender: createRecordingPushSender(),
    logs: [],
    ...replaced,
  };
  const { clock, routeEngine, logs } = parts;
  const servers = [];

  /** Another server on the same database, with any parts of its own. */
  async function addServer(ownParts) {
    servers.push(await startServer({ ...parts, ...ownParts }));
    return servers.at(-1);
  }

  const server = await addServer();

  return {
    ...server,
    ...createPeople({ ...server, clock }),
    stranger: createApiClient(server.url),
    sms: parts.smsSender,
    pushes: parts.pushSender,
    databaseUrl,
    clock,
    routeEngine,
    logs,
    addServer,
    sql: server.db.sql,

    /** Moves the clock on, and runs every job once. */
    async advance(ms) {
      clock.advance(ms);
      await server.jobs.runOnce();
      await server.settle();
    },

    async stop() {
      await Promise.all(servers.map((each) => each.stop()));
      await release();
    },
  };
}
