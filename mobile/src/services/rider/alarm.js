import { skipToken } from '@tanstack/react-query';
import { isRefusal } from '../api.js';
import { keepTrying } from '../keepTrying.js';
import { newKey } from '../newKey.js';
import { keptKey } from '../queryCache.js';

/** The last press of Emergency: `{ key, rideId, pressedAt, state }`. It outlives a restart. */
export const ALARM_QUERY = { queryKey: keptKey('alarm'), queryFn: skipToken };

/** Alerts the desk, and keeps trying until the server has answered. */
export function createAlarm({ api, clock, queryClient, location, crashReporter }) {
  const { queryKey } = ALARM_QUERY;
  // The call that Emergency starts puts the app in the background, where it may be killed.
  queryClient.setQueryDefaults(queryKey, { meta: { savedAtOnce: true } });

  const post = ({ key, pressedAt }, position) =>
    api.post(
      '/alarms',
      { ...position, ageMs: Math.round(clock.now() - pressedAt) },
      { headers: { 'Idempotency-Key': key } },
    );

  const settle = ({ key }, state) =>
    queryClient.setQueryData(queryKey, (last) => (last?.key === key ? { ...last, state } : last));

  async function sendPosition(press) {
    if ((await location.permission()) === 'granted') await post(press, await location.current());
  }

  const send = keepTrying(async () => {
    const press = queryClient.getQueryData(queryKey);
    if (press?.state !== 'sending') return;
    try {
      await post(press);
      settle(press, 'sent');
      // A position can take 20 seconds to find. Until then the desk has the car's or the pickup.
      sendPosition(press).catch(() => {});
    } catch (error) {
      if (!isRefusal(error)) throw error;
      settle(press, 'refused');
    }
  }, crashReporter);

  function raise(rideId) {
    const press = { key: newKey(), rideId, pressedAt: clock.now(), state: 'sending' };
    queryClient.setQueryData(queryKey, press);
    send();
  }

  return { raise, send };
}
