const STATUSES = {
  invited: {
    tone: 'accent',
    icon: 'mail-open-outline',
    title: 'You’re invited',
    explain: ({ partner, bookingAvailable }) =>
      `${partner.nickname} would like to meet.${bookingAvailable ? ' Accept, and we’ll book the table.' : ''}`,
  },
  proposed: {
    tone: 'accent',
    icon: 'paper-plane-outline',
    title: 'Proposal sent',
    explain: ({ partner }) => `We’ll tell you as soon as ${partner.nickname} replies.`,
  },
  booking: {
    tone: 'accent',
    icon: 'hourglass-outline',
    title: 'Booking your table',
    explain: () => 'This takes two minutes at most. You can leave, and we’ll tell you how it went.',
  },
  confirmed: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Table confirmed',
    explain: ({ partner }) => `A table for two is booked for you and ${partner.nickname}.`,
  },
  accepted: {
    tone: 'success',
    icon: 'heart-outline',
    title: 'It’s a date',
    explain: ({ partner }) => `You and ${partner.nickname} have agreed to meet.`,
  },
  booking_failed: {
    isOver: true,
    tone: 'error',
    icon: 'alert-circle-outline',
    title: 'Booking failed',
    explain: () => 'We couldn’t book this table. There’s still time to pick another place.',
  },
  declined: {
    isOver: true,
    tone: 'warning',
    icon: 'calendar-clear-outline',
    title: 'Proposal declined',
    explain: ({ partner, proposal }) =>
      `This plan didn’t suit ${proposal.mine ? partner.nickname : 'you'}. Another time or place might.`,
  },
  cancelled: {
    isOver: true,
    tone: 'warning',
    icon: 'close-circle-outline',
    title: 'Plan cancelled',
    explain: () => 'This won’t go ahead, but you’re still matched.',
  },
  past: {
    isOver: true,
    tone: 'accent',
    icon: 'moon-outline',
    title: 'Your last date',
    explain: () => 'We hope it’s one to remember. Your cards and chat stay open.',
  },
};

function statusKey({ state, mine, past }) {
  if (state === 'proposed' && !mine) return 'invited';
  return past && !STATUSES[state].isOver ? 'past' : state;
}

/** How a match's latest proposal looks and reads, and whether it `isOver`. Null if it has none. */
export function dateStatus(match) {
  if (!match.proposal) return null;
  const { explain, ...look } = STATUSES[statusKey(match.proposal)];
  return { ...look, message: explain(match) };
}

export const proposeLabel = ({ proposal }) =>
  proposal?.state === 'booking_failed' ? 'Pick another place' : 'Propose date';

/** What a free member is told in place of a way to propose. */
export function whoCanPropose({ partner, partnerPaid, proposal }) {
  const task = proposal?.state === 'booking_failed' ? 'pick another place' : 'propose a date';
  return partnerPaid
    ? `${partner.nickname} can ${task}. With a membership, so can you.`
    : `One of you needs a membership to ${task}.`;
}
