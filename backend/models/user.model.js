import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { HELD_FOR } from './queries/rider.queries.js';
import { selectPage } from './queries/selectPage.js';

const OPS_ACCOUNTS = {
  columns: `
    id, first_name AS "firstName", phone, access, created_at AS "createdAt",
    deactivated_at AS "deactivatedAt"`,
  from: 'users',
  where: ["role = 'ops'", 'erased_at IS NULL'],
  order: { 'lower(first_name)': 'text', id: 'uuid' },
};

const OPS_CHOICES = `
  SELECT id AS value, first_name AS label FROM users
  WHERE role = 'ops' AND erased_at IS NULL ORDER BY label`;

const DELETIONS = {
  columns: `
    u.id AS "userId", u.role, coalesce(d.full_name, u.first_name) AS name,
    u.deletion_requested_at AS "requestedAt",
    ${HELD_FOR} AS "heldFor", u.is_held OR ${HELD_FOR} <> '{}' AS "isHeld"`,
  from: 'users u LEFT JOIN drivers d ON d.user_id = u.id',
  where: ['u.deletion_requested_at IS NOT NULL', 'u.erased_at IS NULL'],
  order: { 'u.deletion_requested_at': 'timestamptz', 'u.id': 'uuid' },
};

export function defineUser({ sequelize, sql }) {
  const User = sequelize.define('User', {
    id: uuidKey(),
    phone: DataTypes.TEXT,
    firstName: DataTypes.TEXT,
    role: DataTypes.TEXT,
    access: DataTypes.TEXT,
    language: DataTypes.TEXT,
    isGuest: DataTypes.BOOLEAN,
    isDeskOnly: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    lastSessionAt: DataTypes.DATE,
    nameGuesses: DataTypes.INTEGER,
    numberLostAt: DataTypes.DATE,
    blockedAt: DataTypes.DATE,
    isHeld: DataTypes.BOOLEAN,
    deactivatedAt: DataTypes.DATE,
    deletionRequestedAt: DataTypes.DATE,
    erasedAt: DataTypes.DATE,
  });

  return Object.assign(User, {
    /** The account that a number signs in to. One that awaits erasure has given its number up. */
    findByPhone: (phone, options) =>
      User.findOne({ where: { phone, isGuest: false, deletionRequestedAt: null }, ...options }),

    readOpsPage: (page) => selectPage(sql, OPS_ACCOUNTS, page),
    readOpsChoices: () => sql(OPS_CHOICES),
    readDeletionPage: (page) => selectPage(sql, DELETIONS, page),
  });
}
