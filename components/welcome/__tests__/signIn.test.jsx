import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

import { refuse } from '@/test/screens/fakeServer';
import { buildMe } from '@/test/screens/fixtures';
import { passTime, renderApp, storedToken } from '@/test/screens/renderApp';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: () => ({ type: 'failed' }),
}));

const routes = { 'POST /auth/token': { token: 'fresh-token' }, 'GET /me': buildMe() };

const pageParams = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
const returnLink = (code) => `/signed-in?code=${code}&state=${pageParams().get('state')}`;
const returning = (code) => async () => ({ type: 'success', url: `sumire:/${returnLink(code)}` });

async function press(name, browser) {
  openAuthSessionAsync.mockImplementation(browser);
  fireEvent.press(await screen.findByRole('button', { name }));
  await passTime(100);
}

const expectToday = (app) => waitFor(() => expect(app.getPathname()).toBe('/member/today'));

test('signing in proves the code with PKCE and keeps the token', async () => {
  const { server, app } = await renderApp({ step: null, routes });
  await press('Sign in', returning('first'));

  await expectToday(app);
  const { code, codeVerifier } = server.callsTo('POST /auth/token')[0].body;
  expect(code).toBe('first');
  expect(pageParams().get('intent')).toBe('sign-in');
  expect(pageParams().get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
  expect(await storedToken()).toBe('fresh-token');
});

test('closing the page leaves Welcome as it was', async () => {
  await renderApp({ step: null, routes });
  await press('Sign up', async () => ({ type: 'cancel' }));

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeEnabled();
  expect(await storedToken()).toBeNull();
});

test('the deep link finishes a sign-in, even if the app was closed meanwhile', async () => {
  const before = await renderApp({ step: null, routes });
  await press('Sign in', async () => ({ type: 'dismiss' }));
  before.app.unmount();

  const { app } = await renderApp({ step: null, routes, url: returnLink('second') });
  await expectToday(app);
});

test('a code that arrives as both a result and a deep link is spent once', async () => {
  const slowToken = () =>
    new Promise((resolve) => setTimeout(resolve, 500, { token: 'fresh-token' }));
  const { server, app } = await renderApp({
    step: null,
    routes: { ...routes, 'POST /auth/token': slowToken },
  });
  await press('Sign in', returning('third'));
  await act(async () => router.push(returnLink('third')));
  await passTime(500);

  await expectToday(app);
  expect(server.callsTo('POST /auth/token')).toHaveLength(1);
});

test('a link that this device did not ask for signs nobody in', async () => {
  const { server } = await renderApp({ step: null, routes, url: '/signed-in?code=x&state=other' });

  expect(
    await screen.findByText('That sign-in has expired. Please start again.'),
  ).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/token')).toEqual([]);
});

test('a refused code is explained on Welcome', async () => {
  const refusal = refuse(400, 'invalid_code', 'That code has expired.');
  await renderApp({ step: null, routes: { 'POST /auth/token': refusal } });
  await press('Sign in', returning('fourth'));

  expect(await screen.findByText('That code has expired.')).toBeOnTheScreen();
});
