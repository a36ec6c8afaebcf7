import {
  alarmSent,
  entryAdded,
  entryRefused,
  entryRemoved,
  isAlarm,
  selectAlarmWaiting,
  selectOutbox,
  selectPosition,
} from '../../store/driverSlice.js';
import { isRefusal } from '../api.js';
import { keepTrying } from '../keepTrying.js';
import { newKey } from '../newKey.js';

/**
 * Taps that must reach the server whatever the signal does. Each is saved, then sent in order, one
 * at a time, and leaves only when the server has answered it.
 */
export function createOutbox({ api, store, clock, crashReporter, storage, rideSync }) {
  const entries = () => selectOutbox(store.getState());
  let justTappedId = null;

  async function deliver(entry) {
    const { id, rideId, call, body, tappedAt } = entry;
    const hasWaited = id !== justTappedId;
    justTappedId = null;
    // The phone's clock may have been reset during the wait, and any reply corrects the offset.
    if (hasWaited) await api.get('/me');

    const ageMs = Math.max(0, Math.round(clock.now() - tappedAt));
    const headers = { 'Idempotency-Key': id };
    const path = isAlarm(entry) ? '/alarms' : `/rides/${rideId}/${call}`;
    const { ride } = await api.post(path, { ...body, ageMs }, { headers });
    if (isAlarm(entry)) store.dispatch(alarmSent(clock.now()));
    else rideSync.receive(ride);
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
        // The ride went to another car, but what this one charged is in the books.
        const isRecorded = error.details?.problem === 'charge_recorded';
        if (isRecorded) rideSync.finish(entry.rideId);
        rideSync.refresh();
        if (entry.call === 'payment' && !isRecorded) {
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

  function add(rideId, call, body = {}) {
    justTappedId = newKey();
    store.dispatch(entryAdded({ id: justTappedId, rideId, call, body, tappedAt: clock.now() }));
    send();
  }

  function raiseAlarm() {
    const { lat, lng } = selectPosition(store.getState()) ?? {};
    if (selectAlarmWaiting(store.getState())) send();
    else add(null, 'alarm', { lat, lng });
  }

  return { send, add, raiseAlarm };
}
