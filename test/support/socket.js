import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A raw socket that keeps what it hears. */
export async function openTestSocket(serverUrl, options) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, options);
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** Takes the first message that matches, waiting for it if need be. */
  async function next(type, matches = () => true) {
    for (;;) {
      const index = heard.findIndex((message) => message.type === type && matches(message));
      if (index >= 0) return heard.splice(index, 1)[0];
      await once(socket, 'message');
    }
  }

  const send = (message) => socket.send(JSON.stringify(message));

  return {
    next,
    send,
    sendRaw: (data) => socket.send(data),
    /** Resolves with the close code. */
    closed,
    close: () => socket.close(),
    /** Takes everything that the server has sent so far. */
    async drain() {
      send({ type: 'ping' });
      await next('pong');
      return heard.splice(0);
    },
  };
}
