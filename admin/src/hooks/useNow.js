import { SECOND } from '@tyari/common/limits.js';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../services/serverClock.js';

function everySecond(listener) {
  const timer = setInterval(listener, SECOND);
  return () => clearInterval(timer);
}

const wholeSecond = () => Math.ceil(serverNow() / SECOND) * SECOND;

/** The server's time. It renders its component every second, so keep that component small. */
export const useNow = () => useSyncExternalStore(everySecond, wholeSecond);
