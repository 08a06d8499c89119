import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const MATCH = '/member/match/match-Hana';
const BANNER_GONE_MS = 10_000;

const notice = (kind, matchId = 'match-Hana') => ({
  id: `notice-${kind}`,
  kind,
  matchId,
  title: `Title of ${kind}`,
  body: `Body of ${kind}`,
  createdAt: hoursFromNow(0),
});

function buildNotifier({ token = null } = {}) {
  const notifier = {
    getToken: async () => token,
    requestPermission: jest.fn(async () => Boolean((token = 'push-token'))),
    onReceive(handler) {
      notifier.push = (pushed) => act(async () => handler(pushed));
      return () => {};
    },
  };
  return notifier;
}

async function openApp({ url = '/member/today', stored = [], notifier } = {}) {
  const unread = new Map(stored.map((one) => [one.id, one]));
  const rendered = await renderApp({
    url,
    services: { notifier },
    routes: {
      'GET /matches': { matches: [buildMatch()] },
      'GET /matches/match-Hana': buildMatch(),
      'GET /notices': () => ({ notices: [...unread.values()] }),
      'POST /notices/read': ({ body }) => body.ids.forEach((id) => unread.delete(id)),
      'PUT /me/push-token': {},
    },
  });
  await passTime(50);
  return { ...rendered, unread };
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime(50);
}

test('a notice that comes three ways shows one banner, and none at the next opening', async () => {
  const notifier = buildNotifier({ token: 'push-token' });
  const { server, app, unread } = await openApp({ notifier });
  const card = notice('card_received');

  await notifier.push(card);
  expect(await screen.findByText(card.body)).toBeOnTheScreen();
  await passTime(BANNER_GONE_MS);

  unread.set(card.id, card);
  await server.emit('notice:new', card);
  await passTime(50);
  expect(screen.queryByText(card.body)).toBeNull();

  app.unmount();
  await openApp({ url: '/member/matches', stored: [card] });
  expect(screen.queryByText(card.body)).toBeNull();
  expect(screen.getByText('With Hana')).toBeOnTheScreen();
});

test.each([
  [notice('card_answered'), MATCH],
  [notice('proposal_received'), `${MATCH}/date`],
  [notice('date_cancelled', 'ended-match'), '/member/today'],
  [notice('content_removed', null), '/account/settings'],
])('with no Notifier, banner %# leads to its screen and is marked read', async (sent, pathname) => {
  const { server, app, unread } = await openApp();
  unread.set(sent.id, sent);
  await server.emit('notice:new', sent);
  await passTime(50);

  await press(new RegExp(sent.title));
  expect(app.getPathname()).toBe(pathname);
  expect(unread.size).toBe(0);
});

test.each([
  { kind: 'card_received', url: MATCH, showsBanner: false, waits: false },
  { kind: 'card_received', url: `${MATCH}?tab=chat`, showsBanner: true, waits: true },
  { kind: 'booking_failed', url: `${MATCH}/date`, showsBanner: true, waits: false },
  { kind: 'match_created', url: '/member/matches', showsBanner: false, waits: true },
])(
  '$kind at $url: banner $showsBanner, unread $waits',
  async ({ kind, url, showsBanner, waits }) => {
    const { unread } = await openApp({ url, stored: [notice(kind)] });
    expect(Boolean(screen.queryByText(`Title of ${kind}`))).toBe(showsBanner);
    expect(unread.size > 0).toBe(waits);
  },
);

test('several share a banner that opens the list, where each can be dismissed', async () => {
  const stored = ['card_received', 'card_answered', 'match_expiring'].map((kind) => notice(kind));
  const { unread } = await openApp({ stored });
  await press(/And 2 more/);
  await press('Show 1 more');
  await press('Dismiss: Title of match_expiring');

  expect(screen.getAllByText('With Hana')).toHaveLength(2);
  expect([...unread.keys()]).toEqual(['notice-card_received', 'notice-card_answered']);
});

test.each([
  ['Turn on notifications', [{ token: 'push-token' }]],
  ['Not now', []],
])('permission is explained first and asked once: %s', async (answer, registered) => {
  const notifier = buildNotifier();
  const tokensSentTo = ({ server }) => server.callsTo('PUT /me/push-token').map(({ body }) => body);

  const first = await openApp({ notifier });
  expect(notifier.requestPermission).not.toHaveBeenCalled();
  await press(answer);
  await passTime(50);
  expect(tokensSentTo(first)).toEqual(registered);

  first.app.unmount();
  const second = await openApp({ notifier });
  expect(screen.queryByText('Don’t miss a match')).toBeNull();
  expect(tokensSentTo(second)).toEqual(registered);
  expect(notifier.requestPermission).toHaveBeenCalledTimes(registered.length);
});
