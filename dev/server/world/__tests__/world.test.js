import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { answerCard, proposeDate, sendCard } from '../../../../test/support/actions.js';
import { waitUntil } from '../../../../test/support/polling.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { LOGINS } from '../logins.js';
import { playRound } from '../partners.js';
import { seed } from '../seed.js';

const sumire = await startTestServer();
after(sumire.stop);
await seed(sumire.ctx);
sumire.booking.delayMs = 0;

/** Wants the first pick, and gives the match's address. */
async function wantTheFirst(member) {
  await playRound(sumire.ctx);
  const [{ id }] = (await member.get('/picks/today')).picks;
  return `/matches/${(await member.post(`/picks/${id}/want`)).matchId}`;
}

test('seeding twice seeds once, and each test login is at its step', async () => {
  const count = await sumire.db.User.count();
  await seed(sumire.ctx);
  assert.equal(await sumire.db.User.count(), count);

  const steps = [];
  for (const { email } of Object.values(LOGINS)) {
    steps.push((await (await sumire.signIn(email)).get('/me')).step);
  }
  assert.deepEqual(steps, ['member', 'member', 'screening', 'review']);
});

test('a free member alone gets a match, answers, a card back and an invitation', async () => {
  const her = await sumire.signIn(LOGINS.free.email);
  const path = await wantTheFirst(her);
  await sendCard(her, path);
  await playRound(sumire.ctx);

  const [answered, sentBack] = (await her.get(`${path}/questions`)).cards;
  assert.equal(answered.answers.length, 3);
  await answerCard(her, path, sentBack);
  await playRound(sumire.ctx);
  assert.equal((await her.get(path)).proposal.can.reply, true);
});

test('a paid member alone gets a reply in chat and a table', async () => {
  const him = await sumire.signIn(LOGINS.paid.email);
  const path = await wantTheFirst(him);
  const socket = await him.connect();
  await socket.request('message:send', { matchId: path.split('/').pop(), body: 'Hello' });
  await playRound(sumire.ctx);
  assert.equal((await him.get(`${path}/messages`)).messages.length, 2);

  await proposeDate(sumire, him, path);
  await playRound(sumire.ctx);
  await waitUntil(async () => assert.equal((await him.get(path)).proposal.state, 'confirmed'));
});
