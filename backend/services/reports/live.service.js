import { conditionView } from '../../views/shift.view.js';

export function createLiveService({ db, clock }) {
  /** The fleet at this moment, with the field names of the socket messages that keep it current. */
  async function snapshot() {
    const now = clock.now();
    const [shifts, positions, rides] = await Promise.all([
      db.live.readShifts(now),
      db.live.readPositions(),
      db.live.readOpenRides(),
    ]);
    return { shifts: shifts.map((shift) => conditionView(shift, now)), positions, rides };
  }

  return { snapshot };
}
