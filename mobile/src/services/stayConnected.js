import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { announcementQuery } from './announcement.js';
import { followApproaches } from './approach.js';
import { serviceInfoQuery } from './serviceInfo.js';

/** Starts what only an app with a screen needs: the socket, and catching up after every gap. */
export function stayConnected({ api, session, realtime, connectivity, account, queryClient }) {
  function refreshServiceInfo() {
    queryClient.invalidateQueries(serviceInfoQuery(api));
    queryClient.invalidateQueries(announcementQuery(api));
  }

  session.whileSignedIn(realtime.connect);
  realtime.on('ready', account.refresh);
  realtime.on('ready', refreshServiceInfo);
  realtime.on('service.changed', refreshServiceInfo);
  followApproaches({ realtime, queryClient });

  onlineManager.setEventListener(connectivity.onChange);
  onlineManager.setOnline(connectivity.isOnline());
  connectivity.watchNetwork();
  connectivity.onChange((online) => {
    if (!online) return;
    realtime.reconnectNow();
    account.finishSignOut();
  });
  account.finishSignOut();

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    session.restore();
    realtime.reconnectNow();
  });
}
