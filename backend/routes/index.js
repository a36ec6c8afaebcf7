import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createAccessGuards } from '../middlewares/access.middleware.js';
import { notFound, replyWithError } from '../middlewares/error.middleware.js';
import { logRequests, stampReply } from '../middlewares/request.middleware.js';
import { addAccountRoutes } from './account.routes.js';
import { addAuthRoutes } from './auth.routes.js';
import { addBookingRoutes } from './booking.routes.js';
import { addDriverRoutes } from './driver.routes.js';
import { mapRoutes } from './map.routes.js';
import { OPS_ROUTES } from './ops/index.js';
import { addPageRoutes } from './page.routes.js';
import { addPlaceRoutes } from './place.routes.js';
import { addRideRoutes } from './ride.routes.js';
import { addShareRoutes } from './share.routes.js';
import { addStatusRoutes } from './status.routes.js';

const LARGEST_JSON_BODY = '100kb';
// Half the work of the default level, for a tenth more bytes.
const GZIP_LEVEL = 2;

const ROUTES = [
  addDriverRoutes,
  addAccountRoutes,
  addBookingRoutes,
  addPlaceRoutes,
  addRideRoutes,
  addShareRoutes,
  addAuthRoutes,
  addStatusRoutes,
  ...OPS_ROUTES,
  addPageRoutes,
];

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      objectSrc: ["'none'"],
    },
  },
  // These do nothing for us in today's browsers, and would ride along on every reply to a phone.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function createHttpApp({
  services,
  settings,
  clock,
  logger,
  baseMap,
  adminDir,
  extraRoutes,
}) {
  const allow = createAccessGuards({ ...services, ...settings });
  const app = express();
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
  app.use(express.json({ limit: LARGEST_JSON_BODY }));

  for (const addRoutes of [...ROUTES, ...extraRoutes])
    addRoutes(app, { allow, services, adminDir });
  app.use('/map', allow.anyone, mapRoutes({ baseMap }));

  app.use(notFound, replyWithError(logger));
  return app;
}
