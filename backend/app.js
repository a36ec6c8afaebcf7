import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { SECOND } from '@tyari/common/limits.js';
import { PROJECT_ROOT } from './config/config.js';
import { connectDatabase, POOLS } from './config/database.js';
import { createHttpApp } from './httpApp.js';
import { createJobs } from './jobs/index.js';
import { defineModels } from './models/index.js';
import { createEventBus } from './realtime/eventBus.js';
import { relayToSockets } from './realtime/relay.js';
import { createSocketHub } from './realtime/socketHub.js';
import { createServices } from './services/index.js';
import { createBackground } from './utils/background.js';
import { createDocuments } from './utils/documents.js';
import { SetupError } from './utils/setupError.js';

const ADMIN_DIR = path.join(PROJECT_ROOT, 'admin/dist');
const DRAIN_WITHIN_MS = 15 * SECOND;
// Longer than proxies keep an idle connection, so that they never reuse one that we are closing.
const KEEP_ALIVE_MS = 75 * SECOND;

export const openModels = (databaseUrl, pool) => defineModels(connectDatabase(databaseUrl, pool));

/**
 * Builds the backend from what it is handed. Each part's contract stands where the real one is
 * defined: `clock` in utils/clock.js, `smsSender` and `pushSender` in gateways/, and `routeEngine`,
 * `geocoder` and `baseMap` in maps/. Each of `extraRoutes` is a function that adds to the Express app.
 * `openDatabase` and `documents` are for a caller that runs many backends in turn, and keeps their
 * connections and threads.
 */
export function createBackend({
  settings,
  databaseUrl,
  clock,
  logger,
  smsSender,
  pushSender,
  routeEngine,
  geocoder,
  baseMap,
  openDatabase = openModels,
  documents = createDocuments(),
  adminDir = ADMIN_DIR,
  extraRoutes = [],
}) {
  const db = openDatabase(databaseUrl, POOLS.calls);
  const longSweepDb = openDatabase(databaseUrl, POOLS.longSweeps);
  const background = createBackground(logger);
  const bus = createEventBus({ databaseUrl, db, clock, logger });

  const services = createServices({
    db,
    longSweepDb,
    bus,
    clock,
    logger,
    background,
    documents,
    smsLimits: settings.sms,
    smsSender,
    pushSender,
    routeEngine,
    geocoder,
    mapBounds: baseMap.bounds,
  });
  const { dispatch, planningLease, sessions, shifts } = services;
  const jobs = createJobs({ services, background, logger });
  const app = createHttpApp({ services, settings, clock, logger, baseMap, adminDir, extraRoutes });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const hub = createSocketHub({ server, sessions, clock, background });
  relayToSockets({ bus, hub, db, shifts, background });

  /** Starts to serve, and gives the port. The jobs start apart, so a test can run them by hand. */
  async function listen() {
    await bus.start();
    await once(server.listen(settings.port, settings.host), 'listening').catch((error) => {
      throw new SetupError(`Cannot serve: ${error.message}. Set another PORT or HOST.`);
    });
    await planningLease.keepClaiming(dispatch.serveWaitingRides);
    return server.address().port;
  }

  async function drainRequests() {
    const closed = once(server.close(), 'close');
    const hangUpIdle = setInterval(() => server.closeIdleConnections(), 50);
    const hangUpAll = setTimeout(() => server.closeAllConnections(), DRAIN_WITHIN_MS);
    await closed;
    clearInterval(hangUpIdle);
    clearTimeout(hangUpAll);
  }

  /** Takes no new work, and finishes what it has. */
  async function stop() {
    hub.close();
    await Promise.all([jobs.stop(), planningLease.handOver(), drainRequests()]);
    await bus.stop();
    await Promise.all([background.idle(), documents.stop()]);
    await Promise.all([db.close(), longSweepDb.close()]);
  }

  return { app, db, bus, background, services, jobs, listen, stop };
}
