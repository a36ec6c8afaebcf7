import { localDay } from '@tyari/common/cityTime.js';

let aheadMs = 0;

/** Ages and "today" follow the server's clock, since this device's may be wrong. */
export const serverNow = () => Date.now() + aheadMs;
export const today = () => localDay(serverNow());

export function noteServerTime(headers) {
  const serverTime = Number(headers.get('x-server-time'));
  if (serverTime) aheadMs = serverTime - Date.now();
}
