import { loadRestaurants } from './dates/restaurantTable.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { openFiles } from './platform/files.js';
import { createHub } from './platform/hub.js';
import { createJobs } from './platform/jobs.js';
import { createLimits } from './platform/limits.js';
import { createLog } from './platform/log.js';
import { createMail } from './platform/mail.js';
import { systemClock } from './platform/time.js';

/** Connects and migrates, and returns the `ctx` that every rule takes as its first argument. */
export async function openContext({ settings, clock = systemClock, ...services }) {
  const log = createLog(settings);
  const files = await openFiles(settings);
  const restaurants = await loadRestaurants(settings);
  const db = await connect(settings);
  const ctx = {
    ...services,
    settings,
    clock,
    log,
    files,
    restaurants,
    db,
    mail: createMail(settings),
    jobs: createJobs(db),
    hub: createHub({ settings, db, log }),
    limits: createLimits(settings, db.sequelize),
    close: () => db.sequelize.close(),
  };
  await migrate(ctx).catch(async (error) => {
    await ctx.close();
    throw error;
  });
  return ctx;
}
