import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { noticeKinds, report } from '../../../../test/support/actions.js';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, HOUR } from '../../platform/time.js';

const sumire = await startTestServer();
after(sumire.stop);

const idsAt = async (member, path) => (await member.get(path)).matches.map(({ id }) => id);

test('a match is hidden at its 48-hour deadline, even before any job has run', async () => {
  const { her, matchId, path } = await sumire.couple();
  const socket = await her.connect();
  sumire.clock.advance(48 * HOUR - 1);
  assert.deepEqual(await idsAt(her, '/matches'), [matchId]);

  sumire.clock.advance(1);
  assert.deepEqual(await idsAt(her, '/matches'), []);
  assert.deepEqual(await idsAt(her, '/matches/ended'), [matchId]);
  await refused(her.get(path), 410, 'match_ended');

  await sumire.moveClock(0);
  assert.deepEqual(await socket.next('match:updated'), { matchId });
  assert.equal((await sumire.db.Match.findByPk(matchId)).state, 'expired');
  assert.deepEqual(await noticeKinds(her), []);
  sumire.clock.advance(30 * DAY);
  assert.deepEqual(await idsAt(her, '/matches/ended'), []);
});

test('both are warned once, six hours before the deadline', async () => {
  const { her, him } = await sumire.couple();
  await sumire.moveClock(42 * HOUR - 1);
  assert.deepEqual(await noticeKinds(her), ['match_created']);
  await Promise.all([sumire.moveClock(1), sumire.moveClock(0)]);
  await sumire.moveClock(HOUR);
  assert.deepEqual(
    [await noticeKinds(her), await noticeKinds(him)],
    [['match_expiring'], ['match_expiring']],
  );
});

test('each member sees the match as new until they have seen it', async () => {
  const { her, him, path } = await sumire.couple();
  await her.post(`${path}/seen`);
  assert.deepEqual([(await her.get(path)).seen, (await him.get(path)).seen], [true, false]);
});

test('the overview marks what the two share', async () => {
  const { her, path } = await sumire.couple({
    him: { answers: { dayOut: 'cafes', move: 'yoga' } },
  });
  const { partner, partnerPaid, can } = await her.get(path);
  const shared = partner.hobbies.filter((hobby) => hobby.shared).map(({ key }) => key);
  assert.deepEqual(shared, ['novels', 'cinema', 'pottery']);
  assert.equal(partner.age, 30);
  assert.deepEqual([partnerPaid, can], [false, { sendCard: true, chat: false, propose: false }]);
});

test('being unmatched and being reported look the same to the other member', async () => {
  async function whatHeSees(end) {
    const couple = await sumire.couple();
    const { him, path } = couple;
    const socket = await him.connect();
    await end(couple);
    await socket.next('match:updated');
    await socket.request('ping');
    const paths = [path, '/matches', '/matches/ended', '/notices', '/me'];
    const replies = await Promise.all(paths.map(async (one) => (await him.call('GET', one)).body));
    return JSON.stringify([socket.frames, replies]).replace(/[\da-f-]{36}/g, 'id');
  }
  assert.equal(
    await whatHeSees(({ her, him }) => report(sumire, her, him)),
    await whatHeSees(({ her, path }) => her.post(`${path}/unmatch`)),
  );
});
