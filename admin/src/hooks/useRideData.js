import { FIX_EVERY_MS } from '@tyari/common/limits.js';
import { useParams } from 'react-router-dom';
import { KEPT_FRESH, useServerData } from './useServerData.js';

const FOLLOWS_THE_CAR = {
  ...KEPT_FRESH,
  refetchInterval: ({ state }) => Boolean(state.data?.ride.car) && FIX_EVERY_MS.onRide,
};

export const useRideData = () =>
  useServerData(`/ops/rides/${encodeURIComponent(useParams().id)}`, {}, FOLLOWS_THE_CAR);
