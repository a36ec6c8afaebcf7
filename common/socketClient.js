import { backoffMs } from './backoff.js';
import { SECOND } from './limits.js';

export const SIGNED_OUT_CLOSE_CODE = 4401;

const PING_AFTER_SILENCE_MS = 20 * SECOND;
const ANSWER_WITHIN_MS = 10 * SECOND;

/**
 * Keeps one signed-in socket open until `close()`. Messages sent while it was down are not
 * repeated, so `onReady`, which runs after every connection, should fetch a fresh snapshot.
 * The admin gives no `token`: its cookie signs it in.
 */
export function openSocket({
  serverUrl,
  token,
  onReady,
  onMessage,
  onDown,
  onSignedOut,
  WebSocket = globalThis.WebSocket,
}) {
  let socket = null;
  let timer;
  let failures = 0;
  let closed = false;

  function schedule(action, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function connect() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = (event) => receive(JSON.parse(event.data));
    socket.onclose = (event) => (event.code === SIGNED_OUT_CLOSE_CODE ? signOut() : retryLater());
    // A close event follows every error.
    socket.onerror = () => {};
    schedule(retryLater, ANSWER_WITHIN_MS);
  }

  function receive(message) {
    schedule(ping, PING_AFTER_SILENCE_MS);
    if (message.type === 'ready') {
      failures = 0;
      onReady?.();
    } else {
      onMessage(message);
    }
  }

  function ping() {
    socket.send(JSON.stringify({ type: 'ping' }));
    schedule(retryLater, ANSWER_WITHIN_MS);
  }

  // A dead connection may never report its close, so it is let go without waiting for that.
  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retryLater() {
    hangUp();
    schedule(connect, backoffMs(failures++));
    onDown?.();
  }

  function close() {
    closed = true;
    hangUp();
  }

  function signOut() {
    close();
    onSignedOut?.();
  }

  connect();

  return {
    close,
    /** Skips the rest of the wait, for when the network or the app has just come back. */
    reconnectNow() {
      if (!socket && !closed) connect();
    },
  };
}
