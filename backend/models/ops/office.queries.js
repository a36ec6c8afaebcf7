const CHOICES = {
  drivers: 'SELECT user_id AS value, full_name AS label FROM drivers WHERE full_name IS NOT NULL',
  vehicles: `SELECT id AS value, plate || ' · ' || model AS label FROM vehicles WHERE retired_at IS NULL`,
  accounts: `SELECT id AS value, first_name AS label FROM users WHERE role = 'ops'`,
};

const ACCOUNTS = {
  columns: `id, first_name AS "firstName", phone, created_at AS "createdAt", deactivated_at AS "deactivatedAt"`,
  from: 'users',
  where: ["role = 'ops'"],
  order: { 'lower(first_name)': 'text', id: 'uuid' },
};

const DELETIONS = {
  columns: `
    u.id AS "userId", u.role, coalesce(d.full_name, u.first_name) AS name,
    u.deletion_requested_at AS "requestedAt"`,
  from: 'users u LEFT JOIN drivers d ON d.user_id = u.id',
  where: ['u.deletion_requested_at IS NOT NULL', 'u.erased_at IS NULL'],
  order: { 'u.deletion_requested_at': 'timestamptz', 'u.id': 'uuid' },
};

const LOG = {
  columns: `
    l.id, l.created_at AS "createdAt", l.action, l.subject_type AS "subjectType",
    l.subject_id AS "subjectId", l.details ->> 'label' AS label, l.details -> 'changes' AS changes,
    (SELECT first_name FROM users WHERE id = l.actor_id) AS "actorName"`,
  from: 'ops_log l',
  order: { 'l.id': 'bigint' },
  newestFirst: true,
};

export const officeQueries = ({ select, selectPage }) => ({
  readChoices: (kind) => select(`${CHOICES[kind]} ORDER BY label`),
  pageOfAccounts: (page) => selectPage(ACCOUNTS, page),
  pageOfDeletions: (page) => selectPage(DELETIONS, page),

  pageOfLog(filters) {
    const where = [
      filters.actorId && 'l.actor_id = $actorId',
      filters.subjectType && 'l.subject_type = $subjectType',
    ];
    return selectPage({ ...LOG, where }, filters);
  },
});
