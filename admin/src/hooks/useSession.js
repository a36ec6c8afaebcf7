import { useQuery } from '@tanstack/react-query';
import { sessionQuery } from '../services/session.js';

export const useSession = () => useQuery(sessionQuery);

// A page draws once more as its session ends.
export const useUser = () => useSession().data.user ?? {};
