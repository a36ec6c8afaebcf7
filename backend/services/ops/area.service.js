import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { Refusal } from '../../utils/refusal.js';
import { featuresOf, outlineOf } from './outline.js';
import { changesBetween, lockRecord } from './records.js';

function parseJson(file) {
  try {
    return JSON.parse(new TextDecoder().decode(file));
  } catch (error) {
    throw new Refusal('not_geojson', { problem: error.message });
  }
}

/** The outline in a file, with the name that the file gives it, if any. Nothing is saved. */
function readFile(file) {
  const geoJson = parseJson(file);
  const polygon = outlineOf(geoJson);
  const features = featuresOf(geoJson);
  const name = [features.length === 1 && features[0].properties?.name, geoJson.name].find(
    (given) => typeof given === 'string' && given.trim(),
  );
  return { name: name?.trim().slice(0, OPS_MAX_LENGTH.areaName) ?? null, polygon };
}

export function createAreaService({ db, operation, opsLog }) {
  async function announce(actor, action, { area, changes }, transaction) {
    const details = { label: area.name, changes };
    await opsLog.record(actor, `area.${action}`, { id: area.id, details }, transaction);
    await operation.announceChange(transaction);
  }

  function create(actor, { polygon, ...fields }) {
    const outline = outlineOf(polygon);
    return db.transaction(async (transaction) => {
      const area = await db.ServiceArea.create({ ...fields, polygon: outline }, { transaction });
      await announce(actor, 'created', { area }, transaction);
      return area;
    });
  }

  function update(actor, { id, polygon, ...rest }) {
    const fields = { ...rest, polygon: polygon && outlineOf(polygon) };
    return db.transaction(async (transaction) => {
      const area = await lockRecord(db.ServiceArea, id, transaction);
      const found = changesBetween(area, fields);
      if (!found) return area;
      await area.update(fields, { transaction });
      const { polygon: isReshaped, ...changes } = found;
      if (isReshaped) changes.outline = { to: 'reshaped' };
      await announce(actor, 'updated', { area, changes }, transaction);
      return area;
    });
  }

  const remove = (actor, { id }) =>
    db.transaction(async (transaction) => {
      const area = await lockRecord(db.ServiceArea, id, transaction);
      await area.destroy({ transaction });
      await announce(actor, 'deleted', { area }, transaction);
    });

  return {
    list: () => db.ServiceArea.findAll({ order: ['name', 'id'] }),
    readFile,
    create,
    update,
    remove,
  };
}
