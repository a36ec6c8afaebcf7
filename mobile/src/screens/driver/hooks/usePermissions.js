import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices.js';
import { permissionsQuery } from '../../../services/driver/queries.js';

export function usePermissions() {
  const services = useServices();
  const { data, refetch } = useQuery(permissionsQuery(services));
  return {
    ...data,

    /** Resolves with whether a shift can use the phone's location. */
    async askForLocation() {
      const permission = await services.location.requestPermission();
      await refetch();
      return permission === 'granted';
    },
  };
}
