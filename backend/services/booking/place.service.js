import { MOST_SAVED_PLACES } from '@tyari/common/limits.js';
import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'];
const RECENT_DESTINATIONS = 6;

const savedPlaceView = ({ id, kind, name, place }) => ({ id, kind, name, place });

const inListOrder = (a, b) =>
  SAVED_PLACE_KINDS.indexOf(a.kind) - SAVED_PLACE_KINDS.indexOf(b.kind) ||
  a.name.localeCompare(b.name);

export function createPlaceService({ db, geocoder, areas }) {
  const search = async (text, near) => geocoder.search(text, { areas: await areas.active(), near });

  const listSaved = async (userId) =>
    (await db.SavedPlace.findAll({ where: { userId } })).map(savedPlaceView).sort(inListOrder);

  const save = (userId, { kind, name = null, place }) =>
    db.transaction(async (transaction) => {
      await db.User.findByPk(userId, locked(transaction));
      const saved = await db.SavedPlace.findAll({ where: { userId }, transaction });
      const namesake = saved.find(
        (other) => other.kind === kind && other.name?.toLowerCase() === name?.toLowerCase(),
      );
      if (!namesake && saved.length >= MOST_SAVED_PLACES) {
        throw new Refusal('too_many_saved_places', { most: MOST_SAVED_PLACES });
      }
      const savedPlace = namesake ?? db.SavedPlace.build({ userId, kind });
      return savedPlaceView(await savedPlace.set({ name, place }).save({ transaction }));
    });

  return {
    search,
    nameSpot: (point) => geocoder.nameSpot(point),
    recent: (riderId) => db.Ride.readDestinations(riderId, RECENT_DESTINATIONS),
    listSaved,
    save,
    remove: (userId, id) => db.SavedPlace.destroy({ where: { userId, id } }),
  };
}
