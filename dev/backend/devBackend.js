import express from 'express';
import Joi from 'joi';
import { createBackend } from '../../backend/app.js';
import { readServerSettings, readSettings } from '../../backend/config/config.js';
import { migrate } from '../../backend/config/migrator.js';
import { createLogger } from '../../backend/utils/logger.js';
import { SIMULATED_DRIVERS } from './accounts.js';
import { createDatabaseIfMissing, devDatabaseUrl, inTurn } from './database.js';
import { openRealMapOrSketch } from './devMap.js';
import { addDevRoutes } from './devRoutes.js';
import { realTime, standingTime } from './devTime.js';
import { createFakeGateways } from './fakeGateways.js';
import { seed } from './seed.js';
import { checkIsDevDatabase } from './seedCheck.js';
import { PACES } from './simulatedDriver.js';
import { createSimulatedFleet, FLEET } from './simulatedFleet.js';
import { createSimulatedRiders } from './simulatedRiders.js';

const DEV_SETTINGS = {
  DEV_CLOCK: Joi.date()
    .iso()
    .messages({ '*': '{#label} must be a time such as 2027-01-31T12:00:00Z' }),
  SIMULATED_DRIVERS: Joi.number()
    .integer()
    .min(0)
    .max(FLEET.length)
    .default(SIMULATED_DRIVERS.length),
  SIMULATED_BOOKINGS: Joi.number().min(0).max(1000).default(0),
};

const pagesServedFrom = (host) => new RegExp(`^http://${host.replaceAll('.', '\\.')}:\\d+$`);

/** The real backend, handed stand-ins for SMS and push, on a database that is ready to ride on. */
export async function startDevBackend({
  env,
  adminDir,
  sampleDays,
  openMap = openRealMapOrSketch,
}) {
  const settings = readServerSettings({ LOG_LEVEL: 'info', ...env });
  settings.corsOrigins.push(...['localhost', '127.0.0.1', settings.host].map(pagesServedFrom));
  const devSettings = readSettings(DEV_SETTINGS, env);
  const time = devSettings.DEV_CLOCK ? standingTime(devSettings.DEV_CLOCK) : realTime;
  const { clock } = time;
  const { smsSender, pushSender, inbox, deliveries, shareOver } = createFakeGateways();
  const logger = createLogger(settings.logLevel);
  const databaseUrl = devDatabaseUrl(env);
  const parts = { settings, databaseUrl, clock, logger, smsSender, pushSender };

  await createDatabaseIfMissing(databaseUrl);
  await inTurn(databaseUrl, async () => {
    const { isSeeded } = await checkIsDevDatabase(databaseUrl);
    Object.assign(parts, await openMap(env));
    await migrate(databaseUrl);
    if (!isSeeded) await seed(parts, sampleDays);
  });

  const devRouter = express.Router();
  const backend = createBackend({ ...parts, adminDir, extraRoutes: [(app) => app.use(devRouter)] });
  shareOver(backend.bus);

  async function serve() {
    const port = await backend.listen();
    const serverUrl = `http://${settings.host === '0.0.0.0' ? '127.0.0.1' : settings.host}:${port}`;
    const perHour = devSettings.SIMULATED_BOOKINGS;
    const moveFleet = await createSimulatedFleet({
      backend,
      clock,
      serverUrl,
      satnav: parts.routeEngine,
      size: devSettings.SIMULATED_DRIVERS,
      // Quick cars would clear any rush in a minute.
      pace: perHour > 0 ? PACES.real : PACES.quick,
    });
    const { mapPlaces } = parts.geocoder;
    const bookRides =
      perHour > 0 &&
      (await createSimulatedRiders({ backend, clock, serverUrl, mapPlaces, perHour }));

    async function moveEveryone() {
      await moveFleet();
      if (bookRides) await bookRides();
    }
    return { serverUrl, ...(await time.start(backend, moveEveryone)) };
  }

  // The server answers before its fleet is on the road, so an early advance waits for that.
  const serving = serve();
  const advance = async (ms) => (await serving).advance(ms);
  const hangUpOnBrowsers = addDevRoutes(devRouter, { inbox, deliveries, clock, advance });
  const { serverUrl, stop: stopTime } = await serving;

  async function stop() {
    stopTime();
    hangUpOnBrowsers();
    await backend.stop();
  }

  return { serverUrl, stop };
}
