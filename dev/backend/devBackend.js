import { createBackend } from '../../backend/app.js';
import { readServerSettings } from '../../backend/config/config.js';
import { migrate } from '../../backend/config/migrator.js';
import { systemClock } from '../../backend/utils/clock.js';
import { createLogger } from '../../backend/utils/logger.js';
import { createDatabaseIfMissing, devDatabaseUrl, inTurn } from './database.js';
import { openRealMapOrStandIn } from './devMap.js';
import { createFakeGateways } from './fakeGateways.js';
import { seedIfEmpty } from './seed.js';
import { readFleetSize, startSimulatedFleet } from './simulatedFleet.js';

const pagesServedFrom = (host) => new RegExp(`^http://${host.replaceAll('.', '\\.')}:\\d+$`);

/** The real backend, handed stand-ins for SMS and push, on a database that is ready to ride on. */
export async function startDevBackend() {
  const settings = readServerSettings({ LOG_LEVEL: 'info', ...process.env });
  settings.corsOrigins.push(...['localhost', '127.0.0.1', settings.host].map(pagesServedFrom));
  const fleetSize = readFleetSize();
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);

  const { smsSender, pushSender, addDevRoutes, close: closeGateways } = createFakeGateways();
  const map = await inTurn(databaseUrl, openRealMapOrStandIn);
  const logger = createLogger(settings.logLevel);
  const parts = { settings, databaseUrl, logger, smsSender, pushSender, ...map };
  await inTurn(databaseUrl, () => seedIfEmpty(parts));

  const backend = createBackend({ ...parts, clock: systemClock, extraRoutes: [addDevRoutes] });
  const port = await backend.listen();
  const serverUrl = `http://${settings.host === '0.0.0.0' ? '127.0.0.1' : settings.host}:${port}`;
  backend.jobs.start();
  const stopFleet = await startSimulatedFleet({
    backend,
    serverUrl,
    satnav: map.routeEngine,
    size: fleetSize,
  });

  async function stop() {
    await stopFleet();
    closeGateways();
    await backend.stop();
  }

  return { serverUrl, host: settings.host, stop };
}
