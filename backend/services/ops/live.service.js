import { shiftView } from '../../views/shift.view.js';

const positionOf = (driver) => ({
  driverId: driver.userId,
  lat: driver.lastLat,
  lng: driver.lastLng,
  recordedAt: driver.lastSeenAt,
});

export function createLiveService({ db }) {
  /** The fleet at this moment, in the shapes of the socket messages that keep it current. */
  async function snapshot() {
    const [drivers, rides] = await Promise.all([
      db.Driver.findAll({ where: { onShift: true }, include: 'vehicle', raw: true, nest: true }),
      db.ops.readOpenRides(),
    ]);
    return {
      shifts: drivers.map((driver) => ({ driverId: driver.userId, ...shiftView(driver) })),
      positions: drivers.map(positionOf),
      rides,
    };
  }

  return { snapshot };
}
