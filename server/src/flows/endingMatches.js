import { Op } from 'sequelize';
import { cancelComingDate } from '../dates/proposals.js';
import { lockPair } from '../matches/createMatch.js';
import { announce, findLiveMatch, withMatchLocked } from '../matches/matches.js';
import { retractNotices } from '../notices/notify.js';
import { involving, isLive, LIVE_STATES, pairOf, partnerOf } from '../policies/matchState.js';

/** Call with the match locked. `endedBy` is the member who chose it, if one did. */
async function endMatch(ctx, match, state, endedBy) {
  const now = ctx.clock.now();
  const hasExpired = !isLive(match, now);
  await match.update(
    hasExpired ? { state: 'expired', endedAt: match.dateDeadline } : { state, endedAt: now },
  );
  await retractNotices(ctx, { matchId: match.id, kind: { [Op.ne]: 'date_cancelled' } });
  await cancelComingDate(ctx, match, endedBy);
  await announce(ctx, match, 'match:updated');
}

const lockOpenMatches = ({ db }, where) =>
  db.Match.findAll({
    where: { ...where, state: LIVE_STATES },
    order: ['id'],
    lock: 'NO KEY UPDATE',
  });

/** Keeps two members apart for good, and ends their match. Call with the pair locked. */
export async function separate(ctx, userId, otherId, state) {
  const pair = pairOf(userId, otherId);
  await ctx.db.Block.bulkCreate([pair], { ignoreDuplicates: true });
  for (const match of await lockOpenMatches(ctx, pair)) await endMatch(ctx, match, state, userId);
}

export function unmatch(ctx, userId, matchId) {
  return ctx.db.transaction(async () => {
    const match = await findLiveMatch(ctx, userId, matchId);
    const otherId = partnerOf(match, userId);
    await lockPair(ctx, userId, otherId);
    await separate(ctx, userId, otherId, 'unmatched');
  });
}

export async function closeMatchesOf(ctx, userId) {
  for (const match of await lockOpenMatches(ctx, involving(userId))) {
    await endMatch(ctx, match, 'closed');
  }
}

/** A suspension may be lifted, so the matches stay; the dates cannot wait for that. */
export async function pauseMatchesOf(ctx, userId) {
  for (const match of await lockOpenMatches(ctx, involving(userId))) {
    await cancelComingDate(ctx, match);
    await announce(ctx, match, 'match:updated');
  }
}

export async function expireMatches(ctx) {
  const due = await ctx.db.Match.findAll({
    where: { state: 'active', dateDeadline: { [Op.lte]: ctx.clock.now() } },
    attributes: ['id'],
  });
  for (const { id } of due) {
    await withMatchLocked(ctx, id, async (match) => {
      const stillDue = match.state === 'active' && !isLive(match, ctx.clock.now());
      if (stillDue) await endMatch(ctx, match, 'expired');
    });
  }
}
