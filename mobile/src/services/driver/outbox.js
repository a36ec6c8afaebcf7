import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { entryAdded, entryRefused, entryRemoved, selectOutbox } from '../../store/driverSlice.js';
import { keepTrying } from '../keepTrying.js';

const UUID_BYTES = 16;
const TEMPORARY_ERRORS = ['signed_out', 'too_many_requests'];

const isRefusal = (error) => error.status < 500 && !TEMPORARY_ERRORS.includes(error.code);

/**
 * Taps that must reach the server whatever the signal does. Each is saved, then sent in order, one
 * at a time, and leaves only when the server has answered it.
 */
export function createOutbox({ api, store, clock, crashReporter, storage, rideSync }) {
  const entries = () => selectOutbox(store.getState());
  let justTappedId = null;

  async function deliver({ id, rideId, call, body, tappedAt }) {
    const hasWaited = id !== justTappedId;
    justTappedId = null;
    // The phone's clock may have been reset during the wait, and any reply corrects the offset.
    if (hasWaited) await api.get('/me');

    const ageMs = Math.max(0, Math.round(clock.now() - tappedAt));
    const headers = { 'Idempotency-Key': id };
    const { ride } = await api.post(`/rides/${rideId}/${call}`, { ...body, ageMs }, { headers });
    rideSync.receive(ride);
    store.dispatch(entryRemoved(id));
  }

  const send = keepTrying(async () => {
    let refusedPayment = null;

    for (const entry of entries()) {
      await storage.written();
      // Gone if its driver has signed out since.
      if (!entries().some(({ id }) => id === entry.id)) continue;
      try {
        await deliver(entry);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        rideSync.refresh();
        if (entry.call === 'payment') {
          store.dispatch(entryRefused({ entryId: entry.id, code: error.code }));
          refusedPayment = error;
        } else {
          store.dispatch(entryRemoved(entry.id));
        }
      }
    }

    // The card was charged whatever the server says, so it is retried, but blocks nothing.
    if (refusedPayment) throw refusedPayment;
  }, crashReporter);

  return {
    send,

    add(rideId, call, body = {}) {
      // Hermes has no `crypto` of its own.
      justTappedId = uuid({ random: getRandomBytes(UUID_BYTES) });
      store.dispatch(entryAdded({ id: justTappedId, rideId, call, body, tappedAt: clock.now() }));
      send();
    },
  };
}
