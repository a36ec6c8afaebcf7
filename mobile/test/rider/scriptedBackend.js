import { isOpen } from '@tyari/common/rideStates.js';

/**
 * Just enough of the API and the socket to put a rider's phone through faults that a browser can't
 * stage. The browser tests run the same calls against the real server. A token is its user's id.
 */
export function createScriptedBackend() {
  const backend = {
    reachable: true,
    ride: null,
    calls: [],
    sockets: [],
    phoneAheadMs: 0,
    now: () => Date.now() - backend.phoneAheadMs,
    sent: (name) => backend.calls.filter((call) => call.name === name),
    tell: (message) => backend.sockets.at(-1).hear(message),

    /** A body, `{ error, status }` or a promise of either, by call. */
    answers: {
      'GET /me': ({ token }) => ({ user: riderNamed(token) }),
      'GET /service': () => ({ dispatchPhone: '+597471234' }),
      'GET /me/places': () => ({ savedPlaces: [] }),
      'GET /places/recent': () => ({ places: [] }),
      'GET /places/reverse': () => ({ place: { label: 'Waterkant' } }),
      'GET /cars/nearest': () => ({ pickupSeconds: 240 }),
      'GET /rides': () => ({ rides: [], nextCursor: null }),
      'GET /rides/current': () => ({ ride: isOpen(backend.ride?.status) ? backend.ride : null }),
      'GET /rides/ride-1': () => ({ ride: backend.ride }),
    },

    async adapter({ method, url, headers, params, timeout }) {
      if (!backend.reachable) throw new Error('Network Error');
      const call = {
        name: `${method.toUpperCase()} ${url}`,
        token: headers.Authorization?.replace('Bearer ', ''),
        params,
      };
      backend.calls.push(call);
      const { status = 200, ...body } = await Promise.race([
        backend.answers[call.name]?.(call) ?? {},
        new Promise((_, reject) => setTimeout(reject, timeout, { code: 'ETIMEDOUT' })),
      ]);
      return { status, data: JSON.stringify(body), headers: { 'x-server-time': backend.now() } };
    },

    WebSocket: class {
      dead = !backend.reachable || backend.socketsBlocked;

      constructor() {
        backend.sockets.push(this);
        setTimeout(() => this.onopen?.());
      }

      hear(message) {
        if (!this.dead) this.onmessage?.({ data: JSON.stringify(message) });
      }

      send(text) {
        const type = JSON.parse(text).type === 'auth' ? 'ready' : 'pong';
        setTimeout(() => this.hear({ type, serverTime: backend.now() }));
      }

      close() {
        this.dead = true;
      }
    },
  };
  return backend;
}

export const riderNamed = (id) => ({
  id,
  firstName: id,
  phone: '+5977412345',
  role: 'rider',
  language: 'en',
});
