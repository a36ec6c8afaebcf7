import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { selectPage } from './queries/selectPage.js';
import { matchesSearch } from './queries/wordSearch.js';

const EDITS = {
  columns: 'id, name, other_names AS "otherNames", category, lat, lng, hidden, replaces',
  from: 'place_edits',
  order: { 'lower(name)': 'text', id: 'uuid' },
};

export function definePlaceEdit({ sequelize, sql }) {
  const PlaceEdit = sequelize.define('PlaceEdit', {
    id: uuidKey(),
    name: DataTypes.TEXT,
    otherNames: DataTypes.ARRAY(DataTypes.TEXT),
    category: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    hidden: DataTypes.BOOLEAN,
    replaces: DataTypes.JSONB,
  });

  return Object.assign(PlaceEdit, {
    readPage(filters) {
      const where = [filters.q && matchesSearch('name', 'other_names', "replaces ->> 'label'")];
      return selectPage(sql, { ...EDITS, where }, filters);
    },
  });
}
