import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { refuse, staySilent } from '@/test/screens/fakeServer';
import { buildMatch, buildMe, buildPicks } from '@/test/screens/fixtures';
import { passTime, renderApp, storedToken } from '@/test/screens/renderApp';

const expectPath = (app, path) => waitFor(() => expect(app.getPathname()).toBe(path));

test.each([
  [null, '/member/today', '/'],
  [null, '/review', '/'],
  ['eligibility', '/join/status', '/join/eligibility'],
  ['eligibility', '/account/standing', '/join/eligibility'],
  ['questions', '/join/verification', '/join/questions'],
  ['verification', '/', '/join/verification'],
  ['screening', '/member/today', '/join/status'],
  ['screening', '/join/questions', '/join/questions'],
  ['member', '/review', '/member/today'],
  ['member', '/member/matches', '/member/matches'],
  ['review', '/account/standing', '/review'],
  ['suspended', '/member/today', '/account/standing'],
  ['expelled', '/', '/account/standing'],
  ['left', '/join/questions', '/account/standing'],
])('at step %s, opening %s ends on %s', async (step, url, path) => {
  const { app } = await renderApp({ step, url });
  await expectPath(app, path);
});

test('an unknown address offers the way home', async () => {
  const { app } = await renderApp({ url: '/nowhere' });
  fireEvent.press(await screen.findByRole('button', { name: 'Back to Sumire' }));
  await expectPath(app, '/member/today');
});

test('a screen that throws gives way to an apology, and the app can start again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = buildPicks(['Hana']);
  delete broken.picks[0].profile.area;
  const { server } = await renderApp({ routes: { 'GET /picks/today': broken } });
  await passTime(1000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  logged.mockRestore();

  server.routes['GET /picks/today'] = buildPicks(['Hana']);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('heading', { name: 'Hana, 29' })).toBeOnTheScreen();
});

test('a 401 leads to Welcome and leaves nothing on the device', async () => {
  const { server } = await renderApp({
    routes: { 'GET /matches': { matches: [buildMatch('Hana')] } },
  });
  await passTime(1000);
  expect(await AsyncStorage.getItem('sumire.offline')).toContain('Hana');

  server.routes['GET /matches'] = refuse(401, 'unauthenticated', 'Please sign in.');
  await server.emit('match:updated', { matchId: 'any' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await passTime(1000);
  expect(await storedToken()).toBeNull();
  expect(JSON.parse(await AsyncStorage.getItem('sumire.offline')).clientState.queries).toEqual([]);
});

test('a socket closed with 4401 signs out', async () => {
  const { server } = await renderApp();
  await server.closeSocket(4401);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a socket closed with 4403 moves to the screen for the new status', async () => {
  const { server, app } = await renderApp();
  server.routes['GET /me'] = buildMe('suspended');
  await server.closeSocket(4403);
  await expectPath(app, '/account/standing');
});

test('a keychain that cannot be read counts as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a slow server shows a spinner, gives up after 15 s and can be tried again', async () => {
  const { server, app } = await renderApp({ routes: { 'GET /me': staySilent } });
  await passTime(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await passTime(1000);
  expect(await screen.findByText('Sumire is taking too long to answer.')).toBeOnTheScreen();

  server.routes['GET /me'] = buildMe();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await expectPath(app, '/member/today');
});

test('the Matches tab counts the matches that need attention, also after a missed event', async () => {
  const matches = [buildMatch('Hana', { needsAttention: true }), buildMatch('Mio')];
  const { server } = await renderApp({ routes: { 'GET /matches': { matches } } });
  expect(await screen.findByRole('tab', { name: 'Matches, 1 waiting' })).toBeOnTheScreen();

  await server.closeSocket();
  matches[1].needsAttention = true;
  await passTime(1000);
  expect(await screen.findByRole('tab', { name: 'Matches, 2 waiting' })).toBeOnTheScreen();
});

test('a member who has travelled reports the new time zone once', async () => {
  const me = buildMe();
  me.user.timeZone = 'Europe/London';
  const { server } = await renderApp({ routes: { 'GET /me': me, 'PUT /me/time-zone': {} } });
  await passTime(1000);
  expect(server.callsTo('PUT /me/time-zone').map(({ body }) => body)).toEqual([
    { timeZone: 'Asia/Tokyo' },
  ]);
});
