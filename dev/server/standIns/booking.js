import { randomBytes } from 'node:crypto';
import { later, SECOND } from '../../../server/src/platform/time.js';

/** A booking service that answers after `delayMs` on the handed-in clock, or never. */
export function createBooking(clock) {
  const answers = new Map();

  async function answer(proposalId) {
    const { mode, delayMs } = booking;
    if (mode === 'silent') return new Promise(() => {});
    await clock.reach(later(clock.now(), delayMs));
    if (mode === 'fail') return { status: 'refused' };
    const bookingRef = `SMR-${randomBytes(4).toString('hex').toUpperCase()}`;
    booking.tables.set(bookingRef, proposalId);
    return { status: 'confirmed', bookingRef };
  }

  const booking = {
    modes: {
      confirm: 'Confirms after the delay',
      fail: 'Has no table, after the delay',
      silent: 'Never answers',
    },
    mode: 'confirm',
    delayMs: 5 * SECOND,
    /** Proposal ids by booking reference, for the tables that are held now. */
    tables: new Map(),
    wasAsked: (proposalId) => answers.has(proposalId),

    book(proposalId) {
      if (!answers.has(proposalId)) answers.set(proposalId, answer(proposalId));
      return answers.get(proposalId);
    },

    async cancel(bookingRef) {
      booking.tables.delete(bookingRef);
    },
  };
  return booking;
}
