import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { createAccessGuards } from './middlewares/access.middleware.js';
import { notFound, replyWithError } from './middlewares/error.middleware.js';
import { createRequestLimits } from './middlewares/limit.middleware.js';
import { giveWayTo, logRequests, stampReply } from './middlewares/request.middleware.js';
import { securityHeaders } from './middlewares/security.middleware.js';
import { readJson } from './middlewares/validate.middleware.js';
import { addRoutes } from './routes/index.js';

// Half the work of the default level, for a tenth more bytes.
const GZIP_LEVEL = 2;

/** The middleware that every request passes, around the routes. */
export function createHttpApp({
  services,
  settings,
  clock,
  logger,
  baseMap,
  adminDir,
  extraRoutes,
}) {
  const limits = createRequestLimits({ clock, requestsPerMinute: settings.requestsPerMinute });
  const { allow, guardedRouter } = createAccessGuards({ sessions: services.sessions, limits });
  const app = express();
  app.locals.publicOrigin = settings.publicOrigin;
  app.set('trust proxy', settings.trustedProxies);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(
    stampReply(clock),
    logRequests(logger),
    securityHeaders,
    compression({ level: GZIP_LEVEL }),
  );
  if (settings.corsOrigins.length > 0) {
    app.use(cors({ origin: settings.corsOrigins, exposedHeaders: 'X-Server-Time', maxAge: 3600 }));
  }
  // A large fleet's positions would otherwise delay every step of finding a rider's car.
  app.use('/driver/location', giveWayTo(services.dispatch.whenNewestRideIsPlanned));
  app.use(readJson);

  for (const addExtraRoutes of extraRoutes) addExtraRoutes(app);
  addRoutes(guardedRouter(app), { allow, services, baseMap, adminDir });

  app.use(notFound, limits.countUnguarded, replyWithError(logger));
  return app;
}
