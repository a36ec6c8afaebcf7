export function createLiveService({ db }) {
  /** The fleet at this moment, with the field names of the socket messages that keep it current. */
  async function snapshot() {
    const [shifts, positions, rides] = await Promise.all([
      db.ops.readShifts(),
      db.ops.readPositions(),
      db.ops.readOpenRides(),
    ]);
    return { shifts, positions, rides };
  }

  return { snapshot };
}
