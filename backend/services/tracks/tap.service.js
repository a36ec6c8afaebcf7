import { DRIVER_SILENT_AFTER_MS, MINUTE, SECOND } from '@tyari/common/limits.js';
import { ACCEPTED_STATUSES } from '@tyari/common/rideStates.js';
import { Refusal } from '../../utils/refusal.js';
import { isAccurate } from '../fleet/fixQuality.js';
import { hasBeenAtPickup } from './trackPoints.js';

const TOWN_METRES_PER_SECOND = 15;
// So that a tap with a false age cannot wipe out a trip.
const MOST_TRIMMED_MS = 2 * MINUTE;
const NO_POSITION = { lat: null, lng: null, accuracy: null };
const STEPS_THAT_END_A_DRIVE = ['arrive', 'end'];

/** Where each of a driver's taps was made, and what follows from that. */
export function createTapService({
  db,
  clock,
  background,
  cancelledTrips,
  driveTimes,
  trackAlerts,
}) {
  /** A tap with no position gets the nearest fix, less accurate by what a car drives in between. */
  async function placeOf(tap, position, transaction) {
    if (position && isAccurate(position)) return { ...position, accuracy: position.accuracy ?? 0 };
    const { secondsApart, ...fix } = (await db.tracks.readNearestFix(tap, transaction)) ?? {};
    return secondsApart <= DRIVER_SILENT_AFTER_MS / SECOND
      ? { ...fix, accuracy: fix.accuracy + secondsApart * TOWN_METRES_PER_SECOND }
      : NO_POSITION;
  }

  const keep = async (tap, position, transaction) =>
    db.tracks.addTap({ ...tap, ...(await placeOf(tap, position, transaction)) }, transaction);

  /** If the last tap waited for a signal, the fixes that overtook it belong to no ride. */
  function endTrackAt({ rideId, at }, transaction) {
    const endsAt = new Date(Math.max(at, clock.now() - MOST_TRIMMED_MS));
    return db.tracks.destroyAfter({ rideId, at: endsAt }, transaction);
  }

  /** Hears of every move of a ride, from the state `before`, in that move's transaction. */
  async function noteMove(ride, { before, event, position }, transaction) {
    const { rideId, driverId, step, actorRole, happenedAt: at } = event;
    const tap = { rideId, driverId, step, at };
    const isTracked = [before, ride.status].some((status) => ACCEPTED_STATUSES.includes(status));

    if (actorRole === 'driver' && isTracked) {
      await keep(tap, position, transaction);
      if (ride.status === 'completed') await endTrackAt(tap, transaction);
    }
    if (step === 'accept') await cancelledTrips.stopWatching(driverId, transaction);
    if (step === 'cancel' && driverId && !ride.startedAt) {
      await cancelledTrips.watch(ride, transaction);
    }
    if (STEPS_THAT_END_A_DRIVE.includes(step)) {
      transaction.afterCommit(() => {
        background.run('track review', () => trackAlerts.review(rideId));
        background.run('timing a drive', () => driveTimes.learnFromTap(tap));
      });
    }
  }

  /** For a tap that was made before the phone heard that its ride was cancelled. */
  async function noteOvertaken(ride, { step, at, position }, transaction) {
    const { id: rideId, driverId } = ride;
    const tap = { rideId, driverId, step, at };
    if (!ride.acceptedAt || (await db.tracks.hasTap(tap, transaction))) return;
    await keep(tap, position, transaction);
    if (step !== 'start') return;
    await cancelledTrips.stopWatching(driverId, transaction);
    const alert = { rideId, driverId, kind: 'cancel_overtook_trip', since: clock.now() };
    await db.TrackAlert.raise(alert, transaction);
  }

  async function checkWasAtPickup({ id, driverId }, transaction) {
    if (!hasBeenAtPickup(await db.tracks.read(id, transaction), driverId)) {
      throw new Refusal('not_at_pickup');
    }
  }

  return { noteMove, noteOvertaken, checkWasAtPickup };
}
