import { notify } from '../notices/notify.js';
import { HOUR, later } from '../platform/time.js';
import { membersOf, pairOf } from '../policies/matchState.js';

const TIME_TO_FIX_A_DATE = 48 * HOUR;

/**
 * Makes everything else that concerns either member wait for this transaction: a want from the
 * other side, a block, a change of status. Returns whether both are approved.
 */
export async function lockPair({ db }, oneId, otherId) {
  const users = await db.query(
    'SELECT status FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE',
    [oneId, otherId],
  );
  return users.length === 2 && users.every(({ status }) => status === 'approved');
}

/** Call with the pair locked, and with no live match between them. */
export async function createMatch(ctx, oneId, otherId) {
  const createdAt = ctx.clock.now();
  const match = await ctx.db.Match.create({
    ...pairOf(oneId, otherId),
    state: 'active',
    createdAt,
    dateDeadline: later(createdAt, TIME_TO_FIX_A_DATE),
  });
  await ctx.hub.publish(membersOf(match), 'match:created', { matchId: match.id });
  await notify(ctx, membersOf(match), 'match_created', match.id);
  return match;
}
