import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, HOUR } from '../../platform/time.js';
import { pairOf } from '../../policies/matchState.js';
import { emptyThePool, pickOf, shownTo, skip, times, want } from './support.js';

const server = await startTestServer();
after(() => server.stop());

let her;
let him;
beforeEach(async () => {
  await emptyThePool(server);
  her = await server.member({ gender: 'woman' });
  him = await server.member({ gender: 'man' });
});

const countLikes = () => server.db.Like.count({ where: { toId: [her.id, him.id] } });
const theirMatches = () =>
  server.db.Match.findAll({ where: pairOf(her.id, him.id), order: ['createdAt'] });

test('a mutual want makes a match with 48 hours to go, tells both and uses up the Likes', async () => {
  const sockets = await Promise.all([her.connect(), him.connect()]);
  assert.deepEqual(await want(her, him), { action: 'want', matchId: null });
  assert.equal(await countLikes(), 1);

  const { matchId } = await want(him, her);
  const [match] = await theirMatches();
  assert.equal(match.id, matchId);
  assert.equal(match.dateDeadline - server.clock.now(), 48 * HOUR);
  assert.equal(await countLikes(), 0);
  for (const socket of sockets) assert.deepEqual(await socket.next('match:created'), { matchId });
});

test('a decision is safe to repeat, at once or after the day has ended', async () => {
  const [hers, his] = [await pickOf(her, him), await pickOf(him, her)];
  await times(5, () => her.post(`${hers}/want`));
  const replies = await times(5, () => him.post(`${his}/want`));
  await server.moveClock(DAY);
  replies.push(await her.post(`${hers}/want`));

  const matches = await theirMatches();
  assert.equal(matches.length, 1);
  for (const reply of replies) assert.deepEqual(reply, { action: 'want', matchId: matches[0].id });
  assert.equal(await countLikes(), 0);
});

test('a decision is final', async () => {
  await want(him, her);
  assert.deepEqual(await skip(her, him), { action: 'skip', matchId: null });
  assert.deepEqual(await skip(her, him), { action: 'skip', matchId: null });
  await refused(want(her, him), 409, 'already_decided');
  await refused(skip(him, her), 409, 'already_decided');
  assert.equal((await her.get('/picks/today')).picks[0].action, 'skip');
  assert.deepEqual(await theirMatches(), []);
});

test('an undecided pick expires at 05:00, whether or not the run has come', async () => {
  const { refreshAt, picks } = await her.get('/picks/today');
  server.clock.advance(new Date(refreshAt) - server.clock.now());
  await refused(her.post(`/picks/${picks[0].id}/want`), 410, 'pick_expired');
  await refused(her.post(`/picks/${picks[0].id}/skip`), 410, 'pick_expired');
});

test('only its owner can decide a pick', async () => {
  await refused(him.post(`${await pickOf(her, him)}/want`), 404, 'not_found');
  await refused(him.post(`/picks/${randomUUID()}/skip`), 404, 'not_found');
  await refused(him.post('/picks/first/want'), 422, 'invalid_request');
});

for (const [what, happen] of Object.entries({
  left: () => server.db.User.update({ status: 'left' }, { where: { id: him.id } }),
  'reported her': () => him.post('/reports', { targetId: her.id, reason: 'abuse', note: 'Rude' }),
})) {
  test(`no match is made with someone who wanted her and then ${what}`, async () => {
    const hers = await pickOf(her, him);
    await want(him, her);
    await happen();
    await refused(her.post(`${hers}/want`), 404, 'not_found');
    assert.deepEqual(await shownTo(her), []);
  });
}

test('a want from before leaving makes no match after rejoining', async () => {
  await want(him, her);
  for (const status of ['left', 'approved']) {
    await server.db.User.update({ status }, { where: { id: him.id } });
  }
  assert.equal((await want(her, him)).matchId, null);
});

test('skipping someone withdraws an earlier want', async () => {
  await want(her, him);
  await server.moveClock(31 * DAY);
  await skip(her, him);
  assert.equal((await want(him, her)).matchId, null);
});

test('an earlier want can be returned while its sender has the card open again', async () => {
  await want(her, him);
  await server.moveClock(31 * DAY);
  const hers = await pickOf(her, him);
  const { matchId } = await want(him, her);

  assert.ok(matchId);
  assert.deepEqual(await her.post(`${hers}/want`), { action: 'want', matchId });
  assert.equal(await countLikes(), 0);
});

test('after an expired match both must want again, even if the expiry is not yet written', async () => {
  await want(her, him);
  await want(him, her);
  server.clock.advance(31 * DAY);

  assert.equal((await want(her, him)).matchId, null);
  await want(him, her);
  const states = (await theirMatches()).map((match) => match.state);
  assert.deepEqual(states, ['expired', 'active']);
});
