const FIXED_STATES = ['accepted', 'booking', 'confirmed'];

/** Deadlines hold from their instant, whether or not the change has been written yet. */
export function stateAt({ state, startAt, bookingDeadline }, now) {
  if (state === 'booking' && bookingDeadline <= now) return 'booking_failed';
  if (state === 'proposed' && startAt <= now) return 'cancelled';
  return state;
}

export const isFixed = (proposal, now) => FIXED_STATES.includes(stateAt(proposal, now));

/** Proposed or fixed, and still ahead. A match has at most one such proposal: its latest. */
export const isComing = (proposal, now) =>
  Boolean(proposal) &&
  proposal.startAt > now &&
  (proposal.state === 'proposed' || isFixed(proposal, now));
