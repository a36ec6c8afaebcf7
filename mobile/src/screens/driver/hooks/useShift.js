import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@tyari/common/limits.js';
import { useServices } from '../../../hooks/useServices.js';
import { shiftQuery } from '../../../services/driver/queries.js';

// The battery falls and a handover nears with no event to tell of it.
const refetchInterval = ({ state }) => (state.data?.onShift ? MINUTE : false);

export const useShift = () => useQuery({ ...shiftQuery(useServices()), refetchInterval });
