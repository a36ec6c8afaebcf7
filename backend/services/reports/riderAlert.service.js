const NO_RIDE_OR_DRIVER = { rideId: null, driverId: null, driverName: null };

/** Alerts about people who cannot sign in or book just now. */
export function createRiderAlertService({ db, clock, codeLimits }) {
  async function list() {
    const [caps, riders] = await Promise.all([
      codeLimits.listSpent(),
      db.riders.readMadeToWait(clock.now()),
    ]);
    return [
      ...caps.map((cap) => ({ kind: 'codes_capped', ...NO_RIDE_OR_DRIVER, ...cap })),
      ...riders.map((rider) => ({ kind: 'many_cancellations', ...NO_RIDE_OR_DRIVER, ...rider })),
    ];
  }

  return { list };
}
