import { ACCESS_LEVELS, PERMISSIONS } from '@tyari/common/access.js';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../utils/refusal.js';
import { readOpsCookie } from './opsCookie.js';

// Many riders share one carrier address, and map tiles are counted by address too.
const USERS_PER_ADDRESS = 20;
const ROUTER_METHODS = ['get', 'post', 'put', 'patch', 'delete', 'use'];

function sessionToken(req) {
  const bearer = req.headers.authorization?.match(/^Bearer +(\S+)$/i);
  if (bearer) return bearer[1];
  // Another site can make a browser send our cookie, but not this header.
  const isFromAdmin = req.method === 'GET' || req.headers['x-requested-with'] === 'tyari-admin';
  return isFromAdmin ? readOpsCookie(req) : undefined;
}

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function addressOf({ ip }) {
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

/**
 * Every route starts with one of `allow`'s guards, which also count the request:
 *
 *   allow.anyone, allow.signedIn
 *   allow.roles('rider', 'driver')
 *   allow.ops('dispatch', { or: ['driver'] })   ops with that permission of common/access.js
 */
export function createAccessGuards({ sessions, requestsPerMinute }) {
  const countUser = perMinute(requestsPerMinute);
  const countAddress = perMinute(requestsPerMinute * USERS_PER_ADDRESS);
  const guards = new Set([anyone]);

  async function anyone(req, res, next) {
    req.address = addressOf(req);
    await countAddress(req.address);
    next();
  }

  function admit(roles, levels = []) {
    if (roles.includes('ops')) throw new Error('Ops need a permission: use allow.ops(permission)');

    async function guard(req, res, next) {
      const token = sessionToken(req);
      req.user = token && (await sessions.findUser(token));
      if (!req.user) {
        await countAddress(addressOf(req));
        throw new Refusal('signed_out');
      }
      const { id, role, access } = req.user;
      await countUser(id);
      if (!roles.includes(role) && !levels.includes(access)) throw new Refusal('forbidden');
      next();
    }

    guards.add(guard);
    return guard;
  }

  function ops(permission, { or: roles = [] } = {}) {
    if (!PERMISSIONS[permission]) throw new Error(`There is no permission "${permission}"`);
    return admit(roles, PERMISSIONS[permission]);
  }

  /** Adds routes to `app`. One that does not start with a guard keeps the server from starting. */
  function guardedRouter(app) {
    const adder =
      (method) =>
      (path, ...handlers) => {
        if (!guards.has(handlers.flat()[0])) throw new Error(`${path} must say who may call it`);
        app[method](path, ...handlers);
      };
    return Object.fromEntries(ROUTER_METHODS.map((method) => [method, adder(method)]));
  }

  const allow = {
    anyone,
    signedIn: admit(['rider', 'driver'], ACCESS_LEVELS),
    roles: (...roles) => admit(roles),
    ops,
  };
  return { allow, guardedRouter };
}
