import { HOME_COUNTRY } from '@tyari/common/city.js';
import { DataTypes } from 'sequelize';
import { serialKey } from './columns.js';

export function defineSignInCode({ sequelize, prepare }) {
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

  const takeLock = prepare(`SELECT pg_advisory_xact_lock(hashtext('sign_in_codes'))`);
  const selectCounts = prepare(`
    SELECT count(*) FILTER (
             WHERE address = $1 AND created_at > $4::timestamptz - interval '1 hour'
           )::int AS "fromAddress",
           count(*) FILTER (WHERE country = $2)::int AS "toCountry",
           count(*) FILTER (WHERE country <> $3)::int AS abroad,
           count(*)::int AS total
    FROM sign_in_codes WHERE created_at > $4::timestamptz - interval '24 hours'`);

  /** Senders take turns, so that parallel requests can't slip past a limit together. */
  SignInCode.takeTurn = (transaction) => takeLock([], transaction);

  SignInCode.countRecent = async ({ address, country, now }, transaction) =>
    (await selectCounts([address, country, HOME_COUNTRY, now], transaction))[0];

  return SignInCode;
}
