import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

const NOTES_OF_RIDE = `
  SELECT n.id, n.text, n.about_feedback AS "aboutFeedback", n.created_at AS "createdAt",
         u.first_name AS "authorName"
  FROM ride_notes n JOIN users u ON u.id = n.author_id
  WHERE n.ride_id = $rideId ORDER BY n.id`;

export function defineRideNote({ sequelize, sql }) {
  const RideNote = sequelize.define('RideNote', {
    id: serialKey(),
    rideId: DataTypes.UUID,
    authorId: DataTypes.UUID,
    text: DataTypes.TEXT,
    aboutFeedback: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });

  return Object.assign(RideNote, { readOf: (rideId) => sql(NOTES_OF_RIDE, { rideId }) });
}
