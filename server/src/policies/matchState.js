import { Op } from 'sequelize';

export const LIVE_STATES = ['active', 'date_set'];

/** A deadline holds from its instant, whether or not the expiry has been written yet. */
export const isLive = ({ state, dateDeadline }, now) =>
  state === 'date_set' || (state === 'active' && dateDeadline > now);

export const membersOf = (match) => [match.userA, match.userB];

export const partnerOf = (match, userId) => (match.userA === userId ? match.userB : match.userA);

/** Matches and blocks store a pair once, lower id first. */
export function pairOf(oneId, otherId) {
  const [userA, userB] = [oneId, otherId].sort();
  return { userA, userB };
}

export const involving = (userId) => ({ [Op.or]: [{ userA: userId }, { userB: userId }] });

export async function liveMatchesOf({ db, clock }, userId) {
  const matches = await db.Match.findAll({
    where: { ...involving(userId), state: LIVE_STATES },
    order: [['createdAt', 'DESC'], 'id'],
    raw: true,
  });
  return matches.filter((match) => isLive(match, clock.now()));
}

/** Tells everyone in a member's live matches that something they show of that member changed. */
export async function refreshMatchesOf(ctx, userId) {
  for (const match of await liveMatchesOf(ctx, userId)) {
    await ctx.hub.publish(membersOf(match), 'match:updated', { matchId: match.id });
  }
}
