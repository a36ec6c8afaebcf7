import { jest } from '@jest/globals';
import { SECOND } from '../limits.js';
import { openSocket, SIGNED_OUT_CLOSE_CODE } from '../socketClient.js';

let sockets, listeners, client;

class ScriptedSocket {
  sent = [];
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  close = jest.fn();
  hear = (message) => this.onmessage({ data: JSON.stringify(message) });
  accept() {
    this.onopen();
    this.hear({ type: 'ready' });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  listeners = {
    onReady: jest.fn(),
    onMessage: jest.fn(),
    onDown: jest.fn(),
    onSignedOut: jest.fn(),
  };
  client = openSocket({
    serverUrl: 'https://tyari.example',
    token: 'secret',
    WebSocket: ScriptedSocket,
    ...listeners,
  });
  sockets[0].accept();
});

afterEach(() => jest.useRealTimers());

test('signs in with its first message', () => {
  expect(sockets).toMatchObject([
    { url: 'wss://tyari.example/ws', sent: [{ type: 'auth', token: 'secret' }] },
  ]);
});

test('keeps a quiet connection that answers its ping', () => {
  jest.advanceTimersByTime(25 * SECOND);
  sockets[0].hear({ type: 'pong' });
  jest.advanceTimersByTime(25 * SECOND);
  expect(listeners.onDown).not.toHaveBeenCalled();
});

test('notices a connection that died silently, and asks for a fresh snapshot once back', () => {
  jest.advanceTimersByTime(31 * SECOND);
  sockets[1].accept();
  expect(sockets[0].close).toHaveBeenCalled();
  expect(listeners.onReady).toHaveBeenCalledTimes(2);
});

test('waits longer after each failure, up to 20 s', () => {
  for (const longestSeconds of [1, 2, 4, 8, 16, 20, 20]) {
    const failedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    expect(Date.now() - failedAt).toBeGreaterThanOrEqual((longestSeconds * SECOND) / 2);
    expect(Date.now() - failedAt).toBeLessThanOrEqual(longestSeconds * SECOND);
  }
});

test('gives up for good once the session is over', () => {
  sockets[0].onclose({ code: SIGNED_OUT_CLOSE_CODE });
  client.reconnectNow();
  jest.runAllTimers();
  expect(listeners.onSignedOut).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
