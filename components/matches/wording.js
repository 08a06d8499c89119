const CARD_TURNS = {
  answer: 'Your turn to answer a card',
  wait: 'Their turn to answer',
  start: 'Send your first question card',
  send: 'Answers are in. Send another?',
};

/** One line on whose turn it is, with the most pressing thing first. */
export function nextMove({ partnerAvailable, proposal, cardTurn, unreadCount, can }) {
  if (!partnerAvailable) return 'Not available right now';
  if (proposal?.can.reply) return 'Your turn: you’re invited';
  if (proposal?.state === 'booking_failed') return 'Booking failed. Pick another place';
  if (cardTurn === 'answer') return CARD_TURNS.answer;
  if (unreadCount > 0 && can.chat) return unreadCount === 1 ? 'New message' : 'New messages';
  if (proposal?.can.withdraw) return 'Their turn to reply to your proposal';
  return CARD_TURNS[cardTurn];
}

/** Never says why. */
export const describeAbsence = ({ nickname }) => ({
  tone: 'warning',
  icon: 'pause-circle-outline',
  title: `${nickname} isn’t available right now`,
  message: 'Cards, chat and date plans are paused. If they’re back in time, you can carry on.',
});
