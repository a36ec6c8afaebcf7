// Pieces of SQL that belong to no one table. Their arguments are SQL too, never a user's text.
import { UTC_OFFSET_HOURS } from '@tyari/common/cityTime.js';

export const local = (moment) => `${moment} AT TIME ZONE interval '${UTC_OFFSET_HOURS} hours'`;

export const inSpan = (moment) => `${moment} >= $since AND ${moment} < $until`;

export const msAgo = (ms) => `$now::timestamptz - interval '${ms} ms'`;

/** A condition on `users` under the given alias: the account is neither deactivated nor closed. */
export const isActive = (user) =>
  `${user}.deactivated_at IS NULL AND ${user}.deletion_requested_at IS NULL`;

/** Transactions that run this statement with the same name go on one at a time. */
export const lockNamed = (name) => `SELECT pg_advisory_xact_lock(hashtext('${name}'))`;

/** All of a query's rows as the one text `json`, which a worker thread parses off the event loop. */
export const asJsonText = (query) =>
  `SELECT coalesce(json_agg(found), '[]')::text AS json FROM (${query}) found`;
