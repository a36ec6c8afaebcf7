import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../../hooks/useServices.js';

const allRides = ({ pages }) => pages.flatMap((page) => page.rides);

export function useHistory() {
  const { rider } = useServices();
  const query = useInfiniteQuery({ ...rider.history.query, select: allRides });
  const [pulled, setPulled] = useState(false);

  return {
    query,
    rides: query.data,
    refreshing: pulled && query.isFetching,
    loadOlder: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),

    async refresh() {
      setPulled(true);
      await query.refetch();
      setPulled(false);
    },
  };
}
