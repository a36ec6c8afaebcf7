import { ACCESS_LEVELS, PERMISSIONS } from '@tyari/common/access.js';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { SIGNED_OUT_CLOSE_CODE } from '@tyari/common/socketClient.js';
import { WebSocketServer } from 'ws';
import { readOpsCookie } from '../middlewares/opsCookie.js';

const MOST_MESSAGE_BYTES = 4096;
const MOST_MESSAGES_PER_HEARTBEAT = 120;
const MOST_SOCKETS_PER_USER = 20;
const SIGN_IN_WITHIN_MS = 10 * SECOND;
const HEARTBEAT_MS = MINUTE;
const CLOSE = { goingAway: 1001, brokeTheRules: 1008, serverError: 1011 };

function parseMessage(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Browsers attach cookies to any site's socket, so the cookie counts only from our own pages. */
function cookieToken(request) {
  const { origin, host } = request.headers;
  return URL.parse(origin)?.host === host ? readOpsCookie(request) : undefined;
}

/** This server's open sockets: who is on each, and whether they may stay. */
export function createSocketHub({ server, sessions, clock, background }) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MOST_MESSAGE_BYTES,
    closeTimeout: 2 * SECOND,
  });
  const byUser = new Map();
  const byAccess = new Map(ACCESS_LEVELS.map((access) => [access, new Set()]));

  function admit(socket, user) {
    const own = byUser.get(user.id) ?? new Set();
    if (own.size >= MOST_SOCKETS_PER_USER) return socket.close(CLOSE.brokeTheRules);
    Object.assign(socket, { sessionId: user.sessionId, access: user.access });
    byUser.set(user.id, own.add(socket));
    byAccess.get(user.access)?.add(socket);
    socket.on('close', () => {
      byAccess.get(user.access)?.delete(socket);
      own.delete(socket);
      if (own.size === 0) byUser.delete(user.id);
    });
    send([socket], { type: 'ready' });
  }

  async function signIn(socket, token) {
    try {
      const user = typeof token === 'string' && (await sessions.findUser(token));
      if (socket.readyState !== socket.OPEN) return;
      if (!user) return socket.close(SIGNED_OUT_CLOSE_CODE);
      admit(socket, user);
      // The session may have ended while it was being looked up.
      await closeOutdated([socket]);
    } catch (error) {
      socket.close(CLOSE.serverError);
      throw error;
    }
  }

  function welcome(socket, request) {
    const signInTimer = setTimeout(() => socket.close(CLOSE.brokeTheRules), SIGN_IN_WITHIN_MS);
    const tokenInCookie = cookieToken(request);
    let expected = 'auth';
    Object.assign(socket, { answered: true, messages: 0 });

    socket.on('message', (data) => {
      const message = parseMessage(data);
      if (++socket.messages > MOST_MESSAGES_PER_HEARTBEAT || message?.type !== expected) {
        socket.close(CLOSE.brokeTheRules);
      } else if (message.type === 'ping') {
        send([socket], { type: 'pong', serverTime: clock.now().getTime() });
      } else {
        expected = 'ping';
        clearTimeout(signInTimer);
        background.run('socket sign-in', () => signIn(socket, message.token ?? tokenInCookie));
      }
    });
    socket.on('pong', () => (socket.answered = true));
    // ws closes the socket after an oversized or garbled frame; the error is the client's.
    socket.on('error', () => {});
    socket.on('close', () => clearTimeout(signInTimer));
  }

  function send(recipients, message) {
    let text;
    for (const socket of recipients) socket.send((text ??= JSON.stringify(message)));
  }

  /** Sends `messageFor({ access })` to the ops of each level that holds the permission. */
  function sendToOps(permission, messageFor) {
    for (const access of PERMISSIONS[permission]) {
      const recipients = byAccess.get(access);
      if (recipients.size > 0) send(recipients, messageFor({ access }));
    }
  }

  async function closeOutdated(candidates) {
    const signedIn = [...candidates].filter((socket) => socket.sessionId);
    if (signedIn.length === 0) return;
    const live = await sessions.stillLive(signedIn.map((socket) => socket.sessionId));
    for (const socket of signedIn) {
      if (!live.has(socket.sessionId)) socket.close(SIGNED_OUT_CLOSE_CODE);
      // It reconnects at its new level, and then fetches everything afresh.
      else if (live.get(socket.sessionId) !== socket.access) socket.close(CLOSE.goingAway);
    }
  }

  function drop(candidates) {
    for (const socket of candidates) socket.close(CLOSE.goingAway);
  }

  const dropAll = () => drop(sockets.clients);
  const dropUser = (userId) => drop(byUser.get(userId) ?? []);

  /** Drops the sockets that a message about these users would reach. */
  function dropWatchers(...userIds) {
    for (const userId of userIds) dropUser(userId);
    for (const access of PERMISSIONS.dispatch) drop(byAccess.get(access));
  }

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (socket.answered) socket.ping();
      else socket.terminate();
      Object.assign(socket, { answered: false, messages: 0 });
    }
    background.run('session check', () => closeOutdated(sockets.clients));
  }, HEARTBEAT_MS).unref();

  server.on('upgrade', (...upgrade) => sockets.handleUpgrade(...upgrade, welcome));

  return {
    userIds: () => [...byUser.keys()],
    /** Whether a message about these users would reach anyone on this server. */
    isWatching: (...userIds) =>
      PERMISSIONS.dispatch.some((access) => byAccess.get(access).size > 0) ||
      userIds.some((id) => byUser.has(id)),
    sendToUser: (userId, message) => send(byUser.get(userId) ?? [], message),
    sendToSession({ id, userId }, message) {
      const own = [...(byUser.get(userId) ?? [])].filter((socket) => socket.sessionId === id);
      send(own, message);
    },
    sendToOps,
    sendToAll: (message) => byUser.forEach((own) => send(own, message)),
    checkSessionsOf: (userId) => closeOutdated(byUser.get(userId) ?? []),
    checkAllSessions: () => closeOutdated(sockets.clients),
    dropAll,
    dropUser,
    dropWatchers,
    close() {
      clearInterval(heartbeat);
      sockets.close();
      dropAll();
    },
  };
}
