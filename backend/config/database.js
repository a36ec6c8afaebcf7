import { userInfo } from 'node:os';
import { SECOND } from '@tyari/common/limits.js';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { QueryTypes, Sequelize } from 'sequelize';
import { describeError } from '../utils/logger.js';

const POOL_SIZE = 10;
const CONNECT_WITHIN_MS = 10 * SECOND;

export function connectionOptions(databaseUrl) {
  const options = parseIntoClientConfig(databaseUrl);
  return {
    ...options,
    user: options.user || process.env.PGUSER || userInfo().username,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
  };
}

/** Sequelize for models and transactions, and a plain pool beside it for prepared statements. */
export function connectDatabase(databaseUrl, logger) {
  const options = connectionOptions(databaseUrl);
  const pool = new pg.Pool({ ...options, max: POOL_SIZE });
  pool.on('error', (error) =>
    logger.warn('lost an idle database connection', describeError(error)),
  );

  const sequelize = new Sequelize(options.database, options.user, options.password, {
    dialect: 'postgres',
    dialectModule: pg,
    host: options.host,
    port: options.port,
    // A server that freezes inside a transaction must not keep its locks from the others.
    dialectOptions: { ...options, idle_in_transaction_session_timeout: 30 * SECOND },
    pool: { max: POOL_SIZE, acquire: CONNECT_WITHIN_MS },
    // Times come from the clock that the backend is handed, never from Sequelize.
    define: { underscored: true, timestamps: false },
    logging: false,
  });

  // Over a long history PostgreSQL would compile the reports, which takes longer than running them.
  sequelize.afterConnect((connection) => connection.query('SET jit = off'));

  let statements = 0;

  /** Turns SQL into `(values, transaction?) => rows`. Outside a transaction it runs prepared. */
  function prepare(text) {
    const name = `tyari_${statements++}`;
    return async (values, transaction) =>
      transaction
        ? sequelize.query(text, { bind: values, transaction, type: QueryTypes.SELECT })
        : (await pool.query({ name, text, values })).rows;
  }

  return { sequelize, prepare, close: () => Promise.all([pool.end(), sequelize.close()]) };
}
