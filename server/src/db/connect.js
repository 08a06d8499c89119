import { QueryTypes, Sequelize } from 'sequelize';
import { SetupError } from '../platform/errors.js';
import { defineModels } from './models/index.js';
import { transactionScope } from './transactionScope.js';

Sequelize.useCLS(transactionScope);

export async function connect({ databaseUrl, databasePoolSize }) {
  const sequelize = new Sequelize(databaseUrl, {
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
