import { isOpen } from '@tyari/common/rideStates.js';
import { installScriptedTransport } from '../scriptedTransport.js';

/** Just enough of a driver's API. */
export function createScriptedServer() {
  const server = Object.assign(installScriptedTransport(answer), {
    shift: {
      onShift: true,
      startedAt: '2027-01-15T07:00:00Z',
      batteryPercent: null,
      batteryAt: null,
      lostRide: null,
    },
    ride: null,
    /** Answers by the last part of a path, such as `{ payment: [503, 'unavailable'] }`. */
    refusals: {},

    moveRide(changes) {
      server.ride = { ...server.ride, ...changes, version: (server.ride?.version ?? 0) + 1 };
      return { ride: server.ride };
    },
  });

  function answer({ name, body, token }) {
    const lastPart = name.split('/').at(-1);
    const [status, code, details] = server.refusals[lastPart] ?? [];
    if (code) return { status, error: { code, details } };

    const { ride, shift } = server;
    const current = ride && ride.driverId === token && isOpen(ride.status) ? ride : null;
    switch (lastPart) {
      case 'me':
        return { user: { id: token, role: 'driver', language: 'en' } };
      case 'current':
        return { ride: current, chargeQuestionRide: ride?.chargeQuestion === 'open' ? ride : null };
      case 'shift':
        return { shift: Object.assign(shift, body) };
      case 'location':
        return { onShift: shift.onShift, onRide: Boolean(current), doubted: body.accuracy > 200 };
      case 'status':
        return server.moveRide({ status: body.status });
      case 'not-charged':
        return server.moveRide({ chargeQuestion: 'closed' });
      case 'payment':
        return server.moveRide({ payment: body, ...(current && { status: 'completed' }) });
      default:
        return { ride };
    }
  }

  return server;
}
