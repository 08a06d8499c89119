import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { currentPool } from './currentPool.js';
import { loadHistories } from './history.js';
import { nextPeriod } from './nextPeriod.js';
import { dropFromQueue, requeue } from './queue.js';
import { rankPicks } from './ranking/rankPicks.js';

/**
 * Random, so that neither an id nor the order of ids tells of rank. It starts with the day's
 * digits, so that a run writes to one small part of the index however large that has grown.
 */
export const newPickId = (day) => day.replaceAll('-', '') + randomUUID().slice(8);

/** Zone arithmetic is slow, and nearly everyone who is due together has the same answer. */
function periodsOf(schedules, now) {
  const known = new Map();
  return schedules.map(({ userId, timeZone, previous }) => {
    const key = `${timeZone} ${previous?.day} ${previous?.expiresAt.getTime()}`;
    if (!known.has(key)) known.set(key, nextPeriod(now, timeZone, previous));
    return { userId, ...known.get(key) };
  });
}

async function saveBatches({ db }, batches) {
  await db.query(
    `WITH batches AS (
       SELECT * FROM json_to_recordset($1)
                  AS ("userId" uuid, day date, "expiresAt" timestamptz, picks json)
     ), saved AS (
       INSERT INTO pick_batches (user_id, day, expires_at)
       SELECT "userId", day, "expiresAt" FROM batches
     )
     INSERT INTO daily_picks (id, user_id, candidate_id, day, score, expires_at)
     SELECT id, "userId", "candidateId", day, score, "expiresAt"
       FROM batches, json_to_recordset(picks) AS (id uuid, "candidateId" uuid, score real)`,
    [JSON.stringify(batches)],
  );
}

/**
 * Makes the next batch for members whose previous one has ended: the one generator behind both
 * the 05:00 run and a first opening. Call it with their rows in the queue locked.
 */
export async function generateBatches(ctx, schedules, now) {
  const periods = periodsOf(schedules, now);
  const pool = await currentPool(ctx);
  const histories = await loadHistories(ctx, periods, now);
  const batches = [];
  const notApproved = [];

  for (const [index, period] of periods.entries()) {
    if (!pool.get(period.userId)) {
      notApproved.push(period.userId);
      continue;
    }
    const picks = rankPicks(pool, period.userId, histories[index]).map(({ id, score }) => ({
      id: newPickId(period.day),
      candidateId: id,
      score,
    }));
    batches.push({ ...period, picks });
    await letOthersRun();
  }

  await saveBatches(ctx, batches);
  await requeue(ctx, batches);
  await dropFromQueue(ctx, notApproved);
}
