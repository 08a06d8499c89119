import { actInMatch, announce, reopenMatch } from '../matches/matches.js';
import { retractNotices } from '../notices/notify.js';
import { conflict, forbidden, invalid, notFound } from '../platform/errors.js';
import { DAY, HOUR, later } from '../platform/time.js';
import { membersOf, partnerOf } from '../policies/matchState.js';
import { failIfOverdue, releaseTable, startBooking } from './booking.js';
import { tellOfDate } from './dateNotices.js';
import { isOpenAt } from './openingHours.js';
import { isComing, isFixed, stateAt } from './proposalState.js';

export const proposalWindow = (now) => ({
  earliest: later(now, 2 * HOUR),
  latest: later(now, 14 * DAY),
});

const latestProposal = ({ db }, matchId) =>
  db.DateProposal.findOne({ where: { matchId }, order: [['position', 'DESC']] });

export async function latestProposals({ db }, matchIds) {
  const proposals = await db.sequelize.query(
    `SELECT DISTINCT ON (match_id) * FROM date_proposals
      WHERE match_id = ANY($1) ORDER BY match_id, position DESC`,
    { bind: [matchIds], model: db.DateProposal, mapToModel: true, raw: true },
  );
  const byMatch = new Map(proposals.map((proposal) => [proposal.matchId, proposal]));
  return (matchId) => byMatch.get(matchId);
}

const announceProposal = (ctx, match, { id, state }) =>
  announce(ctx, match, 'proposal:updated', { proposalId: id, state });

function requireBookable(restaurant, startAt, now) {
  const { earliest, latest } = proposalWindow(now);
  if (!restaurant) throw invalid('unknown_place', 'That restaurant isn’t listed.', 'placeId');
  if (startAt < earliest)
    throw invalid('too_soon', 'Choose a time at least 2 hours ahead.', 'startAt');
  if (startAt > latest)
    throw invalid('too_far', 'Choose a day within the next 14 days.', 'startAt');
  if (isOpenAt(restaurant, startAt) === false) {
    throw invalid('closed', `${restaurant.name} is closed at that time.`, 'startAt');
  }
}

export function propose(ctx, proposerId, matchId, { placeId, startAt }) {
  return actInMatch(ctx, proposerId, matchId, async (match) => {
    const now = ctx.clock.now();
    const last = await latestProposal(ctx, matchId);
    if (isComing(last, now)) {
      const isRetry =
        last.proposerId === proposerId && last.placeId === placeId && +last.startAt === +startAt;
      if (isRetry) return last;
      throw conflict('proposal_open', 'There is already a date planned or proposed in this match.');
    }

    const restaurant = ctx.restaurants.byId.get(placeId);
    requireBookable(restaurant, startAt, now);
    if (last) await failIfOverdue(ctx, last, match);
    const proposal = await ctx.db.DateProposal.create({
      matchId,
      proposerId,
      placeId,
      restaurant,
      startAt,
      state: 'proposed',
      createdAt: now,
    });
    await announceProposal(ctx, match, proposal);
    await tellOfDate(ctx, match, [partnerOf(match, proposerId)], 'proposal_received');
    return proposal;
  });
}

function actOnProposal(ctx, userId, { id: matchId, proposalId }, act) {
  return actInMatch(ctx, userId, matchId, async (match) => {
    const proposal = await ctx.db.DateProposal.findOne({ where: { id: proposalId, matchId } });
    if (!proposal) throw notFound('proposal');
    await act(proposal, match);
    return proposal;
  });
}

const noLongerOpen = () => conflict('proposal_closed', 'This proposal is no longer open.');

/** Replies are safe to retry: `isDone` tells a repeat of the same reply from a late one. */
const reply = (isDone, act) => (ctx, userId, ids) =>
  actOnProposal(ctx, userId, ids, async (proposal, match) => {
    if (proposal.proposerId === userId) {
      throw forbidden('own_proposal', 'Only your match can reply to your proposal.');
    }
    if (isDone(proposal)) return;
    if (stateAt(proposal, ctx.clock.now()) !== 'proposed') throw noLongerOpen();
    await retractNotices(ctx, { matchId: match.id, kind: ['proposal_received', 'match_expiring'] });
    await act(ctx, proposal, match);
    await announceProposal(ctx, match, proposal);
  });

export const acceptProposal = reply(
  (proposal) => proposal.acceptedAt,
  async (ctx, proposal, match) => {
    const progress = ctx.booking ? await startBooking(ctx, proposal) : { state: 'accepted' };
    await proposal.update({ ...progress, acceptedAt: ctx.clock.now() });
    await match.update({ state: 'date_set' });
    if (ctx.booking) await tellOfDate(ctx, match, [proposal.proposerId], 'proposal_accepted');
    else await tellOfDate(ctx, match, membersOf(match), 'date_unreserved');
  },
);

export const declineProposal = reply(
  (proposal) => proposal.state === 'declined',
  async (ctx, proposal, match) => {
    await proposal.update({ state: 'declined' });
    await tellOfDate(ctx, match, [proposal.proposerId], 'proposal_declined');
  },
);

/** `cancelledBy` is the member who chose to cancel, or null when the service did. */
async function callOff(ctx, proposal, match, cancelledBy) {
  const now = ctx.clock.now();
  const wasFixed = isFixed(proposal, now);
  await proposal.update({ state: 'cancelled', cancelledAt: now, cancelledBy });
  await announceProposal(ctx, match, proposal);
  await retractNotices(ctx, {
    matchId: match.id,
    kind: ['proposal_received', 'proposal_accepted', 'date_unreserved', 'booking_confirmed'],
  });
  if (!wasFixed) return;

  if (proposal.bookingRef) await releaseTable(ctx, proposal);
  await reopenMatch(ctx, match);
  const others = membersOf(match).filter((userId) => userId !== cancelledBy);
  await tellOfDate(ctx, match, others, 'date_cancelled');
}

/** The proposer withdraws a proposal; either member cancels a fixed date. */
export const cancelProposal = (ctx, userId, ids) =>
  actOnProposal(ctx, userId, ids, async (proposal, match) => {
    if (proposal.state === 'cancelled') return;
    if (!isComing(proposal, ctx.clock.now())) throw noLongerOpen();
    if (proposal.state === 'proposed' && proposal.proposerId !== userId) {
      throw forbidden('not_your_proposal', 'You can accept or decline this proposal.');
    }
    await callOff(ctx, proposal, match, userId);
  });

/** For when a match ends or a member is suspended. Call with the match locked. */
export async function cancelComingDate(ctx, match, cancelledBy = null) {
  const proposal = await latestProposal(ctx, match.id);
  if (proposal) await failIfOverdue(ctx, proposal, match);
  if (isComing(proposal, ctx.clock.now())) await callOff(ctx, proposal, match, cancelledBy);
}
