import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BURST_INTERVAL_MS } from '@/src/api/socket';
import { refuse, staySilent } from '@/test/screens/fakeServer';
import { buildMatch, hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const MATCH = '/matches/match-Hana';
const PAGES = `GET ${MATCH}/messages`;
const READ = `POST ${MATCH}/messages/read`;
const CHAT = '/member/match/match-Hana?tab=chat';

const message = (seq, overrides) => ({
  id: `message-${seq}`,
  matchId: 'match-Hana',
  seq,
  senderId: 'user-Hana',
  clientId: `client-${seq}`,
  body: `Line ${seq}`,
  removed: false,
  createdAt: hoursFromNow(0),
  ...overrides,
});

const page = (messages, overrides) => ({ messages, hasMore: false, removedIds: [], ...overrides });

async function openChat(pages = page([]), overrides) {
  const match = buildMatch('Hana', { partnerPaid: true, can: { chat: true }, ...overrides });
  const { server } = await renderApp({
    url: CHAT,
    routes: { [`GET ${MATCH}`]: match, [PAGES]: pages, [READ]: {} },
  });
  await passTime(50);
  return server;
}

/** Has the server store what it is sent, and returns those messages. */
function acceptMessages(server) {
  const stored = [];
  server.events['message:send'] = (sent) => {
    stored.push(message(stored.length + 1, { ...sent, senderId: 'me' }));
    return { event: 'ok', data: { message: stored.at(-1) } };
  };
  return stored;
}

const composer = () => screen.getByLabelText('Message');
const sendButton = () => screen.getByRole('button', { name: 'Send message' });

async function send(text) {
  fireEvent.changeText(composer(), text);
  fireEvent.press(sendButton());
  await passTime(50);
}

test('shows the days of a chat, follows it live and marks it read', async () => {
  const server = await openChat(page([message(1, { createdAt: hoursFromNow(-24) }), message(2)]));
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();

  await server.emit('message:new', message(3));
  await server.emit('message:new', message(4, { matchId: 'another' }));
  await server.emit('message:removed', { matchId: 'match-Hana', id: 'message-2' });
  await passTime(50);
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('This message was removed.')).toBeOnTheScreen();
  expect(screen.queryByText(/Line [24]/)).toBeNull();
  await passTime(BURST_INTERVAL_MS);
  expect(server.callsTo(READ).at(-1).body).toEqual({ seq: 3 });
});

test('a burst of messages shows at once, and costs the reader few requests', async () => {
  const server = await openChat();
  const before = server.requests.length;
  for (let seq = 1; seq <= 30; seq += 1) {
    await server.emit('message:new', message(seq));
    await passTime(10);
  }
  expect(screen.getByText('Line 2')).toBeOnTheScreen();

  await passTime(2 * BURST_INTERVAL_MS);
  expect(server.callsTo(READ).map(({ body }) => body.seq)).toEqual([1, 30]);
  expect(server.requests.length - before).toBeLessThan(10);
});

test.each([
  ['a drop', (server) => server.closeSocket()],
  ['a gap in the numbers', (server) => server.emit('message:new', message(4))],
])('fetches every missed page, and removals, after %s', async (_name, interrupt) => {
  const server = await openChat(page([message(1)]));
  server.routes[PAGES] = ({ params: { after } }) =>
    page([message(after + 1)], { hasMore: after < 3, removedIds: ['message-1'] });

  await interrupt(server);
  await passTime(1000);
  expect(screen.getAllByText(/Line [234]/)).toHaveLength(3);
  expect(screen.queryByText('Line 1')).toBeNull();
});

test('messages cut off by a drop go again by themselves, in order and under the same ids', async () => {
  const server = await openChat();
  const unanswered = jest.fn(staySilent);
  server.events['message:send'] = unanswered;
  await send('First');
  await send('Second');
  expect(screen.getAllByLabelText(/, sending$/)).toHaveLength(2);

  const stored = acceptMessages(server);
  await server.closeSocket();
  await passTime(50);
  expect(screen.getAllByText('Not sent')).toHaveLength(2);

  await passTime(1000);
  expect(stored).toMatchObject(unanswered.mock.calls.flat());
  expect(screen.getAllByLabelText(/, sent$/)).toHaveLength(2);
});

test('a failed message and the draft outlast the screen, in memory only', async () => {
  const server = await openChat();
  const refusing = jest.fn(() => ({
    event: 'error',
    data: { code: 'rate_limited', reason: 'Too many for now.' },
  }));
  server.events['message:send'] = refusing;
  await send('A secret');
  fireEvent.changeText(composer(), 'Another secret');

  act(() => router.replace('/member/matches'));
  await passTime(10 * 60_000);
  expect(screen.queryByLabelText('Message')).toBeNull();
  act(() => router.push(CHAT));
  expect(await screen.findByText('Not sent. Too many for now.')).toBeOnTheScreen();
  expect(composer()).toHaveDisplayValue('Another secret');
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    'secret',
  );

  const stored = acceptMessages(server);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByLabelText(/^You: A secret.*, sent$/)).toBeOnTheScreen();
  expect(stored).toMatchObject(refusing.mock.calls.flat());
});

test('a blocked message returns to the composer, ahead of what was typed since', async () => {
  const server = await openChat();
  let answer;
  server.events['message:send'] = () => new Promise((resolve) => (answer = resolve));
  await send('aki@example.com');
  fireEvent.changeText(composer(), 'See you');
  answer({ event: 'blocked', data: { code: 'contact_details', reason: 'That’s an address.' } });

  await passTime(50);
  expect(screen.getByText('That’s an address.')).toBeOnTheScreen();
  expect(composer().props.value).toBe('aki@example.com\nSee you');
  expect(screen.getByText('Say hello')).toBeOnTheScreen();
});

test('sends up to 1,000 characters, and nothing blank or while offline', async () => {
  const server = await openChat();
  fireEvent.changeText(composer(), ' \n');
  expect(sendButton()).toBeDisabled();
  fireEvent.changeText(composer(), '🌸'.repeat(1001));
  expect(sendButton()).toBeDisabled();
  expect(screen.getByText(/Please keep it to 1000/)).toBeOnTheScreen();
  fireEvent.changeText(composer(), '🌸'.repeat(1000));
  expect(sendButton()).toBeEnabled();

  server.reachable = false;
  await server.closeSocket();
  await passTime(50);
  expect(sendButton()).toBeDisabled();
});

test('a chat that fails to load can be tried again', async () => {
  const server = await openChat(refuse(500, 'unexpected', 'Something broke.'));
  expect(screen.getByText('Something broke.')).toBeOnTheScreen();

  server.routes[PAGES] = page([message(1)]);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Line 1')).toBeOnTheScreen();
});

test('a free member learns how many messages wait, and none is asked for', async () => {
  const server = await openChat(page([]), { can: { chat: false }, unreadCount: 3 });
  expect(screen.getByText('3 messages are waiting')).toBeOnTheScreen();
  expect(server.callsTo(PAGES)).toEqual([]);
});
