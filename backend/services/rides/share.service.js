import { isOpen } from '@tyari/common/rideStates.js';
import { Refusal } from '../../utils/refusal.js';
import { hashSecret, newToken } from '../../utils/secrets.js';
import { sharedTripView } from '../../views/ride.view.js';

export function createShareService({ db, rideReader }) {
  async function start(rider, rideId) {
    const ride = await rideReader.read(rider, rideId);
    if (!isOpen(ride.status)) throw new Refusal('ride_closed');
    const token = newToken();
    await db.TripShare.create({ tokenHash: hashSecret(token), rideId });
    return token;
  }

  async function stop(rider, rideId) {
    const ride = await rideReader.read(rider, rideId);
    await db.TripShare.destroy({ where: { rideId: ride.id } });
  }

  async function follow(token) {
    const row = await db.Ride.readShared(hashSecret(token));
    if (!row) throw new Refusal('not_found');
    return sharedTripView(row);
  }

  return { start, stop, follow };
}
