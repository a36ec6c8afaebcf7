import { once } from 'node:events';
import { DAY, MINUTE, SECOND } from '@tyari/common/limits.js';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createQueues } from '../utils/queues.js';
import { Refusal } from '../utils/refusal.js';
import { COSTS } from './costs.js';

// Many riders share one carrier address, and map tiles are counted by address too.
const USERS_PER_ADDRESS = 20;
// How many minutes of each day a rider may spend at the full rate on calls that fill the disk.
const STORING_MINUTES_PER_DAY = 10;

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function addressOf({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Limits each user, or each address without one, by what their calls cost. */
export function createRequestLimits({ clock, requestsPerMinute }) {
  /** A period ends when the clock leaves it or, should the clock stand still, when its time is up. */
  function allowance(points, periodMs) {
    const limiter = new RateLimiterMemory({ points, duration: periodMs / SECOND });
    return (key, cost = 1) => {
      const now = clock.now();
      const msLeft = periodMs - (now % periodMs);
      return limiter
        .consume(`${key} ${Math.floor(now / periodMs)}`, Math.min(cost, points))
        .catch(() => {
          throw new Refusal('too_many_requests', { retryAfterSeconds: Math.ceil(msLeft / SECOND) });
        });
    };
  }

  const perMinute = allowance(requestsPerMinute, MINUTE);
  const perMinuteOfAddress = allowance(requestsPerMinute * USERS_PER_ADDRESS, MINUTE);
  const perDay = allowance(requestsPerMinute * STORING_MINUTES_PER_DAY, DAY);
  const enqueue = createQueues();

  /** Resolves once the replies before this one in its queue are done. One that was given up never runs. */
  const awaitTurn = (queue, res) =>
    new Promise((start) =>
      enqueue(queue, async () => {
        if (res.closed) return;
        start();
        await once(res, 'close');
      }),
    );

  /**
   * Each kind of costly call has an allowance of its own, so spending one blocks no other call. They
   * run one at a time, so a burst queues behind itself and not in front of other people.
   */
  async function countCostly({ user, address }, res, { kind, cost, isStored }) {
    const queue = `${user?.id ?? address} ${kind}`;
    await perMinute(queue, cost);
    if (isStored && user?.role === 'rider') await perDay(queue, cost);
    await awaitTurn(queue, res);
  }

  async function count(req, res) {
    req.isCounted = true;
    if (req.user) {
      await perMinute(req.user.id);
    } else {
      req.address = addressOf(req);
      await perMinuteOfAddress(req.address);
    }
    const terms = COSTS.get(req.route?.path);
    if (terms) await countCostly(req, res, terms);
  }

  /** Counts what failed before it reached a guard: an unknown path, or an unreadable body. */
  async function countUnguarded(error, req, res, next) {
    if (!req.isCounted) await count(req, res);
    next(error);
  }

  return { count, countUnguarded };
}
