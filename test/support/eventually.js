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
