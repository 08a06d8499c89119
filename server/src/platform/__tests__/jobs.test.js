import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { createScratch } from '../../../../dev/server/scratch.js';
import { waitUntil } from '../../../../test/support/polling.js';
import { openContext } from '../../openContext.js';
import { startWorker } from '../jobs.js';
import { readSettings } from '../settings.js';

const scratch = await createScratch();
const ctx = await openContext({ settings: readSettings(await scratch.environment()) });
after(() => ctx.close().then(scratch.remove));

/** Cuts the connections that wait for this one, until one was doing more than look for a job. */
const cutWhoeverRecords = () =>
  waitUntil(async () => {
    await ctx.db.query('SELECT pg_stat_clear_snapshot()');
    const cut = await ctx.db.query(
      `SELECT pg_terminate_backend(pid), query FROM pg_stat_activity
        WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND wait_event_type = 'Lock'`,
    );
    assert.ok(cut.some(({ query }) => !/skip locked/i.test(query)));
  });

for (const outcome of ['success', 'error']) {
  test(`the queue carries on after losing its connection while recording a job’s ${outcome}`, async (t) => {
    const [job, news] = [new EventEmitter(), new EventEmitter()];
    const tasks = {
      [outcome]: () => Promise.all([once(job, 'success'), news.emit('started')]),
      next: (_ctx, payload) => news.emit('next', payload),
    };
    const worker = await startWorker(ctx, { tasks, crontab: '' });
    t.after(worker.stop);

    await Promise.all([once(news, 'started'), ctx.jobs.add(outcome)]);
    await ctx.db.transaction(async () => {
      await ctx.db.query('LOCK graphile_worker.jobs IN SHARE MODE');
      job.emit(outcome, new Error('The job failed.'));
      await cutWhoeverRecords();
    });

    const [[payload]] = await Promise.all([
      once(news, 'next'),
      ctx.jobs.add('next', { outcome }, { delayMs: 200 }),
    ]);
    assert.deepEqual(payload, { outcome });
  });
}
