import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { times } from '../../../../test/support/actions.js';
import { createClient, refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { grantPaidPeriod } from '../../membership/membership.js';
import { DAY } from '../../platform/time.js';

const sumire = await startTestServer();
after(sumire.stop);

const BOTH_PAID = { her: { paid: true }, him: { paid: true } };
const say = (socket, matchId, body, clientId) =>
  socket.request('message:send', { matchId, body, clientId });
const seqs = ({ messages }) => messages.map(({ seq }) => seq);

test('the longest message reaches a partner who is connected to another server', async () => {
  const { her, him, matchId } = await sumire.couple(BOTH_PAID);
  const herSocket = await createClient((await sumire.addServer()).url, her.token).connect();
  const hisSocket = await him.connect();
  const body = '🌸'.repeat(1000);

  const { event, data } = await say(hisSocket, matchId, body);
  assert.deepEqual([event, data.partnerCanRead, data.message.body], ['ok', true, body]);
  assert.deepEqual(await herSocket.next('message:new'), data.message);
  assert.equal((await say(hisSocket, matchId, `${body}!`)).data.code, 'too_long');
});

test('contact details are blocked with the reason, and nothing is stored', async () => {
  const { him, matchId } = await sumire.couple(BOTH_PAID);
  const socket = await him.connect();
  for (const [body, reason] of [
    ['Write to aki@example.com', /an e-mail address/],
    ['０９０１２３４５６７８', /a phone number/],
    ['example.com/me', /a link/],
  ]) {
    const { event, data } = await say(socket, matchId, body);
    assert.equal(event, 'blocked');
    assert.match(data.reason, reason);
  }
  assert.equal(await sumire.db.Message.count({ where: { matchId } }), 0);
});

test('a free member neither sends nor reads, by socket or HTTP', async () => {
  const { her, him, matchId, path } = await sumire.couple({ him: { paid: true } });
  const herSocket = await her.connect();
  const sent = await say(await him.connect(), matchId, 'For paid eyes');
  assert.equal(sent.data.partnerCanRead, false);

  await herSocket.next('match:updated');
  assert.equal((await say(herSocket, matchId, 'Hello')).event, 'forbidden');
  await refused(her.get(`${path}/messages`), 403, 'membership_required');
  const overview = await her.get(path);
  assert.deepEqual([overview.unreadCount, overview.can.chat], [1, false]);
  const allSheGot = [herSocket.frames, overview, await her.get('/notices')];
  assert.doesNotMatch(JSON.stringify(allSheGot), /paid eyes/);
});

test('a period that ends while the socket is open stops both directions', async () => {
  const { her, him, matchId } = await sumire.couple({ him: { paid: true } });
  await grantPaidPeriod(sumire.ctx, her.id, 1);
  const [herSocket, hisSocket] = [await her.connect(), await him.connect()];
  assert.equal((await say(herSocket, matchId, 'Still here')).event, 'ok');

  sumire.clock.advance(DAY);
  assert.equal((await say(herSocket, matchId, 'And now?')).event, 'forbidden');
  await say(hisSocket, matchId, 'Too late');
  await herSocket.next('match:updated');
  assert.doesNotMatch(JSON.stringify(herSocket.frames), /Too late/);
});

test('history pages backwards, catches up forwards, and counts what is unread', async () => {
  const { her, him, matchId, path } = await sumire.couple(BOTH_PAID);
  const sockets = [await her.connect(), await him.connect()];
  await Promise.all(times(120, (n) => say(sockets[n % 2], matchId, `Number ${n}`)));
  const page = (query) => her.get(`${path}/messages?${query}`);

  assert.deepEqual(
    seqs(await page('')),
    times(50, (n) => 71 + n),
  );
  assert.deepEqual(
    seqs(await page('before=21')),
    times(20, (n) => 1 + n),
  );
  assert.deepEqual(
    seqs(await page('after=10')),
    times(50, (n) => 11 + n),
  );
  assert.deepEqual(
    [(await page('after=69')).hasMore, (await page('after=70')).hasMore],
    [true, false],
  );

  assert.equal((await her.get(path)).unreadCount, 60);
  await her.post(`${path}/messages/read`, { seq: 120 });
  assert.deepEqual([(await her.get(path)).unreadCount, (await him.get(path)).unreadCount], [0, 60]);
});

test('messages resent across drops and a restart are stored once each, in order', async () => {
  const { her, him, matchId, path } = await sumire.couple(BOTH_PAID);
  const bodies = times(30, (n) => `Message ${n}`);
  const sendAll = (socket) => bodies.map((body, n) => say(socket, matchId, body, `client-${n}`));

  for (const [acknowledged, drop] of [
    [5, (socket) => socket.close()],
    [12, () => sumire.restart()],
    [20, (socket) => socket.close()],
  ]) {
    const socket = await him.connect();
    const replies = sendAll(socket);
    const settled = Promise.allSettled(replies);
    await replies[acknowledged];
    await drop(socket);
    await settled;
  }
  await Promise.all(sendAll(await him.connect()));
  assert.deepEqual(
    (await her.get(`${path}/messages`)).messages.map(({ body }) => body),
    bodies,
  );
});
