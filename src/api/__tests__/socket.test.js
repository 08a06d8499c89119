import { WebSocket } from 'ws';

import { READY } from '@/test/screens/fakeServer';
import { startReplayServer } from '@/test/screens/replayServer';

import { createSocket, SESSION_ENDED, SOCKET_CLOSED, SOCKET_OPENED } from '../createSocket';

const next = (socket, event) => new Promise((resolve) => socket.subscribe(event, resolve));

describe('against a real server', () => {
  const QUICK = { heartbeat: 60_000, reply: 60_000, firstRetry: 5, longestRetry: 20 };
  let server;
  let socket;

  beforeEach(async () => {
    globalThis.WebSocket = WebSocket;
    server = await startReplayServer();
    socket = createSocket(server.url, QUICK);
    socket.connect('secret');
    await next(socket, SOCKET_OPENED);
  });

  afterEach(() => {
    socket.disconnect();
    return server.stop();
  });

  test('the token travels in the handshake and not in the address', () => {
    expect(server.handshakes).toEqual([{ url: '/ws', protocols: 'sumire,bearer.secret' }]);
  });

  test('each replayed event reaches its subscriber, in order', async () => {
    const events = [
      'match:created',
      'message:new',
      'message:removed',
      'proposal:updated',
      'booking:updated',
    ];
    const frames = events.map((event) => ({ event, data: { matchId: 'm1', body: `${event} 🌸` } }));
    const heard = [];
    events.forEach((event) => socket.subscribe(event, (data) => heard.push({ event, data })));
    socket.subscribe('message:new', () => heard.push('after unsubscribing'))();

    server.replay(frames);
    await next(socket, 'booking:updated');
    expect(heard).toEqual(frames);
  });

  test('ok, blocked and forbidden each answer their own request, in any order', async () => {
    let answerFirst;
    const replies = {
      hello: new Promise((resolve) => (answerFirst = resolve)),
      'aki@example.com': { event: 'blocked', data: { reason: 'email' } },
      unpaid: { event: 'forbidden' },
    };
    server.answer = ({ data }) => replies[data.body];
    const [first, second, third] = Object.keys(replies).map((body) =>
      socket.request('message:send', { matchId: 'm1', body }),
    );

    expect(await second).toEqual({ event: 'blocked', data: { reason: 'email' } });
    expect(await third).toEqual({ event: 'forbidden' });
    answerFirst({ event: 'ok' });
    expect(await first).toEqual({ event: 'ok' });
  });

  test('a drop fails the waiting request, and the socket comes back by itself', async () => {
    server.answer = server.cut;
    const reopened = next(socket, SOCKET_OPENED);
    await expect(socket.request('message:send')).rejects.toMatchObject({ code: 'unreachable' });

    await reopened;
    server.replay([{ event: 'message:new', data: { matchId: 'm1' } }]);
    expect(await next(socket, 'message:new')).toEqual({ matchId: 'm1' });
  });

  test('a close code is passed on', async () => {
    server.closeWith(SESSION_ENDED);
    expect(await next(socket, SOCKET_CLOSED)).toEqual({ code: SESSION_ENDED });
  });
});

describe('as time passes', () => {
  let attempts;
  let socket;

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    jest.spyOn(Math, 'random').mockReturnValue(1);
    attempts = [];
    globalThis.WebSocket = function connect() {
      attempts.push({ at: Date.now(), send: jest.fn(), close: jest.fn() });
      return attempts.at(-1);
    };
    socket = createSocket('ws://sumire.test/ws');
    socket.connect('secret');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  function waitAfterDrop() {
    const droppedAt = Date.now();
    attempts.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return attempts.at(-1).at - droppedAt;
  }

  test('the wait doubles up to 30 s, and starts afresh after a success', () => {
    expect(Array.from({ length: 8 }, waitAfterDrop)).toEqual([
      500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
    ]);
    attempts.at(-1).onmessage(READY);
    expect(waitAfterDrop()).toBe(500);
  });

  test('a connection that ignores the heartbeat is replaced', () => {
    attempts[0].onmessage(READY);
    jest.advanceTimersByTime(25_000);
    expect(JSON.parse(attempts[0].send.mock.lastCall[0]).event).toBe('ping');

    jest.advanceTimersByTime(15_500);
    expect(attempts[0].close).toHaveBeenCalled();
    expect(attempts).toHaveLength(2);
  });

  test('waking skips the wait', () => {
    attempts[0].onclose({ code: 1006 });
    socket.wake();
    socket.wake();
    expect(attempts).toHaveLength(2);
  });

  test.each([
    ['the session ends', () => attempts[0].onclose({ code: SESSION_ENDED })],
    ['disconnecting', () => socket.disconnect()],
  ])('nothing is tried again after %s', (_when, stop) => {
    stop();
    socket.wake();
    jest.advanceTimersByTime(120_000);
    expect(attempts).toHaveLength(1);
  });
});
