import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, later } from '../../platform/time.js';
import { addCrowd, signedIn, times } from './support.js';

const server = await startTestServer({ standIns: false });
after(() => server.stop());
const servers = [server, await server.addServer()];
const { db } = server;

test('twenty simultaneous first openings, on two servers, make one batch', async () => {
  const [{ id }] = await addCrowd(server.ctx, 40);
  const phones = await times(20, (index) => signedIn(servers[index % 2], id));
  const replies = await Promise.all(phones.map((phone) => phone.get('/picks/today')));

  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.equal(await db.PickBatch.count(), 1);
  assert.equal(await db.DailyPick.count(), 5);
});

test('200 pairs pressing Want at the same instant, on two servers, make exactly 200 matches', async () => {
  const members = await addCrowd(server.ctx, 400);
  const partnerOf = (index) => (index % 2 ? index - 1 : index + 1);
  const picks = await db.DailyPick.bulkCreate(
    members.map(({ id }, index) => ({
      userId: id,
      candidateId: members[partnerOf(index)].id,
      day: '2027-02-01',
      score: 1,
      action: 'none',
      expiresAt: later(server.clock.now(), DAY),
    })),
  );
  const phones = await times(400, (index) => signedIn(servers[index % 2], members[index].id));
  const replies = await times(400, (index) => phones[index].post(`/picks/${picks[index].id}/want`));

  assert.equal(await db.Match.count(), 200);
  assert.equal(await db.Like.count(), 0);
  replies.forEach(({ matchId }, index) => {
    assert.notEqual(matchId === null, replies[partnerOf(index)].matchId === null);
  });
});
