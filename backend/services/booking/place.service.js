import { MOST_SAVED_PLACES } from '@tyari/common/limits.js';
import { isSameSpot } from '@tyari/common/places.js';
import { locked } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'];
const RECENT_DESTINATIONS = 6;

const savedPlaceView = ({ id, kind, name, place }) => ({ id, kind, name, place });

const inListOrder = (a, b) =>
  SAVED_PLACE_KINDS.indexOf(a.kind) - SAVED_PLACE_KINDS.indexOf(b.kind) ||
  a.name.localeCompare(b.name);

const findNamesake = (saved, kind, name) =>
  saved.find((other) => other.kind === kind && other.name?.toLowerCase() === name?.toLowerCase());

export function createPlaceService({ db, areas, placeEdits }) {
  const search = async (text, near) =>
    placeEdits.search(text, { areas: await areas.active(), near });

  const listSaved = async (userId) =>
    (await db.SavedPlace.findAll({ where: { userId } })).map(savedPlaceView).sort(inListOrder);

  /** Runs `change(saved)` with the rider's places locked, and stores the place that it gives. */
  const changeSaved = (userId, change) =>
    db.transaction(async (transaction) => {
      await db.User.findByPk(userId, locked(transaction));
      const saved = await db.SavedPlace.findAll({ where: { userId }, transaction });
      return savedPlaceView(await change(saved).save({ transaction }));
    });

  const save = (userId, { kind, name = null, place, replace = true }) =>
    changeSaved(userId, (saved) => {
      const namesake = findNamesake(saved, kind, name);
      // The same name at the same spot is a repeat after a lost reply.
      if (namesake && !replace && !isSameSpot(namesake.place, place)) {
        throw new Refusal('saved_place_exists');
      }
      if (!namesake && saved.length >= MOST_SAVED_PLACES) {
        throw new Refusal('too_many_saved_places', { most: MOST_SAVED_PLACES });
      }
      return (namesake ?? db.SavedPlace.build({ userId, kind })).set({ name, place });
    });

  const edit = (userId, { id, name, place }) =>
    changeSaved(userId, (saved) => {
      const edited = saved.find((other) => other.id === id);
      if (!edited) throw new Refusal('not_found');
      if (name && edited.kind === 'other') {
        const namesake = findNamesake(saved, edited.kind, name);
        if (namesake && namesake !== edited) throw new Refusal('saved_place_exists');
        edited.name = name;
      }
      if (place) edited.place = place;
      return edited;
    });

  return {
    search,
    nameSpot: placeEdits.nameSpot,
    recent: (riderId) => db.Ride.readDestinations(riderId, RECENT_DESTINATIONS),
    listSaved,
    save,
    edit,
    remove: (userId, id) => db.SavedPlace.destroy({ where: { userId, id } }),
  };
}
