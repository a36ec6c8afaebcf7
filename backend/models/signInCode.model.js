import { HOME_COUNTRY } from '@tyari/common/city.js';
import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';
import { lockNamed } from './queries/fragments.js';

const LOCK_SENDING = lockNamed('sign_in_codes');

const IN_LAST_DAY = `created_at > $now::timestamptz - interval '24 hours'`;

const COUNTED_BY_CAP = {
  day: 'true',
  abroad: `country <> '${HOME_COUNTRY}'`,
  country: 'country = $country',
  hour: `created_at > $now::timestamptz - interval '1 hour'`,
};

// No cap refuses a code for staff, so counting those would let one address spend every cap.
const RECENT_COUNTS = `
  SELECT ${Object.entries(COUNTED_BY_CAP).map(
    ([cap, counts]) => `
      count(*) FILTER (WHERE ${counts})::int AS "${cap}",
      count(*) FILTER (WHERE address = $address AND ${counts})::int AS "${cap}FromAddress"`,
  )}
  FROM sign_in_codes WHERE ${IN_LAST_DAY} AND NOT is_for_staff`;

const LAST_TO_FIT = `
  SELECT DISTINCT ON (spent_cap, country) address, country, created_at AS "createdAt"
  FROM sign_in_codes WHERE spent_cap IS NOT NULL AND ${IN_LAST_DAY}
  ORDER BY spent_cap, country, id DESC`;

export function defineSignInCode({ sequelize, sql }) {
  const SignInCode = sequelize.define('SignInCode', {
    id: serialKey(),
    phone: DataTypes.TEXT,
    country: DataTypes.TEXT,
    address: DataTypes.TEXT,
    scope: DataTypes.TEXT,
    isForStaff: DataTypes.BOOLEAN,
    spentCap: DataTypes.TEXT,
    codeHash: DataTypes.TEXT,
    attempts: DataTypes.INTEGER,
    sendFailed: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
  });

  return Object.assign(SignInCode, {
    /** Senders take turns, so that parallel requests can't slip past a limit together. */
    lockSending: (transaction) => sql(LOCK_SENDING, {}, transaction),

    countRecent: async ({ address, country, now }, transaction) =>
      (await sql(RECENT_COUNTS, { address, country, now }, transaction))[0],

    /** The latest code to have spent each cap, for each country. */
    readLastToFit: (now) => sql(LAST_TO_FIT, { now }),
  });
}
