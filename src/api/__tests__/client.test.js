import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { serverClock } from '@/src/utils/serverClock';
import { refuse, startFakeServer, staySilent } from '@/test/screens/fakeServer';

import { api, authorise, checkReachable } from '../client';

const sessionFor = (token) => ({ token, onEnded: jest.fn(), onStatusChanged: jest.fn() });
const failureOf = (path) => api.get(path).catch((error) => error);

let server;
let session;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  server = startFakeServer({
    'GET /fine': { answer: 5 },
    'GET /invalid': refuse(422, 'too_long', 'That is too long.', 'bio'),
    'GET /ended': refuse(401, 'unauthenticated', 'Please sign in.'),
    'GET /suspended': refuse(403, 'not_approved', 'Not now.'),
    'GET /slow': staySilent,
  });
  session = sessionFor('secret');
  authorise(session);
});

test('a call carries the token, resolves to the body and sets the clock', async () => {
  server.now = () => Date.now() + 3_600_000;
  expect(await api.get('/fine')).toEqual({ answer: 5 });
  expect(server.requests[0].headers.Authorization).toBe('Bearer secret');
  expect(serverClock.now()).toBe(server.now());
});

test('a refusal keeps the server’s words, code and field', async () => {
  expect(await failureOf('/invalid')).toMatchObject({
    status: 422,
    code: 'too_long',
    message: 'That is too long.',
    field: 'bio',
  });
  expect(session.onEnded).not.toHaveBeenCalled();
});

test.each([
  ['/ended', 'onEnded'],
  ['/suspended', 'onStatusChanged'],
])('%s calls the session’s %s', async (path, callback) => {
  await failureOf(path);
  expect(session[callback]).toHaveBeenCalledTimes(1);
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const renewed = sessionFor('renewed');
  server.routes['GET /late'] = () => {
    authorise(renewed);
    return server.routes['GET /ended'];
  };
  await failureOf('/late');
  expect(renewed.onEnded).not.toHaveBeenCalled();
});

test.each([
  ['answers', {}, true],
  ['is silent too', staySilent, false],
])('after a time-out, online follows a health check that %s', async (_how, health, isOnline) => {
  server.routes['GET /health'] = health;
  const failure = failureOf('/slow');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(onlineManager.isOnline()).toBe(isOnline);
});

test('an unreachable server means offline, until it answers again', async () => {
  server.reachable = false;
  expect(await failureOf('/fine')).toMatchObject({ code: 'unreachable' });
  expect(onlineManager.isOnline()).toBe(false);

  server.reachable = true;
  await checkReachable();
  expect(onlineManager.isOnline()).toBe(true);
});

test('a proxy’s error page counts as unreachable', async () => {
  api.defaults.adapter = async (config) => {
    const response = { status: 502, data: '<h1>Bad Gateway</h1>', headers: {}, config };
    throw new AxiosError('Bad Gateway', 'ERR_BAD_RESPONSE', config, null, response);
  };
  expect(await failureOf('/fine')).toMatchObject({ code: 'unreachable' });
});
