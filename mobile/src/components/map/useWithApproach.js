import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { approachQuery } from '../../services/approach.js';

/** The ride with its newest `approachGeometry` while the car is `coming`, and with none after. */
export function useWithApproach(ride, coming) {
  const { data: newest } = useQuery(approachQuery(ride.id, ride.driverId));
  const approachGeometry = coming ? (newest ?? ride.approachGeometry) : null;
  return useMemo(() => ({ ...ride, approachGeometry }), [ride, approachGeometry]);
}
