import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { ConnectionError, Sequelize } from 'sequelize';
import { preparedNameOf } from './prepared.js';

export const POOLS = {
  calls: { size: 20, statementMs: 30 * SECOND },
  // These search the whole history, and no one waits for them.
  longSweeps: { size: 2, statementMs: 15 * MINUTE },
};

const CONNECT_WITHIN_MS = 10 * SECOND;
// A new connection is slow for its first hundred queries, and is needed just when calls pile up.
const KEPT_IDLE_MS = 30 * MINUTE;
// Calls that wait for a lock each hold a connection, and would soon leave none for the others.
const LOCK_WITHIN_MS = 3 * SECOND;
// A connection that the network dropped in silence would hold dispatch up until TCP gave up on it.
const ANSWER_GRACE_MS = 2 * SECOND;
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const PASSING_FAULTS = { readOnly: '25006', lockTimeout: '55P03', statementTimeout: '57014' };

/** Whether the database could not take a call just now, and may well take it later. */
export const isDatabaseUnavailable = (error) =>
  error instanceof ConnectionError || Object.values(PASSING_FAULTS).includes(error.original?.code);

/** As in psql, what the URL leaves out comes from the PG* variables, and then the local socket. */
export function connectionOptions(databaseUrl, env = process.env) {
  const options = parseIntoClientConfig(databaseUrl);
  const port = Number(options.port || env.PGPORT || 5432);
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const user = options.user || env.PGUSER || userInfo().username;
  return {
    ...options,
    host: options.host || env.PGHOST || socket || 'localhost',
    port,
    user,
    database: options.database || env.PGDATABASE || user,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
  };
}

/**
 * Sequelize starts to listen for a connection's errors a moment after it opens, and one that was cut
 * in between would end the process. With this listener, only its first query fails.
 */
class GuardedClient extends pg.Client {
  constructor(options) {
    super(options);
    this.on('error', () => {});
  }

  /** Sequelize has no way to name a statement, so its text says whether to. */
  query(text, ...rest) {
    const name = preparedNameOf(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

/** One pool of connections, which the models and `sql` share. Migrations run outside it, untimed. */
export function connectDatabase(databaseUrl, { size, statementMs } = POOLS.calls) {
  const options = {
    ...connectionOptions(databaseUrl),
    query_timeout: statementMs + ANSWER_GRACE_MS,
  };
  const sequelize = new Sequelize(options.database, options.user, options.password, {
    dialect: 'postgres',
    dialectModule: { ...pg, Client: GuardedClient },
    host: options.host,
    port: options.port,
    dialectOptions: {
      ...options,
      lock_timeout: LOCK_WITHIN_MS,
      statement_timeout: statementMs,
      // A server that freezes inside a transaction must not keep its locks from the others.
      idle_in_transaction_session_timeout: 30 * SECOND,
    },
    pool: { max: size, acquire: CONNECT_WITHIN_MS, idle: KEPT_IDLE_MS },
    // Times come from the clock that the backend is handed, never from Sequelize.
    define: { underscored: true, timestamps: false },
    logging: false,
  });

  // Over a long history PostgreSQL would compile the reports, which takes longer than running them.
  sequelize.afterConnect((connection) => connection.query('SET jit = off'));

  const lastSteps = new WeakMap();

  return {
    sequelize,
    /** Runs SQL that a model cannot express, and gives its rows. `values` fills each `$name`. */
    async sql(text, values, transaction) {
      const [rows] = await sequelize.query(text, { bind: values, transaction });
      return rows;
    },
    transaction: (work) =>
      sequelize.transaction(async (transaction) => {
        lastSteps.set(transaction, []);
        const result = await work(transaction);
        for (const step of lastSteps.get(transaction)) await step();
        return result;
      }),
    beforeCommit: (transaction, step) => lastSteps.get(transaction).push(step),
    close: () => sequelize.close(),
  };
}
