import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';
import { isActive } from './queries/fragments.js';

const CLAIM_DUE = `
  UPDATE notifications n SET due_at = $until
  FROM users u
  WHERE u.id = n.user_id
    AND n.id IN (SELECT id FROM notifications WHERE due_at <= $now FOR UPDATE SKIP LOCKED)
  RETURNING n.id, n.event, n.channel, n.facts, n.link,
            n.ride_id AS "rideId", n.while_ride AS "whileRide",
            n.reached_tokens AS "reachedTokens", n.created_at AS "createdAt",
            n.expires_at AS "expiresAt",
            json_build_object('id', u.id, 'role', u.role, 'phone', u.phone, 'language', u.language)
              AS "user",
            NOT (${isActive('u')}) AS "hasLeft",
            EXISTS (
              SELECT FROM rides r
              WHERE r.is_open AND r.id <> n.ride_id AND (r.rider_id = u.id OR r.driver_id = u.id)
            ) AS "hasOtherRide"`;

export function defineNotification({ sequelize, sql }) {
  const Notification = sequelize.define('Notification', {
    id: serialKey(),
    userId: DataTypes.UUID,
    event: DataTypes.TEXT,
    channel: DataTypes.TEXT,
    facts: DataTypes.JSONB,
    link: DataTypes.TEXT,
    rideId: DataTypes.UUID,
    whileRide: DataTypes.JSONB,
    reachedTokens: DataTypes.ARRAY(DataTypes.TEXT),
    createdAt: DataTypes.DATE,
    dueAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
  });

  return Object.assign(Notification, {
    /** Hands each due row to one server. If that server dies, the row is due again at `until`. */
    claimDue: (now, until) => sql(CLAIM_DUE, { now, until }),
  });
}
