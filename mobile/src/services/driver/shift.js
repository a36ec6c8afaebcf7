import { QueryObserver } from '@tanstack/react-query';
import { shiftQuery } from './queries.js';

/** Starts, pauses and ends the shift, and switches tracking on and off to match the server. */
export function createShift({ api, queryClient, location, storage, rideSync, tracking, ring }) {
  const query = shiftQuery({ api });

  function receive({ shift }) {
    // A fetch that is under way would overwrite this with an older shift.
    queryClient.cancelQueries(query);
    queryClient.setQueryData(query.queryKey, shift);
  }

  function follow(shift, before) {
    tracking.follow(shift.onShift);

    const lost = shift.lostRide;
    if (!lost || lost.rideId === before?.lostRide?.rideId) return;
    rideSync.finish(lost.rideId);
    if (before && lost.reason !== 'declined') ring();
  }

  storage.whileLoaded(() => {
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
    receive,

    async start(batteryPercent) {
      const { lat, lng } = await location.current().catch((cause) => {
        throw Object.assign(new Error('No position', { cause }), { code: 'no_position' });
      });
      receive(await api.put('/driver/shift', { onShift: true, lat, lng, batteryPercent }));
    },

    end: async () => receive(await api.put('/driver/shift', { onShift: false })),

    /** `changes` holds `pause`, `batteryPercent` or both. */
    update: async (changes) => receive(await api.patch('/driver/shift', changes)),
  };
}
