import { QueryObserver } from '@tanstack/react-query';
import { shiftQuery } from './queries.js';

/** Starts, pauses and ends the shift, and keeps the phone in step with the server's word on it. */
export function createShift(services) {
  const { api, queryClient, location, logbook, rideFeed, tracking, ring } = services;
  const query = shiftQuery(services);

  function hear({ shift }) {
    // A fetch under way was answered before this.
    queryClient.cancelQueries(query);
    queryClient.setQueryData(query.queryKey, shift);
  }

  function follow(shift, before) {
    tracking.follow(shift.onShift);

    const lost = shift.lostRide;
    if (!lost || lost.rideId === before?.lostRide?.rideId) return;
    rideFeed.finish(lost.rideId);
    if (before && lost.reason !== 'declined') ring();
  }

  logbook.whileOpen(() => {
    let last;
    function notice({ data: shift }) {
      if (!shift || shift === last) return;
      const before = last;
      last = shift;
      follow(shift, before);
    }
    const observer = new QueryObserver(queryClient, query);
    notice(observer.getCurrentResult());
    return observer.subscribe(notice);
  });

  return {
    hear,

    async start(batteryPercent) {
      const { lat, lng } = await location.current().catch((cause) => {
        throw Object.assign(new Error('No position', { cause }), { code: 'no_position' });
      });
      hear(await api.put('/driver/shift', { onShift: true, lat, lng, batteryPercent }));
    },

    end: async () => hear(await api.put('/driver/shift', { onShift: false })),

    /** `changes` holds `pause`, `batteryPercent` or both. */
    update: async (changes) => hear(await api.patch('/driver/shift', changes)),
  };
}
