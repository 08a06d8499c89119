import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `check` until it stops throwing, for what a job or another process brings about. */
export async function eventually(check, patienceMs = 20_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}

/** Waits until no job that is due is still waiting or running. */
export const jobsDone = ({ db }) =>
  eventually(async () => {
    const jobs = await db.query(
      `SELECT task_identifier FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts = 0)`,
    );
    if (jobs.length > 0) throw new Error(`Still queued: ${jobs[0].task_identifier}`);
  });
