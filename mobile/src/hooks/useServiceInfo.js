import { useQuery } from '@tanstack/react-query';
import { serviceInfoQuery } from '../services/serviceInfo.js';
import { useServices } from './useServices.js';

/** `{ areas, dispatchPhone }`. Both are undefined until the server has first been reached. */
export function useServiceInfo() {
  const { api } = useServices();
  return useQuery(serviceInfoQuery(api)).data ?? {};
}
