import { HOME_COUNTRY } from '@tyari/common/city.js';
import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

const LOCK_SENDING = `SELECT pg_advisory_xact_lock(hashtext('sign_in_codes'))`;

const RECENT_COUNTS = `
  SELECT count(*) FILTER (
           WHERE address = $address AND created_at > $now::timestamptz - interval '1 hour'
         )::int AS "fromAddress",
         count(*) FILTER (WHERE country = $country)::int AS "toCountry",
         count(*) FILTER (WHERE country <> '${HOME_COUNTRY}')::int AS abroad,
         count(*)::int AS total
  FROM sign_in_codes WHERE created_at > $now::timestamptz - interval '24 hours'`;

export function defineSignInCode({ sequelize, sql }) {
  const SignInCode = sequelize.define('SignInCode', {
    id: serialKey(),
    phone: DataTypes.TEXT,
    country: DataTypes.TEXT,
    address: DataTypes.TEXT,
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
  });
}
