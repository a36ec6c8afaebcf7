import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';

export function useHistory() {
  const { rider } = useServices();
  const online = useOnline();
  const query = useQuery(rider.history.query);
  const older = useMutation({ mutationFn: rider.history.fetchOlder });
  const [pulled, setPulled] = useState(false);
  const { rides, hasOlder } = query.data ?? {};

  return {
    query,
    rides,
    older: hasOlder ? older : null,
    loadOlder: () => hasOlder && online && !older.isPending && !older.isError && older.mutate(),
    refreshing: pulled && query.isFetching,
    // Offline, the banner says why the list may be old.
    refreshFailed: online && query.isError,

    async refresh() {
      setPulled(true);
      await query.refetch();
      setPulled(false);
    },
  };
}
