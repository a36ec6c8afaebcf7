const listeners = new Set();
let isLost = false;

/** Calls `listener` whenever the server is heard again after a failure. Returns its stop. */
export function onReconnect(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function noteDisconnected() {
  isLost = true;
}

export function noteConnected() {
  if (!isLost) return;
  isLost = false;
  listeners.forEach((listener) => listener());
}
