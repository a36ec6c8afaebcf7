import { DataTypes } from 'sequelize';
import { prepared } from '../config/prepared.js';
import { batched } from '../utils/batched.js';
import { uuidKey } from './columns.js';
import { HAS_UNFINISHED_RIDE } from './queries/roster.queries.js';

// A driver who is deactivated during a ride may still finish it. The subquery hides how many
// hashes there are, or PostgreSQL would plan for each number anew.
const USERS_OF_TOKENS = prepared(`
  SELECT u.id, u.phone, u.first_name AS "firstName", u.role, u.access, u.language,
         u.created_at AS "createdAt", s.id AS "sessionId", s.expires_at AS "sessionExpiresAt",
         s.has_shift AS "sessionHasShift", s.token_hash AS "tokenHash"
  FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.token_hash = ANY (ARRAY(SELECT unnest($tokenHashes::text[])))
    AND u.deletion_requested_at IS NULL
    AND (u.deactivated_at IS NULL OR ${HAS_UNFINISHED_RIDE})`);

const LIVE_SESSIONS = `
  SELECT s.id, u.access FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.id = ANY ($ids) AND s.expires_at > $now`;

export function defineSession({ sequelize, sql }) {
  const Session = sequelize.define('Session', {
    id: uuidKey(),
    tokenHash: DataTypes.TEXT,
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
    hasShift: DataTypes.BOOLEAN,
    asksIfCharged: DataTypes.BOOLEAN,
  });

  async function readUsers(tokenHashes) {
    const rows = await sql(USERS_OF_TOKENS, { tokenHashes });
    const byHash = new Map(rows.map(({ tokenHash, ...user }) => [tokenHash, user]));
    return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
  }

  return Object.assign(Session, {
    readUser: batched(readUsers),
    readLive: (ids, now) => sql(LIVE_SESSIONS, { ids, now }),
  });
}
