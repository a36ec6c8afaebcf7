import { UniqueConstraintError } from 'sequelize';
import { locked, lockRecord } from '../../models/locks.js';
import { Refusal } from '../../utils/refusal.js';
import { cachedUntilChanged } from '../../realtime/cachedUntilChanged.js';
import { changesBetween } from './opsLog.service.js';

const spotOf = ({ lat, lng }) => (lat === undefined ? undefined : { lat, lng });
const asLogged = ({ lat, lng, ...fields }) => ({ ...fields, spot: spotOf({ lat, lng }) });

/** The places that ops add to the map, rename, move or hide. */
export function createPlaceEditService({ db, bus, background, opsLog, geocoder, routeEngine }) {
  const editedMap = cachedUntilChanged(bus, async () =>
    geocoder.withEdits(await db.PlaceEdit.findAll({ order: ['id'], raw: true })),
  );

  let lastLoaded = geocoder;
  const keepLoaded = background.coalesced('loading place edits', async () => {
    lastLoaded = await editedMap.read();
  });
  bus.on('service', keepLoaded);

  async function checkReachable(spot) {
    if (spot && !(await routeEngine.route(spot, spot))) throw new Refusal('no_route');
  }

  /** An edit of one of the map's places starts as a copy of it. */
  function copyOf(result) {
    const place = geocoder.findMapPlace(result);
    if (!place) throw new Refusal('not_a_map_place');
    const { name, lat, lng } = place;
    return { name, lat, lng, replaces: { label: name, lat, lng } };
  }

  async function announce(actor, action, { edit, changes }, transaction) {
    const details = { label: edit.name, changes };
    await opsLog.record(actor, `place.${action}`, { id: edit.id, details }, transaction);
    await editedMap.announceChange(transaction);
  }

  async function create(actor, { replaces, ...fields }) {
    const copy = replaces && copyOf(replaces);
    await checkReachable(spotOf(fields));
    const changes = copy && changesBetween(asLogged(copy), asLogged(fields));
    try {
      return await db.transaction(async (transaction) => {
        const edit = await db.PlaceEdit.create({ ...copy, ...fields }, { transaction });
        await announce(actor, copy ? 'updated' : 'created', { edit, changes }, transaction);
        return edit.id;
      });
    } catch (error) {
      throw error instanceof UniqueConstraintError ? new Refusal('place_edited') : error;
    }
  }

  async function update(actor, { id, ...fields }) {
    await checkReachable(spotOf(fields));
    await db.transaction(async (transaction) => {
      const edit = await lockRecord(db.PlaceEdit, id, transaction);
      const changes = changesBetween(asLogged(edit.get()), asLogged(fields));
      if (!changes) return;
      await edit.update(fields, { transaction });
      await announce(actor, 'updated', { edit, changes }, transaction);
    });
  }

  const remove = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const edit = await db.PlaceEdit.findByPk(id, locked(transaction));
      if (!edit) return;
      await edit.destroy({ transaction });
      await announce(actor, edit.replaces ? 'restored' : 'deleted', { edit }, transaction);
    });

  return {
    search: async (text, options) => (await editedMap.read()).search(text, options),
    nameSpot: async (point) => (await editedMap.read()).nameSpot(point),
    /** Never reads the database, so it may miss an edit that was just made. */
    nameSpotFromMemory: (point) => lastLoaded.nameSpot(point),
    keepLoaded,
    mapPlaces: async () => (await editedMap.read()).mapPlaces,
    list: db.PlaceEdit.readPage,
    read: (id) => db.PlaceEdit.findByPk(id, { rejectOnEmpty: new Refusal('not_found') }),
    create: opsLog.once(create),
    update,
    remove,
  };
}
