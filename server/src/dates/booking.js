import { Op } from 'sequelize';
import { announce, reopenMatch, withMatchLocked } from '../matches/matches.js';
import { later, MINUTE, SECOND } from '../platform/time.js';
import { membersOf } from '../policies/matchState.js';
import { tellOfDate } from './dateNotices.js';
import { stateAt } from './proposalState.js';

/**
 * @typedef {object} BookingService
 * @property {(proposalId: string, table: object) => Promise<object>} book Asks for the table
 *   `{ placeId, startAt, partySize }`. Resolves to `{ status: 'confirmed', bookingRef }` or
 *   `{ status: 'refused' }`. The same id never books twice, so it is asked until it answers.
 * @property {(bookingRef: string) => Promise<void>} cancel Releases a table. Safe to repeat.
 */

const TIME_TO_BOOK = 120 * SECOND;
const ASK_AGAIN_WHILE_BOOKING = 30 * SECOND;
const ASK_AGAIN_AFTERWARDS = 15 * MINUTE;

const withProposalLocked = (ctx, { id, matchId }, work) =>
  withMatchLocked(ctx, matchId, async (match) =>
    work(await ctx.db.DateProposal.findByPk(id), match),
  );

/** The fields that put an accepted proposal into `booking`, with its jobs queued. */
export async function startBooking({ clock, jobs }, proposal) {
  await jobs.add('askBookingService', { id: proposal.id });
  for (const delayMs of [ASK_AGAIN_WHILE_BOOKING, TIME_TO_BOOK]) {
    await jobs.add('chaseBookings', {}, { delayMs: delayMs + SECOND / 2 });
  }
  return {
    state: 'booking',
    bookingDeadline: later(clock.now(), TIME_TO_BOOK),
    askAgainAt: later(clock.now(), ASK_AGAIN_WHILE_BOOKING),
  };
}

async function endBooking(ctx, proposal, match, state) {
  await proposal.update({ state });
  if (state === 'booking_failed') await reopenMatch(ctx, match);
  await announce(ctx, match, 'booking:updated', { proposalId: proposal.id, state });
  const kind = state === 'confirmed' ? 'booking_confirmed' : 'booking_failed';
  await tellOfDate(ctx, match, membersOf(match), kind);
}

/** Writes down a time-out that has already happened. Call with the match locked. */
export async function failIfOverdue(ctx, proposal, match) {
  if (proposal.state !== 'booking' || stateAt(proposal, ctx.clock.now()) === 'booking') return;
  await endBooking(ctx, proposal, match, 'booking_failed');
}

/** Has the table given back. Call with the match locked, once the date is off. */
export async function releaseTable({ clock, jobs }, proposal) {
  await proposal.update({ askAgainAt: later(clock.now(), ASK_AGAIN_AFTERWARDS) });
  await jobs.add('askBookingService', { id: proposal.id });
}

const recordAnswer = (ctx, asked, answer) =>
  withProposalLocked(ctx, asked, async (proposal, match) => {
    const isRepeat = !proposal.askAgainAt || proposal.bookingRef;
    if (isRepeat) return;
    const bookingRef = answer.status === 'confirmed' ? answer.bookingRef : null;
    await proposal.update({ askAgainAt: null, bookingRef });
    await failIfOverdue(ctx, proposal, match);

    if (proposal.state === 'booking') {
      await endBooking(ctx, proposal, match, bookingRef ? 'confirmed' : 'booking_failed');
    } else if (bookingRef) {
      await releaseTable(ctx, proposal);
    }
  });

async function askForTable(ctx, proposal) {
  const { id, placeId, startAt, partySize } = proposal;
  const answer = await ctx.booking.book(id, { placeId, startAt, partySize });
  if (!ctx.stopping.aborted) await recordAnswer(ctx, proposal, answer);
}

async function askToRelease({ booking }, proposal) {
  await booking.cancel(proposal.bookingRef);
  await proposal.update({ askAgainAt: null });
}

/**
 * A job that does not wait for the answer, which may never come. If there is none, or this
 * process stops first, `chaseBookings` asks again.
 */
export async function askBookingService(ctx, { id }) {
  const proposal = await ctx.db.DateProposal.findByPk(id);
  if (!proposal.askAgainAt) return;
  const ask = proposal.bookingRef ? askToRelease : askForTable;
  ask(ctx, proposal).catch((err) => ctx.log.warn({ err }, 'the booking service did not answer'));
}

// Asking goes on after a time-out or a cancellation: only an answer shows whether a table is
// being held, and so whether there is one to release.
async function askAgainIfDue({ clock, jobs }, proposal) {
  const now = clock.now();
  if (!proposal.askAgainAt || proposal.askAgainAt > now) return;
  if (proposal.startAt <= now) {
    await proposal.update({ askAgainAt: null });
    return;
  }
  const wait = proposal.state === 'booking' ? ASK_AGAIN_WHILE_BOOKING : ASK_AGAIN_AFTERWARDS;
  await proposal.update({ askAgainAt: later(now, wait) });
  await jobs.add('askBookingService', { id: proposal.id });
}

export async function chaseBookings(ctx) {
  const passed = { [Op.lte]: ctx.clock.now() };
  const due = await ctx.db.DateProposal.findAll({
    where: { [Op.or]: [{ state: 'booking', bookingDeadline: passed }, { askAgainAt: passed }] },
    attributes: ['id', 'matchId'],
  });
  for (const row of due) {
    await withProposalLocked(ctx, row, async (proposal, match) => {
      await failIfOverdue(ctx, proposal, match);
      await askAgainIfDue(ctx, proposal);
    });
  }
}
