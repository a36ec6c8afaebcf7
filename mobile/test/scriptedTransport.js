import axios from 'axios';

/**
 * Takes over the phone's requests and its socket, to stage faults that a browser can't. The browser
 * tests run the same calls against the real server. `answer(call)` gives a body, `{ status, error }`
 * or a promise of either. A token is its user's id.
 */
export function installScriptedTransport(answer) {
  const server = {
    reachable: true,
    socketsBlocked: false,
    calls: [],
    sockets: [],
    phoneAheadMs: 0,
    now: () => Date.now() - server.phoneAheadMs,
    /** Calls by how their name ends: `POST /auth/code`, or only `code`. */
    sent: (ending) => server.calls.filter(({ name }) => name.endsWith(ending)),
    tell: (message) => server.sockets.at(-1).hear(message),
  };

  axios.defaults.adapter = async ({ method, url, headers, params, data, timeout }) => {
    if (!server.reachable) throw new Error('Network Error');
    const call = {
      name: `${method.toUpperCase()} ${url}`,
      params,
      body: data && JSON.parse(data),
      token: headers.Authorization?.replace('Bearer ', ''),
      key: headers['Idempotency-Key'],
      at: server.now(),
    };
    server.calls.push(call);
    const { status = 200, ...body } = await Promise.race([
      answer(call) ?? {},
      // As on Android, where a timeout has no code of its own.
      new Promise((_, reject) => setTimeout(reject, timeout, new Error('Network Error'))),
    ]);
    return { status, data: JSON.stringify(body), headers: { 'x-server-time': server.now() } };
  };

  globalThis.WebSocket = class {
    dead = !server.reachable || server.socketsBlocked;

    constructor() {
      server.sockets.push(this);
      setTimeout(() => this.onopen?.());
    }

    hear(message) {
      if (!this.dead) this.onmessage?.({ data: JSON.stringify(message) });
    }

    send(text) {
      const type = JSON.parse(text).type === 'auth' ? 'ready' : 'pong';
      setTimeout(() => this.hear({ type, serverTime: server.now() }));
    }

    close() {
      this.dead = true;
    }
  };

  return server;
}
