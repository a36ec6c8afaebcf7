import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

export function defineSession({ sequelize, prepare }) {
  const Session = sequelize.define('Session', {
    id: uuidKey(),
    tokenHash: DataTypes.TEXT,
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  });

  const selectUser = prepare(`
    SELECT u.id, u.phone, u.first_name AS "firstName", u.role, u.language,
           u.created_at AS "createdAt", s.id AS "sessionId", s.expires_at AS "sessionExpiresAt"
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = $1 AND u.deactivated_at IS NULL AND u.deletion_requested_at IS NULL`);

  Session.findUser = async (tokenHash) => (await selectUser([tokenHash]))[0];

  return Session;
}
