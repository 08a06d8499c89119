import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { refuse, staySilent } from '@/test/screens/fakeServer';
import { buildPicks, hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const FIVE = ['Hana', 'Mio', 'Rin', 'Sora', 'Yui'];
const HOUR_MS = 3_600_000;

const button = (name) => screen.getByRole('button', { name });
const expectOnTop = (name) => expect(button(`See ${name}’s profile`)).toBeOnTheScreen();

async function press(name) {
  await passTime(500);
  fireEvent.press(button(name));
  await passTime(10);
}

async function openToday(nicknames = FIVE, options) {
  const today = buildPicks(nicknames);
  const routes = { 'GET /picks/today': today };
  for (const pick of today.picks) {
    for (const action of ['want', 'skip']) {
      routes[`POST /picks/${pick.id}/${action}`] = () => {
        pick.action = action;
        return { action, matchId: null };
      };
    }
  }
  return { today, ...(await renderApp({ routes, ...options })) };
}

test('a card shows who, why and for how long, and turns through the photos', async () => {
  await openToday();

  expect(screen.getByRole('heading', { name: 'Hana, 29' })).toBeOnTheScreen();
  for (const text of [
    'Ebisu',
    'Age verified',
    'Social verified',
    '7h 59m left',
    'You and Hana both picked hiking.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Hiking, in common')).toBeOnTheScreen();

  await press('Next photo');
  expect(screen.getByLabelText('Hana, photo 2 of 2')).toBeOnTheScreen();
});

test('the photos of cards further down are already loading, with the token', async () => {
  await openToday();
  expect(screen.UNSAFE_getAllByType('ExpoImage').map(({ props }) => props.source)).toContainEqual({
    uri: 'http://api.sumire.test/photos/Yui-1',
    headers: { Authorization: 'Bearer session-token' },
  });
});

test('all five can be looked through, and deciding goes on from there', async () => {
  await openToday();
  await press('Sora: Undecided');
  expectOnTop('Sora');

  await press('Skip');
  expectOnTop('Yui');
  await press('Want a date');
  expectOnTop('Hana');
  expect(screen.getByLabelText('2 of 5 decided')).toBeOnTheScreen();
});

test('a double tap decides one person only', async () => {
  const { today } = await openToday();
  await press('Skip');
  fireEvent.press(button('Skip'));
  await passTime(10);

  expect(today.picks.map(({ action }) => action)).toEqual(['skip', 'none', 'none', 'none', 'none']);
});

test('the next card shows at once, and a time-out brings the first back with a retry', async () => {
  const { server, today } = await openToday();
  const route = 'POST /picks/pick-Hana/want';
  const working = server.routes[route];
  server.routes[route] = staySilent;

  await press('Want a date');
  expectOnTop('Mio');
  await press('Skip');
  await server.emit('picks:updated');
  await passTime(14_000);
  expectOnTop('Rin');

  await passTime(1000);
  expectOnTop('Hana');
  server.routes[route] = working;
  await press(/Your choice wasn’t saved/);
  expectOnTop('Rin');
  expect(today.picks[0].action).toBe('want');
});

test('someone who has gone is explained and taken away, with no retry', async () => {
  const { server, today } = await openToday();
  server.routes['POST /picks/pick-Hana/want'] = refuse(
    404,
    'not_found',
    'They are no longer here.',
  );
  today.picks.shift();

  await press('Want a date');
  expect(screen.getByText('They are no longer here.')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
  expect(screen.queryByRole('button', { name: /Hana/ })).toBeNull();
});

test('a short list says so, and its last decision closes the day', async () => {
  await openToday(['Hana', 'Mio']);
  expect(screen.getByText(/^Only 2 today\. New picks at \d\d:\d\d\.$/)).toBeOnTheScreen();

  await press('Want a date');
  await press('Skip');
  expect(screen.getByText('That’s everyone for today')).toBeOnTheScreen();
  expect(screen.getByText('7h 59m')).toBeOnTheScreen();
});

test('an empty day shows the next refresh', async () => {
  await openToday([]);
  expect(screen.getByText('Nobody new today')).toBeOnTheScreen();
  expect(screen.getByText(/^New picks at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a failed load can be tried again', async () => {
  const failure = refuse(500, 'internal', 'Something broke.');
  const { server } = await renderApp({ routes: { 'GET /picks/today': failure } });
  expect(screen.getByText('Something broke.')).toBeOnTheScreen();

  server.routes['GET /picks/today'] = buildPicks(FIVE);
  await press('Try again');
  expectOnTop('Hana');
});

test('the day turns by the server’s clock, whatever the device says', async () => {
  const { server } = await openToday();
  server.now = () => Date.now() + 8 * HOUR_MS - 10_000;
  await server.emit('account:updated');
  await passTime(10);
  expect(screen.getByText('0m 09s left')).toBeOnTheScreen();

  server.routes['GET /picks/today'] = buildPicks(['Kaho'], { refreshAt: hoursFromNow(32) });
  await passTime(8000);
  expectOnTop('Hana');
  await passTime(3000);
  await passTime(10);
  expectOnTop('Kaho');
});

test('a cold start offline shows the cached picks read-only, then recovers', async () => {
  const earlier = await openToday();
  await press('Skip');
  await passTime(1000);
  earlier.app.unmount();
  expect(await AsyncStorage.getItem('sumire.offline')).not.toContain('aki@example.com');

  const { server } = await openToday(['Kaho'], { reachable: false });
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expectOnTop('Mio');
  expect(button('Want a date')).toBeDisabled();
  expect(button('Skip')).toBeDisabled();

  server.reachable = true;
  await passTime(5000);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expectOnTop('Kaho');
  expect(button('Want a date')).toBeEnabled();
});

test('a cold start offline with nothing cached waits for the connection', async () => {
  const { server } = await openToday(FIVE, { reachable: false });
  expect(screen.getByText('We can’t reach Sumire')).toBeOnTheScreen();

  server.reachable = true;
  await passTime(5000);
  expect(await screen.findByRole('heading', { name: 'Hana, 29' })).toBeOnTheScreen();
});

test('the whole profile is a tap away, and deciding there returns to the next card', async () => {
  const { app, today } = await openToday();
  await press('See Hana’s profile');
  expect(screen.getByText(today.picks[0].profile.bio)).toBeOnTheScreen();
  expect(button('Report this profile')).toBeEnabled();

  await press('Want a date');
  expect(app.getPathname()).toBe('/member/today');
  expectOnTop('Mio');

  await press('Hana: You want a date');
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
});

test('an open profile goes when its pick is withdrawn', async () => {
  const { server, today } = await openToday(FIVE, { url: '/member/pick/pick-Hana' });
  today.picks.shift();
  await server.emit('picks:updated');

  expect(await screen.findByText('No longer among your picks')).toBeOnTheScreen();
});
