import { Logger, run, runMigrations } from 'graphile-worker';
import { withoutAddresses } from './log.js';

const CONCURRENCY = 4;

const queueLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(withoutAddresses(message));
  });

export const migrateJobQueue = ({ settings, log }) =>
  runMigrations({ connectionString: settings.databaseUrl, logger: queueLogger(log) });

/** Jobs join the open transaction: they run only if it commits. Delays are in real time. */
export function createJobs(db) {
  const addEach = (task, payloads, { delayMs = 0, maxAttempts = 12 } = {}) =>
    db.query(
      `SELECT 1 FROM json_array_elements($2::json) AS payload,
         graphile_worker.add_job($1, payload, max_attempts => $4,
                                 run_at => now() + $3 * interval '1 millisecond')`,
      [task, JSON.stringify(payloads), delayMs, maxAttempts],
    );
  return { addEach, add: (task, payload = {}, options) => addEach(task, [payload], options) };
}

/** Works the queue. Each task is called as `task(ctx, payload)`. */
export function startWorker(ctx, { tasks, crontab }) {
  return run({
    connectionString: ctx.settings.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    logger: queueLogger(ctx.log),
    crontab,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        async (payload) => void (await task(ctx, payload)),
      ]),
    ),
  });
}

/**
 * Frees the jobs of a process that was killed, which the queue itself would do only after four
 * hours. Every job but the due work takes seconds, so one held for minutes has lost its process.
 */
export async function reclaimAbandonedJobs({ db }) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs
      WHERE locked_at < now() - interval '5 minutes' AND task_identifier <> 'runDueWork'`,
  );
}
