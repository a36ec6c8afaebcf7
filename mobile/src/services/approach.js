import { skipToken } from '@tanstack/react-query';

const APPROACHES = { queryKey: ['approach'] };

/** The newest way to the pickup that the socket has brought for a ride's present driver. */
export const approachQuery = (rideId, driverId) => ({
  queryKey: [...APPROACHES.queryKey, rideId, driverId],
  queryFn: skipToken,
});

/** Listens outside React, since the first line can arrive before the ride's screen has opened. */
export function followApproaches({ realtime, queryClient }) {
  realtime.on('ride.approach', ({ rideId, driverId, approachGeometry }) =>
    queryClient.setQueryData(approachQuery(rideId, driverId).queryKey, approachGeometry),
  );
  // After a reconnect the ride is fetched again, and its own line is the newer one.
  realtime.on('ready', () => queryClient.setQueriesData(APPROACHES, null));
}
