import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { answerCard, report, sendCard } from '../../../../test/support/actions.js';
import { createClient, refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY } from '../../platform/time.js';
import { pairOf } from '../../policies/matchState.js';

const sumire = await startTestServer();
after(sumire.stop);

const stepOf = async (person) => (await person.get('/me')).step;

async function everythingStored() {
  const { query } = sumire.db;
  const tables = await query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rows = await Promise.all(
    tables.map(({ tablename }) => query(`SELECT t::text FROM "${tablename}" t`)),
  );
  return JSON.stringify(rows);
}

test('leaving closes sockets and matches at once, and Membership stays in reach', async () => {
  const { her, him } = await sumire.couple({ her: { paid: true } });
  const socket = await her.connect();
  await her.post('/me/leave');

  assert.equal(await socket.closed, 4403);
  await refused(her.get('/matches'), 403, 'not_approved');
  assert.equal((await her.get('/membership')).tier, 'paid');
  assert.deepEqual((await him.get('/matches')).matches, []);
  assert.equal((await him.get('/matches/ended')).matches[0].partner.nickname, null);
});

test('someone who comes back is screened again, and is not erased', async () => {
  const member = await sumire.member();
  await member.post('/me/leave');
  await member.post('/me/rejoin');
  await sumire.moveClock(31 * DAY);
  assert.equal(await stepOf(member), 'verification');
  assert.deepEqual((await member.get('/profile')).profile.badges, []);
});

test('an applicant who leaves is off the queue', async () => {
  await (await sumire.applicant()).post('/me/leave');
  assert.equal((await (await sumire.reviewer()).get('/staff/applications')).total, 0);
});

test('thirty days later nothing personal is left in any table or file', async () => {
  sumire.screening.mode = 'approve';
  const her = await sumire.applicant({
    nickname: 'Kasumi',
    birthDate: '1988-08-18',
    answers: { wish: 'Glassblowing' },
  });
  await sumire.waitForJobs();
  const him = await sumire.member({ gender: 'man' });
  const path = `/matches/${await sumire.match(her, him)}`;
  await answerCard(her, path, await sendCard(him, path), ['Yanaka', 'Two', 'Three']);
  await her.post('/me/leave');

  const personal = [her.email, 'Kasumi', '1988-08-18', 'Glassblowing', 'Yanaka', 'social.example'];
  async function leftAfter(duration) {
    await sumire.moveClock(duration);
    await sumire.waitForJobs();
    const stored = await everythingStored();
    const files = fs.readdirSync(sumire.ctx.settings.storageDir, { recursive: true });
    return {
      facts: personal.filter((fact) => stored.includes(fact)),
      images: files.filter((name) => name.includes(her.id) && name.endsWith('.jpg')).length,
    };
  }
  assert.deepEqual(await leftAfter(30 * DAY - 1), { facts: personal, images: 2 });
  assert.deepEqual(await leftAfter(1), { facts: [], images: 0 });
});

test('reports and blocks outlast erasure, and apply when the address returns', async () => {
  const { her, him } = await sumire.couple();
  const filed = await report(sumire, her, him);
  await him.post('/me/leave');
  await sumire.moveClock(30 * DAY);
  await sumire.waitForJobs();

  const reviewer = await sumire.reviewer();
  const { evidence } = await reviewer.get(filed.path);
  assert.equal((await reviewer.call('GET', evidence.profile.photos[0])).status, 200);

  const newcomer = await sumire.signIn(him.email);
  const { token } = await newcomer.post('/eligibility', {
    birthDate: '1990-01-01',
    relationshipStatus: 'single',
    timeZone: 'Asia/Tokyo',
  });
  const { step, user } = await createClient(sumire.url, token).get('/me');
  assert.equal(step, 'questions');
  assert.equal(await sumire.db.Block.count({ where: pairOf(her.id, user.id) }), 1);
});

for (const [action, sanction] of [
  ['suspend', 'suspended'],
  ['expel', 'expelled'],
]) {
  test(`leaving and erasure never clear being ${sanction}`, async () => {
    const { her, him } = await sumire.couple();
    await (await report(sumire, her, him)).decide(action);
    await him.post('/me/leave');
    await refused(him.post('/me/rejoin'), 409, 'sanctioned');

    await sumire.moveClock(30 * DAY);
    const again = await sumire.signIn(him.email);
    assert.equal(await stepOf(again), sanction);
    await refused(again.post('/me/rejoin'), 409, 'sanctioned');
  });
}
