import { createMatch, lockPair } from '../matches/createMatch.js';
import { retractNotices } from '../notices/notify.js';
import { conflict, gone, notFound } from '../platform/errors.js';
import { isLive, pairOf } from '../policies/matchState.js';

/** How things stand between the two. Read it with the pair locked. */
async function loadStanding({ db }, { id, userId, candidateId }) {
  const [{ decided, isBlocked, ...match }] = await db.query(
    `SELECT action AS decided, matches.id, state, date_deadline AS "dateDeadline",
            EXISTS (SELECT FROM blocks WHERE (user_a, user_b) = ($userA, $userB)) AS "isBlocked"
       FROM daily_picks
       LEFT JOIN matches ON (user_a, user_b) = ($userA, $userB) AND state IN ('active', 'date_set')
      WHERE daily_picks.id = $id`,
    { id, ...pairOf(userId, candidateId) },
  );
  return { decided, isBlocked, match: match.id && match };
}

/** Also withdraws a want from an earlier day. */
async function recordSkip({ db }, { id, userId, candidateId }) {
  await db.query(
    `WITH withdrawn AS (DELETE FROM likes WHERE from_id = $userId AND to_id = $candidateId)
     UPDATE daily_picks SET action = 'skip' WHERE id = $id`,
    { id, userId, candidateId },
  );
}

/** Leaves a Like, or uses up the pair's Likes if the want is mutual. Returns whether it is. */
async function recordWant({ db, clock }, { id, userId, candidateId }) {
  const [{ isMutual }] = await db.query(
    `WITH theirs AS (
       SELECT FROM likes WHERE from_id = $candidateId AND to_id = $userId
     ), used_up AS (
       DELETE FROM likes
        WHERE (from_id, to_id) IN (($userId, $candidateId), ($candidateId, $userId))
          AND EXISTS (TABLE theirs)
     ), mine AS (
       INSERT INTO likes SELECT $userId, $candidateId, $now WHERE NOT EXISTS (TABLE theirs)
       ON CONFLICT DO NOTHING
     )
     UPDATE daily_picks SET action = 'want' WHERE id = $id
     RETURNING EXISTS (TABLE theirs) AS "isMutual"`,
    { id, userId, candidateId, now: clock.now() },
  );
  return isMutual;
}

/** After long downtime their last match may not be marked expired yet, and would bar a new one. */
async function markExpired(ctx, { id, dateDeadline }) {
  await ctx.db.Match.update({ state: 'expired', endedAt: dateDeadline }, { where: { id } });
  await retractNotices(ctx, { matchId: id });
}

/** Returns the id of the match that the want leads to, if any. */
async function want(ctx, pick, match) {
  // An earlier want of this member's can be returned while today's card is still open.
  if (match && isLive(match, ctx.clock.now())) {
    await ctx.db.DailyPick.update({ action: 'want' }, { where: { id: pick.id } });
    return match.id;
  }
  if (!(await recordWant(ctx, pick))) return null;
  if (match) await markExpired(ctx, match);
  return (await createMatch(ctx, pick.userId, pick.candidateId)).id;
}

/** Wants or skips a pick. The decision is final, and repeating it changes nothing. */
export async function decide(ctx, userId, pickId, action) {
  const pick = await ctx.db.DailyPick.findOne({ where: { id: pickId, userId }, raw: true });
  if (!pick) throw notFound('pick');

  return ctx.db.transaction(async () => {
    const bothApproved = await lockPair(ctx, userId, pick.candidateId);
    const { decided, isBlocked, match } = await loadStanding(ctx, pick);
    const now = ctx.clock.now();

    if (decided === action) {
      const isMatched = action === 'want' && match && isLive(match, now);
      return { action, matchId: isMatched ? match.id : null };
    }
    if (decided !== 'none')
      throw conflict('already_decided', 'You’ve already decided on this pick.');
    if (pick.expiresAt <= now) throw gone('pick_expired', 'This pick has expired.');
    if (!bothApproved || isBlocked) throw notFound('member');

    if (action === 'want') return { action, matchId: await want(ctx, pick, match) };
    await recordSkip(ctx, pick);
    return { action, matchId: null };
  });
}
