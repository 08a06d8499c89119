import pg from 'pg';
import { QueryTypes, Sequelize } from 'sequelize';
import { SetupError } from '../platform/errors.js';
import { defineModels } from './models/index.js';
import { transactionScope } from './transactionScope.js';

Sequelize.useCLS(transactionScope);

/**
 * Sequelize adds its `error` listener a tick after a client connects, and an error in between would
 * be an uncaught exception. Ignoring it is safe: the client's first query then fails.
 */
class ErrorHandlingClient extends pg.Client {
  constructor(config) {
    super(config);
    this.on('error', () => {});
  }
}

export async function connect({ databaseUrl, databasePoolSize }) {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: { ...pg, Client: ErrorHandlingClient },
    logging: false,
    pool: { max: databasePoolSize },
    // Times come from the handed-in clock, never from Sequelize or PostgreSQL.
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const cause = error.message || error.parent?.code;
    throw new SetupError(`PostgreSQL cannot be reached at DATABASE_URL: ${cause}`);
  }

  return {
    sequelize,
    ...defineModels(sequelize),
    /** Runs SQL with `$1` or `$name` parameters and returns its rows. */
    query: (sql, bind) => sequelize.query(sql, { bind, type: QueryTypes.SELECT }),
    /** Runs `work` in a transaction, or in the one that is already open. */
    transaction: (work) =>
      transactionScope.get('transaction') ? work() : sequelize.transaction(() => work()),
  };
}
