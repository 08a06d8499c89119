import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, withinTime } from './time.js';

const RESTART_DELAY = SECOND;
// After `pool:fatalError`, graphile-worker 0.17 can leave `runner.stop()` pending forever.
const FAILED_RUNNER_STOP_TIMEOUT = 20 * SECOND;

/** Resolves to the first error after which `runner` may never process another job. */
const waitForFailure = (runner) =>
  new Promise((resolve) => {
    runner.events.once('pool:fatalError', ({ error }) => resolve(error));
    // If a runner's first fetch fails, graphile-worker 0.17 caches the error for all later ones.
    runner.events.once('worker:getJob:error', ({ error }) => resolve(error));
  });

/**
 * Keeps one graphile-worker runner alive until `stop` is called. A runner that fails or exits is
 * replaced by calling `startRunner` again. Rejects only if the first call fails.
 */
export async function superviseRunner(startRunner, log) {
  const failedRunnerStops = new Set();
  const logStopError = (err) => log.warn({ err }, 'a job runner did not stop cleanly');
  let isStopping = false;
  let currentRunnerPromise;

  async function stopFailedRunner(runner, error) {
    log.warn({ err: error }, 'a job runner failed and will be replaced');
    const stopPromise = runner.stop().catch(logStopError);
    failedRunnerStops.add(stopPromise);
    await stopPromise;
    failedRunnerStops.delete(stopPromise);
  }

  async function startMonitoredRunner() {
    const runner = await startRunner();
    waitForFailure(runner).then((error) => stopFailedRunner(runner, error));
    // `stop` fires as shutdown begins, so a long job on this runner does not delay its replacement.
    runner.events.once('stop', () => {
      if (!isStopping) currentRunnerPromise = restartRunner();
    });
    return runner;
  }

  /** Retries until a runner starts. Resolves to null if `stop` is called first. */
  async function restartRunner() {
    await sleep(RESTART_DELAY);
    if (isStopping) return null;
    return startMonitoredRunner().catch(restartRunner);
  }

  currentRunnerPromise = startMonitoredRunner();
  await currentRunnerPromise;

  return {
    /** Resolves when the running jobs have finished, those of failed runners included. */
    async stop() {
      isStopping = true;
      const runner = await currentRunnerPromise;
      await runner?.stop();
      await withinTime(FAILED_RUNNER_STOP_TIMEOUT, Promise.all(failedRunnerStops)).catch(
        logStopError,
      );
    },
  };
}
