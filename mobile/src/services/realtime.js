import { openSocket } from '@tyari/common/socketClient.js';
import { socketChanged } from '../store/deviceSlice.js';

/** The one owner of the socket. Others listen for a message's type, or for `ready`. */
export function createRealtime({ serverUrl, session, store, clock, connectivity }) {
  const subscriptions = new Set();
  let socket = null;

  function deliver(message) {
    if (message.type === 'pong') clock.sync(new Date(message.serverTime).getTime());
    for (const { type, listener } of subscriptions) {
      if (type === message.type) listener(message);
    }
  }

  return {
    on(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },

    reconnectNow: () => socket?.reconnectNow(),

    connect() {
      socket = openSocket({
        serverUrl,
        token: session.token(),
        onMessage: deliver,
        onReady() {
          connectivity.markOnline();
          store.dispatch(socketChanged(true));
          deliver({ type: 'ready' });
        },
        onDown() {
          store.dispatch(socketChanged(false));
          connectivity.check();
        },
        onSignedOut: () => session.end('expiry'),
      });
      return () => {
        socket.close();
        store.dispatch(socketChanged(false));
      };
    },
  };
}
