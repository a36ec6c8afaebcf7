import { randomInt } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isOpen, newerRide } from '@tyari/common/rideStates.js';
import { openSocket } from '@tyari/common/socketClient.js';
import { WebSocket } from 'ws';
import { createApiClient } from '../../dev/apiClient.js';

const SHARE_OF_REPLIES_DROPPED = 0.05;

export const anyOf = (options) => options[randomInt(options.length)];
export const pause = () => sleep(Math.random() * 400);

/**
 * A client that knows only what a real phone would: replies, socket messages and a snapshot after
 * each reconnect. It never polls, so a lost update leaves it on a wrong state for the audit to find.
 */
export function openPhone({ token, snapshotPath, serverUrls, tally }) {
  const rides = new Map();
  const changes = new EventEmitter();

  function learn(ride) {
    rides.set(ride.id, newerRide(rides.get(ride.id), ride));
    changes.emit('change');
  }

  /** Tries one server or the other until a reply gets through. */
  async function call(method, path, body, headers) {
    for (;;) {
      const api = createApiClient(anyOf(serverUrls), token);
      const reply = await api[method](path, body, headers).catch(() => null);
      if (!reply || reply.status >= 500) {
        tally.failedRequests += 1;
      } else if (Math.random() < SHARE_OF_REPLIES_DROPPED) {
        tally.droppedReplies += 1;
      } else {
        if (reply.body.ride) learn(reply.body.ride);
        return reply;
      }
      await sleep(100);
    }
  }

  /** A ride that answers 404 has gone to another driver. */
  async function callOnRide(id, method, action = '', body = undefined) {
    const reply = await call(method, `/rides/${id}${action}`, body);
    if (reply.status === 404) learn({ id, status: 'lost', version: Infinity });
    return reply;
  }

  const openRides = () => [...rides.values()].filter(({ status }) => isOpen(status));

  openSocket({
    serverUrl: anyOf(serverUrls),
    token,
    WebSocket,
    async onReady() {
      (await call('get', snapshotPath)).body.rides.forEach(learn);
      for (const { id } of openRides()) await callOnRide(id, 'get');
    },
    onMessage({ ride, shift }) {
      if (ride) learn(ride);
      if (shift?.lostRide) callOnRide(shift.lostRide.rideId, 'get');
    },
  });

  async function until(condition) {
    while (!condition()) await once(changes, 'change');
  }

  const untilOver = (id) => until(() => rides.has(id) && !isOpen(rides.get(id).status));

  return { rides, openRides, call, callOnRide, until, untilOver };
}
