import { isLive, pairOf } from './matchState.js';
import { isShownToday } from './shownInPicks.js';

/** A member is seen by themselves, by reviewers, by a live match and in today's picks. */
export async function maySeeMember(ctx, viewer, memberId) {
  if (viewer?.id === memberId) return true;
  if (viewer?.status !== 'approved') return false;
  if (viewer.role === 'reviewer') return true;

  const [relation] = await ctx.db.query(
    `SELECT users.status, matches.state, matches.date_deadline AS "dateDeadline"
       FROM users
       LEFT JOIN matches ON (user_a, user_b) = ($userA, $userB) AND state IN ('active', 'date_set')
      WHERE users.id = $memberId
        AND NOT EXISTS (SELECT FROM blocks WHERE (user_a, user_b) = ($userA, $userB))`,
    { memberId, ...pairOf(viewer.id, memberId) },
  );
  if (!relation) return false;
  if (isLive(relation, ctx.clock.now())) return true;
  return relation.status === 'approved' && isShownToday(ctx, viewer.id, memberId);
}
