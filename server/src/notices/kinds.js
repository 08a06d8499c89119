/** What a member can switch off in Settings. */
export const TOPICS = {
  matches: { label: 'Matches', hint: 'New matches, and ones about to expire' },
  cards: { label: 'Question cards', hint: 'Cards for you, and answers to yours' },
  dates: { label: 'Dates', hint: 'Proposals, replies and confirmed tables' },
};

const notice = (topic, title, body) => ({ topic, title, body });

// Notices name nobody and quote nothing, because they show on locked screens. Those with no
// topic cannot be switched off: missing one could leave someone waiting at a restaurant.
export const KINDS = {
  match_created: notice(
    'matches',
    'It’s a match',
    'You both want a date. You have 48 hours to fix one.',
  ),
  match_expiring: notice(
    'matches',
    'A match expires soon',
    'Less than six hours are left to fix a date.',
  ),
  card_received: notice('cards', 'Three questions for you', 'Your match sent you a question card.'),
  card_answered: notice('cards', 'Your card was answered', 'See what your match said.'),
  proposal_received: notice('dates', 'You’re invited', 'Your match proposed a time and a place.'),
  proposal_declined: notice('dates', 'That plan didn’t suit', 'Try another time or place.'),
  proposal_accepted: notice(
    'dates',
    'It’s a date',
    'Your match said yes. We’re booking the table.',
  ),
  date_unreserved: notice(
    null,
    'It’s a date',
    'No table is reserved. Please reserve one yourselves.',
  ),
  booking_confirmed: notice('dates', 'Your table is booked', 'Your booking reference is ready.'),
  booking_failed: notice(null, 'We couldn’t book that table', 'Please pick another place.'),
  date_cancelled: notice(null, 'Your date is cancelled', 'It won’t go ahead as planned.'),
  content_removed: notice(
    null,
    'We removed something you posted',
    'It broke the house rules, which you can read in Settings.',
  ),
};

export function presentNotice({ id, kind, matchId, createdAt }) {
  const { title, body } = KINDS[kind];
  return { id, kind, title, body, matchId, createdAt };
}
