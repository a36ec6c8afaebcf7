import { ACCESS_LEVELS, PERMISSIONS } from '@tyari/common/access.js';
import { Refusal } from '../utils/refusal.js';
import { readOpsCookie } from './opsCookie.js';

const ROUTER_METHODS = ['get', 'post', 'put', 'patch', 'delete', 'use'];

export const bearerTokenOf = (req) => req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

function cookieTokenOf(req) {
  // Another site can make a browser send our cookie, but not this header.
  const isFromAdmin = req.method === 'GET' || req.headers['x-requested-with'] === 'tyari-admin';
  return isFromAdmin ? readOpsCookie(req) : undefined;
}

/**
 * Every route starts with one of `allow`'s guards, which also count the request:
 *
 *   allow.anyone, allow.signedIn
 *   allow.roles('rider', 'driver')
 *   allow.ops('dispatch', { or: ['driver'] })   ops with that permission of common/access.js
 */
export function createAccessGuards({ sessions, limits }) {
  const guards = new Set([anyone]);

  async function anyone(req, res, next) {
    await limits.count(req, res);
    next();
  }

  function admit(roles, levels = []) {
    if (roles.includes('ops')) throw new Error('Ops need a permission: use allow.ops(permission)');

    async function guard(req, res, next) {
      const token = bearerTokenOf(req) ?? cookieTokenOf(req);
      req.user = token && (await sessions.findUser(token));
      await limits.count(req, res);
      if (!req.user) throw new Refusal('signed_out');
      const { role, access } = req.user;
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
