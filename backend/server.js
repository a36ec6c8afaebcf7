import { createBackend } from './app.js';
import {
  loadEnvFile,
  readDatabaseUrl,
  readGatewaySettings,
  readMapSettings,
  readServerSettings,
} from './config/config.js';
import { assertMigrated } from './config/migrator.js';
import { createExpoPushSender } from './gateways/expoPushSender.js';
import { createKannelSmsSender } from './gateways/kannelSmsSender.js';
import { openMap } from './maps/openMap.js';
import { createDatabaseClock } from './utils/databaseClock.js';
import { createLogger } from './utils/logger.js';
import { runCommand } from './utils/setupError.js';
import { stopSignal } from './utils/stopSignal.js';

runCommand(async () => {
  loadEnvFile();
  const settings = readServerSettings();
  const databaseUrl = readDatabaseUrl();
  const gateways = readGatewaySettings();
  const logger = createLogger(settings.logLevel);
  await assertMigrated(databaseUrl);
  const { routeEngine, geocoder, baseMap } = await openMap(readMapSettings().dir);

  const clock = createDatabaseClock();
  const backend = createBackend({
    settings,
    databaseUrl,
    logger,
    clock,
    smsSender: createKannelSmsSender(gateways.sms),
    pushSender: createExpoPushSender({ accessToken: gateways.push.accessToken, logger }),
    routeEngine,
    geocoder,
    baseMap,
  });
  const stopClock = await clock.follow(backend);
  // First, so that no deadline is judged before the time that we were down has been given back.
  backend.jobs.start();
  const port = await backend.listen();
  logger.info('serving', { host: settings.host, port });

  await stopSignal();
  logger.info('draining');
  stopClock();
  await backend.stop();
  logger.info('stopped');
  // A connection that the network dropped may never finish closing.
  logger.on('finish', () => process.exit()).end();
});
