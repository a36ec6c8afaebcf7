import { coalesce } from '@tyari/common/coalesce.js';
import { SECOND } from '@tyari/common/limits.js';
import { openSocket } from '@tyari/common/socketClient.js';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { noteConnected, noteDisconnected, onReconnect } from '../services/connection.js';
import { PAGE_DATA, queryClient } from '../services/queryClient.js';
import { forgetSession, refreshSession } from '../services/session.js';

const REFRESH_EVERY_MS = 2 * SECOND;
const CHANGES = [
  'ride.state',
  'shift.state',
  'service.changed',
  'alarm.changed',
  'reservations.changed',
];

const SocketContext = createContext(null);

/** Gives `{ isDown, listen }`. `listen` takes a listener for every message and returns its stop. */
export const useSocket = () => use(SocketContext);

// Whatever else a hidden tab shows catches up when it is looked at again.
const isKeptFresh = ({ meta }) => meta?.keptFresh && (meta.evenWhenHidden || !document.hidden);

// The pause is part of the run, so a burst of changes costs one refresh now and one after it.
const refreshKeptFresh = coalesce(async () => {
  await queryClient.invalidateQueries({ predicate: isKeptFresh });
  await new Promise((resolve) => setTimeout(resolve, REFRESH_EVERY_MS));
});

// A reply that is already under way may predate the connection, so it is not waited for.
async function catchUp() {
  await queryClient.cancelQueries(PAGE_DATA);
  await queryClient.invalidateQueries(PAGE_DATA);
}

export function SocketProvider({ children }) {
  const [listeners] = useState(() => new Set());
  const [isDown, setIsDown] = useState(false);

  useEffect(() => {
    const socket = openSocket({
      serverUrl: window.location.origin,
      onReady() {
        setIsDown(false);
        noteConnected();
        refreshSession();
        catchUp();
      },
      onMessage(message) {
        listeners.forEach((listener) => listener(message));
        if (CHANGES.includes(message.type)) refreshKeptFresh();
      },
      onDown() {
        setIsDown(true);
        noteDisconnected();
      },
      onSignedOut: forgetSession,
    });
    window.addEventListener('online', socket.reconnectNow);
    const stopWatching = onReconnect(socket.reconnectNow);
    return () => {
      stopWatching();
      window.removeEventListener('online', socket.reconnectNow);
      socket.close();
    };
  }, [listeners]);

  const socket = useMemo(
    () => ({
      isDown,
      listen(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    }),
    [isDown, listeners],
  );

  return <SocketContext value={socket}>{children}</SocketContext>;
}
