import { DAY } from '../platform/time.js';
import { currentPool } from './currentPool.js';
import { generateBatches } from './generateBatches.js';
import { loadSchedules } from './history.js';
import { nextPeriod } from './nextPeriod.js';
import { dropFromQueue, lockDueMembers, requeue } from './queue.js';

export const CHUNK_SIZE = 250;
const ABSENT_AFTER = 7 * DAY;
// A long run is joined by the next minute's, and no more: the other job slots stay free.
const RUNS_PER_PROCESS = 2;

function sortOut(schedules, now) {
  const sorted = { ready: [], early: [], absent: [] };
  for (const schedule of schedules) {
    const { userId, timeZone, joinedAt, lastSeenAt, previous } = schedule;
    // Until a newcomer's first 05:00, their picks wait for them to look.
    const { expiresAt } = previous ?? nextPeriod(joinedAt, timeZone, null);
    if (expiresAt > now) sorted.early.push({ userId, expiresAt });
    else if (now - lastSeenAt >= ABSENT_AFTER) sorted.absent.push(userId);
    else sorted.ready.push(schedule);
  }
  return sorted;
}

/** One transaction, so a crash leaves a chunk either done or still due. Returns its size. */
function runChunk(ctx) {
  return ctx.db.transaction(async () => {
    const now = ctx.clock.now();
    const userIds = await lockDueMembers(ctx, now, CHUNK_SIZE);
    if (userIds.length === 0) return 0;

    const { ready, early, absent } = sortOut(await loadSchedules(ctx, userIds), now);
    await generateBatches(ctx, ready, now);
    await requeue(ctx, early);
    await dropFromQueue(ctx, absent);
    return userIds.length;
  });
}

async function runChunks(ctx) {
  let size = CHUNK_SIZE;
  while (size === CHUNK_SIZE && !ctx.stopping?.aborted) size = await runChunk(ctx);
}

const runsInHand = new WeakMap();

/** Makes the batches of everyone whose 05:00 has passed. Any number of processes can share it. */
export async function runDailyPicks(ctx) {
  const others = runsInHand.get(ctx) ?? 0;
  if (others >= RUNS_PER_PROCESS) return;
  runsInHand.set(ctx, others + 1);
  try {
    // Also when nobody is due, so that no member's first opening has to wait for the pool to load.
    await currentPool(ctx);
    // Two at a time, so that one is ranked while the database reads or writes the other.
    const lanes = [runChunks(ctx), runChunks(ctx)];
    await Promise.all(lanes).finally(() => Promise.allSettled(lanes));
  } finally {
    runsInHand.set(ctx, runsInHand.get(ctx) - 1);
  }
}
