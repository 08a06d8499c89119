import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `assertion` and returns its result. After `timeoutMs`, rethrows its last error. */
export async function waitUntil(assertion, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Resolves when no due job is queued or running. */
export const waitForJobs = ({ db }) =>
  waitUntil(async () => {
    const jobs = await db.query(
      `SELECT task_identifier FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts = 0)`,
    );
    if (jobs.length > 0) throw new Error(`Job ${jobs[0].task_identifier} is queued or running.`);
  });
