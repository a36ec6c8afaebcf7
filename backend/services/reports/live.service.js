export function createLiveService({ db }) {
  /** The fleet at this moment, with the field names of the socket messages that keep it current. */
  async function snapshot() {
    const [shifts, positions, rides] = await Promise.all([
      db.live.readShifts(),
      db.live.readPositions(),
      db.live.readOpenRides(),
    ]);
    return { shifts, positions, rides };
  }

  return { snapshot };
}
