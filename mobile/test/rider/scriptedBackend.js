import { isOpen } from '@tyari/common/rideStates.js';
import { installScriptedTransport } from '../scriptedTransport.js';

/** Just enough of a rider's API. A test replaces any of its `answers`. */
export function createScriptedBackend() {
  const backend = installScriptedTransport((call) => backend.answers[call.name]?.(call));
  return Object.assign(backend, {
    ride: null,
    answers: {
      'GET /me': ({ token }) => ({ user: riderNamed(token) }),
      'GET /service': () => ({ dispatchPhone: '+597471234' }),
      'GET /me/places': () => ({ savedPlaces: [] }),
      'GET /places/recent': () => ({ places: [] }),
      'GET /places/reverse': () => ({ place: { label: 'Waterkant' } }),
      'GET /cars/nearest': () => ({ pickupSeconds: 240 }),
      'GET /reservations': () => ({ reservations: [] }),
      'GET /rides': () => ({ rides: [], nextCursor: null }),
      'GET /rides/current': () => ({ ride: isOpen(backend.ride?.status) ? backend.ride : null }),
      'GET /rides/ride-1': () => ({ ride: backend.ride }),
    },
  });
}

/** An answer for a call that the server carries out with `effect`, and whose reply is lost. */
export const losingReply = (effect) => (call) => {
  effect(call);
  throw new Error('Network Error');
};

export const riderNamed = (id) => ({
  id,
  firstName: id,
  phone: '+5977412345',
  role: 'rider',
  language: 'en',
});
