import { Op } from 'sequelize';
import { cardTurns } from '../cards/turns.js';
import { unreadCounts } from '../chat/messages.js';
import { presentProposal } from '../dates/presenters.js';
import { latestProposals } from '../dates/proposals.js';
import { isComing } from '../dates/proposalState.js';
import { paidAmong } from '../membership/membership.js';
import { DAY, earlier } from '../platform/time.js';
import { involving, partnerOf } from '../policies/matchState.js';
import { loadMembers } from '../profiles/members.js';
import { presentProfile } from '../profiles/presenters.js';

const RECENTLY = 30 * DAY;

/** Live matches as one member sees them, with what they may do. Five queries for any number. */
export async function matchOverviews(ctx, userId, matches) {
  if (matches.length === 0) return [];
  const matchIds = matches.map(({ id }) => id);
  const memberIds = [userId, ...matches.map((match) => partnerOf(match, userId))];
  const [members, paid, cardTurnIn, unreadIn, proposalIn] = await Promise.all([
    loadMembers(ctx, memberIds),
    paidAmong(ctx, memberIds),
    cardTurns(ctx, userId, matchIds),
    unreadCounts(ctx, userId, matchIds),
    latestProposals(ctx, matchIds),
  ]);
  const now = ctx.clock.now();

  return matches.map((match) => {
    const partner = members.get(partnerOf(match, userId));
    const partnerAvailable = partner.status === 'approved';
    const { turn, maySend } = cardTurnIn(match.id);
    const stored = proposalIn(match.id);
    const proposal = stored ? presentProposal(stored, userId, now) : null;
    const unreadCount = unreadIn(match.id);
    return {
      id: match.id,
      state: match.state,
      createdAt: match.createdAt,
      dateDeadline: match.dateDeadline,
      seen: match.seenBy.includes(userId),
      partner: presentProfile(partner, { viewer: members.get(userId), now }),
      partnerAvailable,
      partnerPaid: paid.has(partner.id),
      cardTurn: turn,
      unreadCount,
      proposal,
      bookingAvailable: Boolean(ctx.booking),
      needsAttention:
        turn === 'answer' || Boolean(proposal?.can.reply) || (paid.has(userId) && unreadCount > 0),
      can: {
        sendCard: partnerAvailable && maySend,
        chat: paid.has(userId),
        propose: partnerAvailable && paid.has(userId) && !isComing(stored, now),
      },
    };
  });
}

/** Just enough to report someone afterwards. It never says how or by whom a match was ended. */
export async function recentlyEndedMatches(ctx, userId) {
  const now = ctx.clock.now();
  const recently = { [Op.gt]: earlier(now, RECENTLY), [Op.lte]: now };
  const ended = { [Op.or]: [{ endedAt: recently }, { state: 'active', dateDeadline: recently }] };
  const matches = await ctx.db.Match.findAll({
    where: { [Op.and]: [involving(userId), ended] },
    raw: true,
  });
  const members = await loadMembers(
    ctx,
    matches.map((match) => partnerOf(match, userId)),
  );

  return matches
    .map((match) => {
      const id = partnerOf(match, userId);
      const partner = members.get(id);
      const isHidden = !partner || partner.status === 'expelled' || partner.status === 'left';
      return {
        id: match.id,
        endedAt: match.endedAt ?? match.dateDeadline,
        partner: { id, nickname: isHidden ? null : partner.nickname },
      };
    })
    .sort((one, other) => other.endedAt - one.endedAt);
}
