import fs from 'node:fs/promises';
import { SequelizeStorage, Umzug } from 'umzug';
import { migrateJobQueue } from '../platform/jobs.js';

export function migrate(ctx) {
  const { sequelize, query, transaction } = ctx.db;
  const migrations = new Umzug({
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    migrations: {
      glob: ['migrations/*.sql', { cwd: import.meta.dirname }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => sequelize.query(await fs.readFile(path, 'utf8')),
      }),
    },
  });

  // Servers that start together queue on the lock; the first migrates and the rest find it done.
  return transaction(async () => {
    await query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await migrateJobQueue(ctx);
    for (const { name } of await migrations.up()) ctx.log.info({ migration: name }, 'migrated');
  });
}
