import { EventEmitter } from 'node:events';
import { SECOND } from '@tyari/common/limits.js';
import pg from 'pg';
import { connectionOptions } from '../config/database.js';
import { prepared } from '../config/prepared.js';
import { batched } from '../utils/batched.js';
import { describeError } from '../utils/logger.js';

const CHANNEL = 'tyari';
const CHECK_EVERY_MS = 5 * SECOND;
const RETRY_AFTER_MS = SECOND / 2;

const NOTIFY = prepared(`SELECT pg_notify('${CHANNEL}', json_array_elements_text($events))`);

/**
 * Events between servers, over LISTEN/NOTIFY. The topics are:
 *
 *   ride         { id, version, status, riderId, driverId }
 *   location     { riderId, driverId, offRoad, position }
 *   approach     { rideId, riderId, driverId }: the car's way to the pickup was routed again
 *   shift        { driverId }
 *   sessions     { userId }, some of whose sessions ended, or whose access level changed
 *   reservation  { riderId }, one of whose reservations changed
 *   service      the areas, the settings or an announcement changed
 *   timing       a drive changed the learned travel times
 *   alarm        one was raised, moved, taken or closed
 *   notify       a push or a text was stored
 *   resync       { since }, local only: events sent after that time may have been missed
 */
export function createEventBus({ databaseUrl, db, clock, logger }) {
  const subscribers = new EventEmitter();
  const unsent = new WeakMap();
  let listener = null;
  let lastAnsweredAt;
  let timer;
  let stopped = false;

  async function listen() {
    const client = new pg.Client({
      ...connectionOptions(databaseUrl),
      application_name: 'tyari listener',
      query_timeout: CHECK_EVERY_MS,
    });
    client.on('error', (error) => lose(client, error));
    client.on('notification', ({ payload }) => subscribers.emit(...JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      client.end();
      throw error;
    }
    if (stopped) return client.end();
    listener = client;
    keepChecking(client);
  }

  // A connection that only listens would never notice that the network had dropped it.
  function keepChecking(client) {
    if (client !== listener) return;
    lastAnsweredAt = clock.now();
    timer = setTimeout(async () => {
      try {
        await client.query(`LISTEN ${CHANNEL}`);
        keepChecking(client);
      } catch (error) {
        lose(client, error);
      }
    }, CHECK_EVERY_MS);
  }

  function lose(client, error) {
    if (client !== listener) return;
    logger.warn('lost the LISTEN connection', describeError(error));
    hangUp();
    listenAgain(lastAnsweredAt);
  }

  async function listenAgain(since) {
    try {
      await listen();
      if (!stopped) subscribers.emit('resync', { since });
    } catch {
      if (!stopped) timer = setTimeout(listenAgain, RETRY_AFTER_MS, since);
    }
  }

  async function hangUp() {
    clearTimeout(timer);
    const client = listener;
    listener = null;
    await client?.end();
  }

  const send = (events, transaction) =>
    db.sql(NOTIFY, { events: JSON.stringify(events) }, transaction);

  const sendOne = batched(send);

  /** A transaction's events go out together, and only if it commits. */
  async function publish(topic, event, transaction) {
    if (!transaction) return sendOne([topic, event]);
    if (!unsent.has(transaction)) {
      unsent.set(transaction, []);
      db.beforeCommit(transaction, () => send(unsent.get(transaction), transaction));
    }
    unsent.get(transaction).push([topic, event]);
  }

  return {
    start: listen,
    stop() {
      stopped = true;
      return hangUp();
    },
    isListening: () => listener !== null,
    on: (topic, subscriber) => subscribers.on(topic, subscriber),
    publish,
  };
}
