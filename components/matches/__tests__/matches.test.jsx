import { screen } from '@testing-library/react-native';

import { refuse, staySilent } from '@/test/screens/fakeServer';
import { buildMatch, hoursFromNow } from '@/test/screens/fixtures';
import { buildProposal, button, MATCH, openMatch, PAID, press } from '@/test/screens/matchFixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const openList = (matches, routes) =>
  renderApp({ url: '/member/matches', routes: { 'GET /matches': { matches }, ...routes } });

async function loseConnection(server) {
  server.reachable = false;
  await server.closeSocket();
  await passTime(50);
}

test('the list shows whose turn it is, the time left or the date, with what waits on top', async () => {
  await openList([
    buildMatch('Hana', { cardTurn: 'wait' }),
    buildMatch('Mio', { state: 'date_set', proposal: buildProposal('confirmed') }),
    buildMatch('Yui', { cardTurn: 'answer', needsAttention: true, unreadCount: 2 }),
  ]);

  const [first, second, third] = screen.getAllByRole('button', { name: /Hana|Mio|Yui/ });
  expect(first).toHaveTextContent(/Yui.*Your turn to answer/);
  expect(second).toHaveTextContent(/Hana.*Their turn.*47h 59m left/);
  expect(third).toHaveTextContent(/Mio.*Table confirmed/);
  expect(third).not.toHaveTextContent(/left/);
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('a match hides itself at its deadline with no word from the server, unless it has a date', async () => {
  const dateDeadline = hoursFromNow(5 / 3600);
  const { server } = await openList([
    buildMatch('Hana', { dateDeadline }),
    buildMatch('Mio', { dateDeadline, state: 'date_set', proposal: buildProposal('accepted') }),
  ]);
  await loseConnection(server);
  expect(screen.getByText('Hana')).toBeOnTheScreen();

  await passTime(6000);
  expect(screen.queryByText('Hana')).toBeNull();
  expect(screen.getByText('Mio')).toBeOnTheScreen();
});

test('a list that fails to load can be tried again', async () => {
  const { server } = await openList([], { 'GET /matches': refuse(500, 'internal', 'Our fault.') });
  expect(screen.getByText('Our fault.')).toBeOnTheScreen();

  server.routes['GET /matches'] = { matches: [] };
  await press('Try again');
  expect(screen.getByText('No matches just now')).toBeOnTheScreen();
});

test('a match opens from the list without waiting, and is read-only while offline', async () => {
  const { server } = await openList([buildMatch('Hana', PAID)], { [`GET ${MATCH}`]: staySilent });
  await press(/Hana/);
  expect(button('Propose date')).toBeEnabled();

  await loseConnection(server);
  expect(button('Propose date')).toBeDisabled();
  await press(/Hana/);
  expect(screen.getByText(/A trail by day/)).toBeOnTheScreen();
  await press('More');
  expect(button(/Unmatch/)).toBeDisabled();
});

test('a free member is told who can propose, and is led to Membership', async () => {
  const { app, change } = await openMatch('');
  expect(screen.getByText('One of you needs a membership to propose a date.')).toBeOnTheScreen();

  await change({ match: { partnerPaid: true } });
  expect(screen.getByText(/^Hana can propose a date/)).toBeOnTheScreen();
  await press('Upgrade');
  expect(app.getPathname()).toBe('/account/membership');
});

test('nothing is offered while the partner is unavailable', async () => {
  await openMatch('', { match: { partnerAvailable: false, can: { chat: true } } });
  expect(screen.getByText('Hana isn’t available right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send|Propose|Upgrade/ })).toBeNull();
});

test('a link to a match that is over still leads to a report', async () => {
  const { app } = await openMatch('', {
    routes: {
      'GET /matches': { matches: [] },
      [`GET ${MATCH}`]: refuse(410, 'match_ended', 'This match has ended.'),
    },
  });
  await press('Report a problem');
  expect(app.getPathname()).toBe('/member/ended');
});

test('unmatching warns of a fixed date, and shows a failure', async () => {
  await openMatch('', {
    match: { state: 'date_set', proposal: buildProposal('confirmed', { can: { cancel: true } }) },
    routes: { [`POST ${MATCH}/unmatch`]: refuse(500, 'internal', 'Our fault.') },
  });
  await press('More');
  await press(/Unmatch/);
  expect(screen.getByText(/Your date will be cancelled/)).toBeOnTheScreen();
  await press('Unmatch');
  expect(screen.getByText('Our fault.')).toBeOnTheScreen();
});
