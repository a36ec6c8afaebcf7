import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

const NOTES_ON_RIDER = `
  SELECT n.id, n.action, n.text, n.created_at AS "createdAt", u.first_name AS "authorName"
  FROM rider_notes n JOIN users u ON u.id = n.author_id
  WHERE n.rider_id = $riderId ORDER BY n.id`;

export function defineRiderNote({ sequelize, sql }) {
  const RiderNote = sequelize.define('RiderNote', {
    id: serialKey(),
    riderId: DataTypes.UUID,
    authorId: DataTypes.UUID,
    action: DataTypes.TEXT,
    text: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  return Object.assign(RiderNote, { readOf: (riderId) => sql(NOTES_ON_RIDER, { riderId }) });
}
