import helmet from 'helmet';
import { bearerTokenOf } from './access.middleware.js';

// These do nothing for us in today's browsers.
const NEVER_SENT = {
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

const forBrowsers = helmet({
  ...NEVER_SENT,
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
});

const forPhones = helmet({
  ...NEVER_SENT,
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  referrerPolicy: false,
  xFrameOptions: false,
});

/**
 * No browser opens, frames or embeds a reply with a bearer token. The headers that guard against that
 * are longer than most replies to a phone.
 */
export const securityHeaders = (req, res, next) =>
  (bearerTokenOf(req) ? forPhones : forBrowsers)(req, res, next);
