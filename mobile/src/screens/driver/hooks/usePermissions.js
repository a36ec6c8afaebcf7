import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices.js';
import { permissionsQuery } from '../../../services/driver/queries.js';
import { selectPushesFailing } from '../../../store/deviceSlice.js';

/** What this phone lets a shift do. */
export function usePermissions() {
  const { location, notifications } = useServices();
  const { data, refetch } = useQuery(permissionsQuery({ location, notifications }));
  const pushesFailing = useSelector(selectPushesFailing);
  return {
    ...data,
    pushesFailing,
    ringsWhenLocked: !data?.notificationsRefused && !pushesFailing,
    refetch,
  };
}
