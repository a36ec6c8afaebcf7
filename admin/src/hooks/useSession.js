import { useQuery } from '@tanstack/react-query';
import { sessionQuery } from '../services/session.js';

export const useSession = () => useQuery(sessionQuery);
