import { SECOND } from '@tyari/common/limits.js';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

function everyHalfSecond(look) {
  const timer = setInterval(look, SECOND / 2);
  return () => clearInterval(timer);
}

/** A number, string or boolean read from the server's time. Renders only when that changes. */
export function useClock(read) {
  const { clock } = useServices();
  return useSyncExternalStore(everyHalfSecond, () => read(clock.now()));
}

/** Counts down to a moment, and stays at 0 after it or without one. */
export const useSecondsUntil = (moment) =>
  useClock((now) => (moment ? Math.max(0, Math.ceil((new Date(moment) - now) / SECOND)) : 0));
