import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices.js';

const TONES = { booked: 'primary', inDoubt: 'warning', cancelled: 'danger' };

function withState(reservation) {
  const state = reservation.isInDoubt ? 'inDoubt' : reservation.status;
  return { ...reservation, state, tone: TONES[state] };
}

function toShow(reservations) {
  const inOrder = [...reservations].sort((one, other) =>
    one.pickupAt.localeCompare(other.pickupAt),
  );
  return [
    ...inOrder.filter(({ status }) => status === 'booked'),
    ...inOrder.filter(({ cancelReason }) => cancelReason && cancelReason !== 'rider'),
  ].map(withState);
}

/** Those to come, the soonest first, and then those that we cancelled. Each has a `state` and a `tone`. */
export function useReservations() {
  const { rider } = useServices();
  return useQuery({ ...rider.reservations.query, select: toShow }).data ?? [];
}
