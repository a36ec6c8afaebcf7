import { useParams } from 'react-router-dom';
import { KEPT_FRESH, useServerData } from './useServerData.js';

export const useRideData = () =>
  useServerData(`/ops/rides/${encodeURIComponent(useParams().id)}`, {}, KEPT_FRESH);
