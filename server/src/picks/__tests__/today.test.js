import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY } from '../../platform/time.js';
import { addCrowd, emptyThePool, shownTo, signedIn, times, want } from './support.js';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => emptyThePool(server));

const man = (options) => server.member({ gender: 'man', ...options });
const setStatus = ({ id }, status) => server.db.User.update({ status }, { where: { id } });
const countBatches = ({ id }) => server.db.PickBatch.count({ where: { userId: id } });

test('a new member gets five at once, and the same five until 05:00', async () => {
  const her = await server.member();
  await times(6, () => man());
  const today = await her.get('/picks/today');

  assert.equal(today.day, '2027-02-01');
  assert.equal(today.refreshAt, '2027-02-01T20:00:00.000Z');
  assert.equal(today.picks.length, 5);
  assert.deepEqual(Object.keys(today.picks[0]), ['id', 'action', 'reason', 'profile']);
  assert.match(today.picks[0].reason, /^You share all five interests/);
  assert.deepEqual(await her.get('/picks/today'), today);

  await server.moveClock(DAY);
  assert.equal((await shownTo(her)).length, 1);
});

test('an empty batch is a batch too', async () => {
  const her = await server.member();
  assert.deepEqual(await shownTo(her), []);
  await man();
  assert.deepEqual(await shownTo(her), []);
  assert.equal(await countBatches(her), 1);
});

test('someone stays out on days 29 and 30 and is back on day 31', async () => {
  const [her, him] = [await server.member(), await man()];
  const shown = [];
  for (const days of [0, 29, 1, 1]) {
    await server.moveClock(days * DAY);
    shown.push(await shownTo(her));
  }
  assert.deepEqual(shown, [[him.id], [], [], [him.id]]);
});

test('someone shown months ago can be reported, which keeps the two apart both ways', async () => {
  const [her, him] = [await server.member(), await man()];
  await shownTo(her);
  await server.moveClock(80 * DAY);
  await her.post('/reports', { targetId: him.id, reason: 'other' });
  assert.deepEqual([await shownTo(her), await shownTo(him)], [[], []]);
});

test('an unmatch keeps the two apart after the 30 days', async () => {
  const [her, him] = [await server.member(), await man()];
  await want(her, him);
  await her.post(`/matches/${(await want(him, her)).matchId}/unmatch`);
  await server.moveClock(40 * DAY);
  assert.deepEqual([await shownTo(her), await shownTo(him)], [[], []]);
});

test('a first opening knows of approvals, expulsions and answers from a moment before', async () => {
  const [expelled, changed, ...others] = await times(5, () => man());
  const approved = await man({ status: 'pending' });
  const runnerUp = await man({ answers: { move: 'yoga' } });
  await shownTo(await server.member());

  await setStatus(approved, 'approved');
  await setStatus(expelled, 'expelled');
  await server.db.Profile.update({ workAttitude: 'team' }, { where: { userId: changed.id } });
  const expected = [approved, runnerUp, ...others].map(({ id }) => id);
  assert.deepEqual((await shownTo(await server.member())).sort(), expected.sort());
});

test('the order of cards tells of neither score nor wants', async () => {
  const favourite = await man();
  await times(4, () => man({ answers: { workAttitude: 'team', move: 'yoga' } }));
  const women = await addCrowd(server.ctx, 100, () => ({
    gender: 'woman',
    seekingGender: 'man',
    workAttitude: 'craft',
  }));
  const createdAt = server.clock.now();
  await server.db.Like.bulkCreate(
    women.map(({ id }) => ({ fromId: favourite.id, toId: id, createdAt })),
  );

  const places = await Promise.all(
    women.map(async ({ id }) => (await shownTo(await signedIn(server, id))).indexOf(favourite.id)),
  );
  assert.deepEqual([...new Set(places)].sort(), [0, 1, 2, 3, 4]);
});

test('a member who leaves vanishes from open screens, and their picks are erased later', async () => {
  const [her, him] = [await server.member({ timeZone: 'Pacific/Pago_Pago' }), await man()];
  assert.deepEqual([await shownTo(her), await shownTo(him)], [[him.id], [her.id]]);
  const socket = await her.connect();
  await him.post('/me/leave');
  await socket.next('picks:updated');
  assert.deepEqual(await shownTo(her), []);

  await server.moveClock(30 * DAY);
  assert.equal(await server.db.DailyPick.count({ where: { userId: him.id } }), 0);
  assert.equal(await countBatches(him), 0);
});

test('a server that was down at 05:00 makes the day’s batch when it starts, and no missed ones', async () => {
  const her = await server.member();
  await shownTo(her);
  const him = await man();
  await server.restart(() => server.clock.advance(3 * DAY));
  await server.waitForJobs();

  assert.equal(await countBatches(her), 2);
  assert.deepEqual(await shownTo(her), [him.id]);
});
