import { useQuery } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { useEffect } from 'react';
import { useSocket } from '../context/SocketContext.jsx';
import { describeFleet, fleetOf, lacksAPosition, withMessages } from '../services/fleet.js';
import { http } from '../services/http.js';
import { pageDataKey, queryClient } from '../services/queryClient.js';
import { serverNow } from '../services/serverClock.js';
import { useServerData } from './useServerData.js';

// A thousand cars send 150 fixes a second. The page is drawn once for all of them.
const REDRAW_EVERY_MS = SECOND;

const FLEET_QUERY = {
  queryKey: pageDataKey('/ops/live'),
  queryFn: async ({ signal }) => fleetOf(await http.get('/ops/live', { signal })),
  select: (fleet) => describeFleet(fleet, serverNow()),
  refetchInterval: MINUTE,
  refetchIntervalInBackground: true,
  // It changes every second, and is out of date as soon as the page stops listening.
  structuralSharing: false,
  gcTime: 0,
};

export function useFleetData() {
  const { listen } = useSocket();

  useEffect(() => {
    const heard = [];
    const stopListening = listen((message) => heard.push(message));
    const timer = setInterval(() => {
      const { queryKey } = FLEET_QUERY;
      // Messages wait for a snapshot that is under way, since they may be newer than it.
      if (queryClient.isFetching({ queryKey })) return;
      const messages = heard.splice(0);
      const fleet = queryClient.setQueryData(queryKey, (old) => old && withMessages(old, messages));
      if (fleet && messages.length > 0 && lacksAPosition(fleet))
        queryClient.invalidateQueries({ queryKey });
    }, REDRAW_EVERY_MS);

    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, [listen]);

  return { fleetQuery: useQuery(FLEET_QUERY), areas: useServerData('/service').data?.areas };
}
