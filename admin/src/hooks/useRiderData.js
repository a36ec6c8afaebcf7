import { useParams } from 'react-router-dom';
import { usePagedList } from './usePagedList.js';
import { KEPT_FRESH, useServerData } from './useServerData.js';

export function useRiderData() {
  const { id } = useParams();
  return {
    query: useServerData(`/ops/riders/${encodeURIComponent(id)}`, {}, KEPT_FRESH),
    rides: usePagedList('/ops/rides', 'rides', { riderId: id }, KEPT_FRESH),
  };
}
