import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';
import { selectPage } from './queries/selectPage.js';

const FEEDBACK = {
  columns: `
    g.ride_id AS "rideId", g.stars, g.feedback, g.created_at AS "createdAt",
    g.driver_id AS "driverId", g.handled_at AS "handledAt",
    (SELECT full_name FROM drivers WHERE user_id = g.driver_id) AS "driverName",
    (SELECT first_name FROM users WHERE id = g.handled_by_id) AS "handledByName",
    (SELECT u.first_name FROM rides r JOIN users u ON u.id = r.rider_id WHERE r.id = g.ride_id)
      AS "riderName",
    (SELECT text FROM ride_notes WHERE ride_id = g.ride_id AND about_feedback ORDER BY id DESC LIMIT 1)
      AS note`,
  from: 'ratings g',
  order: { 'g.created_at': 'timestamptz', 'g.ride_id': 'uuid' },
  newestFirst: true,
};

const OF_RIDE = `SELECT ${FEEDBACK.columns} FROM ${FEEDBACK.from} WHERE g.ride_id = $rideId`;

export function defineRating({ sequelize, sql }) {
  const Rating = sequelize.define('Rating', {
    rideId: primaryKey(DataTypes.UUID),
    driverId: DataTypes.UUID,
    stars: DataTypes.INTEGER,
    feedback: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    handledAt: DataTypes.DATE,
    handledById: DataTypes.UUID,
  });

  return Object.assign(Rating, {
    readOf: async (rideId) => (await sql(OF_RIDE, { rideId }))[0] ?? null,

    readPage(filters) {
      const { stars, driverId, handled, since, until } = filters;
      const where = [
        stars && 'g.stars = $stars',
        driverId && 'g.driver_id = $driverId',
        handled !== undefined && 'num_nonnulls(g.handled_at) = $handled::boolean::int',
        since && 'g.created_at >= $since',
        until && 'g.created_at < $until',
      ];
      return selectPage(sql, { ...FEEDBACK, where }, filters);
    },
  });
}
