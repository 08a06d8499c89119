import { fireEvent, screen } from '@testing-library/react-native';

import { BURST_INTERVAL_MS } from '@/src/api/socket';

import { buildMatch, hoursFromNow } from './fixtures';
import { passTime, renderApp } from './renderApp';

export const MATCH = '/matches/match-Hana';
export const MATCH_SCREEN = '/member/match/match-Hana';
export const PAID = { can: { sendCard: true, chat: true, propose: true } };

export const buildCard = (overrides) => ({
  id: 'card-1',
  state: 'sent',
  mine: false,
  questions: ['Which trail?', 'Which skill?', 'Which pasta?'],
  tags: ['In common · Hiking', 'Work', 'Italian'],
  answers: null,
  regenerated: false,
  ...overrides,
});

export const buildRestaurant = (name = 'Trattoria Sole', overrides) => ({
  placeId: name,
  name,
  address: '2-4-1 Ebisu',
  area: { key: 'ebisu', label: 'Ebisu' },
  cuisine: { key: 'italian', label: 'Italian' },
  rating: 4.3,
  photoUrl: null,
  timeZone: 'Asia/Tokyo',
  sample: false,
  openNow: true,
  likedBy: [],
  ...overrides,
});

export const buildProposal = (state, overrides) => ({
  id: 'proposal-1',
  state,
  mine: false,
  restaurant: buildRestaurant(),
  startAt: hoursFromNow(30),
  past: false,
  bookingDeadline: null,
  bookingRef: null,
  can: {},
  ...overrides,
});

/**
 * Opens a screen under the match with Hana. The server answers from `held.match` and `held.cards`;
 * `change` replaces either and tells the app, as the real server would.
 */
export async function openMatch(path, { match, cards = [], routes } = {}) {
  const held = { match, cards };
  const opened = await renderApp({
    url: MATCH_SCREEN + path,
    routes: {
      'GET /matches': () => ({ matches: [buildMatch('Hana', held.match)] }),
      [`GET ${MATCH}`]: () => buildMatch('Hana', held.match),
      [`GET ${MATCH}/questions`]: () => ({ cards: held.cards, maxAnswerLength: 200 }),
      ...routes,
    },
  });

  async function change(changes) {
    Object.assign(held, changes);
    await opened.server.emit('match:updated', { matchId: 'match-Hana' });
    await passTime(BURST_INTERVAL_MS + 50);
  }

  await passTime(50);
  return { ...opened, held, change };
}

export const button = (name) => screen.getByRole('button', { name });

export async function press(name) {
  fireEvent.press(button(name));
  // One round for the action, and one for whatever the next screen loads.
  await passTime(50);
  await passTime(50);
}
