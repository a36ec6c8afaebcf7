import { isOpen } from '@tyari/common/rideStates.js';

/**
 * Just enough of the API to put a phone through faults that a browser can't stage. The browser
 * tests run the same calls against the real server. A token is its driver's id.
 */
export function createScriptedServer() {
  const server = {
    reachable: true,
    shift: { onShift: true, lostRide: null },
    ride: null,
    calls: [],
    /** Answers by the last part of a path, such as `{ payment: [503, 'unavailable'] }`. */
    refusals: {},
    phoneAheadMs: 0,
    now: () => Date.now() - server.phoneAheadMs,
    sent: (name) => server.calls.filter((call) => call.name === name),

    moveRide(changes) {
      server.ride = { ...server.ride, ...changes, version: (server.ride?.version ?? 0) + 1 };
      return { ride: server.ride };
    },

    async adapter({ url, data, headers }) {
      if (!server.reachable) throw new Error('Network Error');
      const call = {
        name: url.split('/').at(-1),
        body: data && JSON.parse(data),
        driverId: headers.Authorization?.replace('Bearer ', ''),
        key: headers['Idempotency-Key'],
        at: server.now(),
      };
      server.calls.push(call);
      const [status, code] = server.refusals[call.name] ?? [200];
      const body = code ? { error: { code } } : answer(call);
      return { status, data: JSON.stringify(body), headers: { 'x-server-time': call.at } };
    },
  };

  function answer({ name, body, driverId }) {
    const { ride, shift } = server;
    const current = ride && ride.driverId === driverId && isOpen(ride.status) ? ride : null;
    switch (name) {
      case 'current':
        return { ride: current };
      case 'shift':
        return { shift: Object.assign(shift, body) };
      case 'location':
        return { onShift: shift.onShift, onRide: Boolean(current) };
      case 'status':
        return server.moveRide({ status: body.status });
      case 'payment':
        return server.moveRide({ payment: body, ...(current && { status: 'completed' }) });
      default:
        return { ride };
    }
  }

  return server;
}
