import { forbidden } from '../platform/errors.js';
import { loadMembers } from '../profiles/members.js';
import { generateBatches } from './generateBatches.js';
import { loadSchedules } from './history.js';
import { presentToday } from './presenters.js';
import { lockMember } from './queue.js';

const isCurrent = (batch, now) => Boolean(batch) && batch.expiresAt > now;

/** Without anyone who has been blocked since it was made. */
async function loadLatestBatch({ db }, userId) {
  const [batch] = await db.query(
    `SELECT day::text, expires_at AS "expiresAt", to_json(ARRAY(
              SELECT json_build_object('id', id, 'candidateId', candidate_id, 'action', action)
                FROM daily_picks
               WHERE user_id = $1 AND day = batch.day
                 AND NOT EXISTS (SELECT FROM blocks WHERE user_a = least($1, candidate_id)
                                                      AND user_b = greatest($1, candidate_id))
               ORDER BY id)) AS picks
       FROM pick_batches AS batch
      WHERE user_id = $1
      ORDER BY batch.day DESC LIMIT 1`,
    [userId],
  );
  return batch;
}

function generateOnOpening(ctx, userId, now) {
  return ctx.db.transaction(async () => {
    await lockMember(ctx, userId);
    // The run or another opening may have made it while this one waited for the lock.
    const [schedule] = await loadSchedules(ctx, [userId]);
    if (!isCurrent(schedule.previous, now)) await generateBatches(ctx, [schedule], now);
    return loadLatestBatch(ctx, userId);
  });
}

/** The member's current picks, made on the spot if the 05:00 run has not reached them. */
export async function openToday(ctx, userId) {
  const now = ctx.clock.now();
  const latest = await loadLatestBatch(ctx, userId);
  const batch = isCurrent(latest, now) ? latest : await generateOnOpening(ctx, userId, now);
  if (!isCurrent(batch, now)) throw forbidden('not_approved', 'Picks are for approved members.');

  const members = await loadMembers(ctx, [userId, ...batch.picks.map((pick) => pick.candidateId)]);
  const picks = batch.picks
    .map((pick) => ({ ...pick, candidate: members.get(pick.candidateId) }))
    .filter(({ candidate }) => candidate?.status === 'approved');
  return presentToday({ ...batch, picks }, { viewer: members.get(userId), now });
}
