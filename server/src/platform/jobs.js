import { Logger, run, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { withoutAddresses } from './log.js';
import { superviseRunner } from './superviseRunner.js';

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

/** Works the queue until `stop`. Each task is called as `task(ctx, payload)`. */
export async function startWorker(ctx, { tasks, crontab }) {
  const { settings, log } = ctx;
  const warn = (err) => log.warn({ err }, 'the job queue lost the database');
  const pgPool = new pg.Pool({ connectionString: settings.databaseUrl, max: CONCURRENCY });
  pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [
      name,
      async (payload) => void (await task(ctx, payload)),
    ]),
  );
  const startRunner = () =>
    run({
      pgPool,
      taskList,
      crontab,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      logger: queueLogger(log),
      // Without batching, a disconnect while a job's outcome is written is an unhandled rejection.
      // With batching, it is a `pool:fatalError` event.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });

  const supervisor = await superviseRunner(startRunner, log);
  return {
    async stop() {
      await supervisor.stop();
      await pgPool.end();
    },
  };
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
