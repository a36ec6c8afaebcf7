const EVENTS_BY_STEP = {
  assign: { driver: 'ride_assigned' },
  release: { driver: 'ride_lost' },
  give_up: { driver: 'ride_lost', rider: 'no_driver' },
  accept: { rider: 'driver_en_route' },
  arrive: { rider: 'driver_arrived' },
  cancel: { driver: 'ride_cancelled', rider: 'ride_cancelled' },
};

/** Who is pushed which event after a ride's step. No one is told of what they did themselves. */
export function pushesFor({ step, actorRole, riderId, driverId }) {
  const userIds = { rider: riderId, driver: driverId };
  return Object.entries(EVENTS_BY_STEP[step] ?? {})
    .filter(([role]) => role !== actorRole && userIds[role])
    .map(([role, event]) => ({ role, event, userId: userIds[role] }));
}
