import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../utils/refusal.js';
import { readOpsCookie } from './opsCookie.js';

// Many riders share one carrier address, and map tiles are counted by address too.
const USERS_PER_ADDRESS = 20;

function sessionToken(req) {
  const bearer = req.headers.authorization?.match(/^Bearer +(\S+)$/i);
  if (bearer) return bearer[1];
  // Another site can make a browser send our cookie, but not this header.
  const isFromAdmin = req.method === 'GET' || req.headers['x-requested-with'] === 'tyari-admin';
  return isFromAdmin ? readOpsCookie(req) : undefined;
}

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function addressOf({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function perMinute(points) {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      throw new Refusal('too_many_requests', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });
}

/** Every route starts with `allow.anyone` or `allow.roles(...)`, which also count the request. */
export function createAccessGuards({ sessions, requestsPerMinute }) {
  const countUser = perMinute(requestsPerMinute);
  const countAddress = perMinute(requestsPerMinute * USERS_PER_ADDRESS);

  async function anyone(req, res, next) {
    req.address = addressOf(req);
    await countAddress(req.address);
    next();
  }

  const roles =
    (...allowed) =>
    async (req, res, next) => {
      const token = sessionToken(req);
      req.user = token && (await sessions.findUser(token));
      if (!req.user) {
        await countAddress(addressOf(req));
        throw new Refusal('signed_out');
      }
      await countUser(req.user.id);
      if (!allowed.includes(req.user.role)) throw new Refusal('forbidden');
      next();
    };

  return { anyone, roles, signedIn: roles('rider', 'driver', 'ops') };
}
