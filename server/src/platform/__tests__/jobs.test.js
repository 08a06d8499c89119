import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createScratch } from '../../../../dev/server/scratch.js';
import { waitUntil } from '../../../../test/support/polling.js';
import { openContext } from '../../openContext.js';
import { startWorker } from '../jobs.js';
import { readSettings } from '../settings.js';

// Trigger events that identify the statements of a graphile-worker runner.
const REGISTER_TASKS = 'INSERT ON graphile_worker._private_tasks';
const FETCH_JOB = 'UPDATE OF attempts ON graphile_worker._private_jobs';
const COMPLETE_JOB = 'DELETE ON graphile_worker._private_jobs';
const FAIL_JOB = 'UPDATE OF last_error ON graphile_worker._private_jobs';

let scratch;
let ctx;
let worker;

beforeEach(async () => {
  scratch = await createScratch();
  ctx = await openContext({ settings: readSettings(await scratch.environment()) });
});

afterEach(async () => {
  await stopWorker();
  await ctx.close();
  await scratch.remove();
});

async function stopWorker() {
  await worker?.stop();
  worker = undefined;
}

/** Terminates the next connection that fires `triggerEvent`. The sequence survives the rollback. */
const disconnectOnce = (triggerEvent) =>
  ctx.db.sequelize.query(
    `CREATE SEQUENCE trigger_count;
     CREATE FUNCTION disconnect_once() RETURNS trigger LANGUAGE plpgsql AS $$
       BEGIN
         IF nextval('trigger_count') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
         RETURN NULL;
       END $$;
     CREATE TRIGGER disconnect_once BEFORE ${triggerEvent} EXECUTE FUNCTION disconnect_once()`,
  );

const waitForDisconnect = () =>
  waitUntil(async () => {
    const [sequence] = await ctx.db.query('SELECT is_called FROM trigger_count');
    assert.ok(sequence.is_called, 'The disconnect_once trigger has not fired.');
  });

const waitForCall = (task) => waitUntil(() => assert.equal(task.mock.callCount(), 1));

test('jobs run after a disconnect during task registration', async () => {
  const nextTask = mock.fn();
  await disconnectOnce(REGISTER_TASKS);
  worker = await startWorker(ctx, { tasks: { nextTask }, crontab: '' });
  await waitForDisconnect();

  await ctx.jobs.add('nextTask');

  await waitForCall(nextTask);
});

test('jobs run after a disconnect while a job is marked complete', async () => {
  const nextTask = mock.fn();
  const succeedingTask = () => Promise.resolve();
  await ctx.jobs.add('succeedingTask');
  await disconnectOnce(COMPLETE_JOB);
  worker = await startWorker(ctx, { tasks: { succeedingTask, nextTask }, crontab: '' });
  await waitForDisconnect();

  // The delay keeps the job from the failed runner, which may still be polling.
  await ctx.jobs.add('nextTask', {}, { delayMs: 500 });

  await waitForCall(nextTask);
});

test('jobs run after a disconnect while a job is marked failed', async () => {
  const nextTask = mock.fn();
  const failingTask = () => Promise.reject(new Error('Simulated task failure.'));
  await ctx.jobs.add('failingTask');
  await disconnectOnce(FAIL_JOB);
  worker = await startWorker(ctx, { tasks: { failingTask, nextTask }, crontab: '' });
  await waitForDisconnect();

  await ctx.jobs.add('nextTask', {}, { delayMs: 500 });

  await waitForCall(nextTask);
});

test('stop waits for a job that is still running on a replaced runner', async () => {
  let isShuttingDown = false;
  const nextTask = mock.fn();
  const slowTask = mock.fn(async () => {
    await waitUntil(() => assert.ok(isShuttingDown));
    await sleep(200);
  });
  await ctx.jobs.add('slowTask');
  worker = await startWorker(ctx, { tasks: { slowTask, nextTask }, crontab: '' });
  await waitForCall(slowTask);
  await disconnectOnce(FETCH_JOB);
  await waitForDisconnect();
  await ctx.jobs.add('nextTask', {}, { delayMs: 500 });
  await waitForCall(nextTask);

  isShuttingDown = true;
  await stopWorker();

  const remainingJobs = await ctx.db.query('SELECT task_identifier FROM graphile_worker.jobs');
  assert.deepEqual(remainingJobs, []);
});
