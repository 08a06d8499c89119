export const addressOf = (card, partner) => `${card.mine ? 'For' : 'From'} ${partner.nickname}`;

/** What sending a card would be, after these. */
export function sendLabel(cards) {
  if (cards.length === 0) return 'Send a question card';
  return cards.at(-1).mine ? 'Send another card' : 'Send a card back';
}
