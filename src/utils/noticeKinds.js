import { matchPath } from './matches';

const MATCH = { under: [] };
const QUESTIONS = { under: [], tab: 'questions' };
const DATE = { under: ['date'] };

const KINDS = {
  match_expiring: { icon: 'hourglass', tone: 'warning', screen: MATCH },
  card_received: { icon: 'albums', screen: QUESTIONS },
  card_answered: { icon: 'albums', screen: QUESTIONS },
  proposal_received: { icon: 'restaurant', screen: DATE },
  proposal_declined: { icon: 'calendar', screen: DATE },
  proposal_accepted: { icon: 'heart', screen: DATE },
  date_unreserved: { icon: 'heart', tone: 'warning', screen: DATE },
  booking_confirmed: { icon: 'checkmark-circle', tone: 'success', screen: DATE, isResult: true },
  booking_failed: { icon: 'alert-circle', tone: 'error', screen: DATE, isResult: true },
  date_cancelled: { icon: 'close-circle', tone: 'error', screen: DATE, outlivesMatch: true },
  content_removed: { icon: 'shield', tone: 'warning', href: '/account/settings' },
};

// An installed app can be older than the server, and so meet a kind that it does not know.
export const kindOf = ({ kind }) => ({
  icon: 'notifications',
  tone: 'accent',
  screen: MATCH,
  ...KINDS[kind],
});

const pathOf = (notice) => matchPath({ id: notice.matchId }, ...kindOf(notice).screen.under);

/** Where a notice leads, or nothing if its match is no longer among the live `matches`. */
export function destinationOf(notice, matches) {
  const { href, screen, outlivesMatch } = kindOf(notice);
  if (!notice.matchId) return href;
  if (outlivesMatch && !matches?.some(({ id }) => id === notice.matchId)) return undefined;
  return screen.tab ? `${pathOf(notice)}?tab=${screen.tab}` : pathOf(notice);
}

/** Whether the screen that is open already shows what the notice says. */
export function isAboutScreen(notice, pathname, openTab = QUESTIONS.tab) {
  const { tab = openTab } = kindOf(notice).screen;
  return pathname === pathOf(notice) && tab === openTab;
}
