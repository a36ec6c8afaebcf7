import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices.js';
import { shiftQuery } from '../../../services/driver/queries.js';

export const useShift = () => useQuery(shiftQuery(useServices()));
