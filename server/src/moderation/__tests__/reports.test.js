import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { agreeOnDate, outcomesOf, report, sendCard } from '../../../../test/support/actions.js';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY } from '../../platform/time.js';
import { REASONS } from '../reports.js';

const sumire = await startTestServer({ standIns: false });
after(sumire.stop);

const statusOf = async (member) => (await member.get('/me')).user.status;

async function reportByNewMatch(target, reason) {
  const reporter = await sumire.member();
  await sumire.match(reporter, target);
  return report(sumire, reporter, target, reason);
}

async function withActionedReports(count) {
  const target = await sumire.member({ gender: 'man' });
  for (let filed = 0; filed < count; filed += 1) {
    await (await reportByNewMatch(target, 'other')).decide('remove_content', { kind: 'bio' });
  }
  return target;
}

test('the queue has automatic suspensions on top, then the oldest', async () => {
  const older = await reportByNewMatch(await sumire.member());
  const newer = await reportByNewMatch(await sumire.member());
  const automatic = await reportByNewMatch(await withActionedReports(2), 'no_show');

  const reviewer = await sumire.reviewer();
  const { reports } = await reviewer.get('/staff/reports');
  assert.deepEqual(
    reports.map(({ id }) => id),
    [automatic.id, older.id, newer.id],
  );
  assert.equal((await reviewer.get(automatic.path)).otherReports.length, 2);
  assert.equal((await reviewer.get('/staff/reports?view=suspended')).reports.length, 3);
  assert.equal((await reviewer.get('/staff/reports?view=decided')).reports.length, 2);
});

for (const actioned of [1, 2, 3]) {
  test(`with ${actioned} actioned before, which reasons suspend at once`, async () => {
    const suspending = [];
    for (const reason of REASONS) {
      const target = await withActionedReports(actioned);
      await reportByNewMatch(target, reason);
      if ((await statusOf(target)) === 'suspended') suspending.push(reason);
    }
    assert.deepEqual(suspending, actioned >= 2 ? ['no_show', 'abuse'] : []);
  });
}

test('open and dismissed reports do not count towards a suspension', async () => {
  const target = await withActionedReports(1);
  await (await reportByNewMatch(target)).decide('dismiss');
  await reportByNewMatch(target);
  await reportByNewMatch(target);
  assert.equal(await statusOf(target), 'approved');
});

test('dismissing lifts an automatic suspension only when nothing else holds it', async () => {
  const target = await withActionedReports(2);
  const [first, second] = [await reportByNewMatch(target), await reportByNewMatch(target)];
  await first.decide('dismiss');
  assert.equal(await statusOf(target), 'suspended');
  await second.decide('dismiss');
  assert.equal(await statusOf(target), 'approved');

  const [upheld, mistaken] = [await reportByNewMatch(target), await reportByNewMatch(target)];
  await upheld.decide('suspend');
  await mistaken.decide('dismiss');
  assert.equal(await statusOf(target), 'suspended');
});

test('a member can report anyone they were shown, once at a time, and nobody else', async () => {
  const women = { seekingGender: 'woman' };
  const [reporter, shown] = [await sumire.member(women), await sumire.member(women)];
  await refused(report(sumire, reporter, shown), 404, 'not_found');
  await refused(report(sumire, reporter, reporter), 404, 'not_found');

  await reporter.get('/picks/today');
  await sumire.moveClock(45 * DAY);
  const body = { targetId: shown.id, reason: 'personal_info', note: 'Sent me 090-1234-5678' };
  const twice = [reporter.post('/reports', body), reporter.post('/reports', body)];
  assert.deepEqual(await outcomesOf(twice), { ok: 1, already_reported: 1 });
});

test('a report keeps the profile, the exchange and the date as they stood', async () => {
  const couple = await sumire.couple({ him: { paid: true } });
  const { her, him, path, matchId } = couple;
  await him.put('/profile/bio', { bio: 'As it stood.' });
  const card = await sendCard(him, path);
  await (await him.connect()).request('message:send', { matchId, body: 'Rude words' });
  await him.post(`${(await agreeOnDate(sumire, couple)).path}/cancel`);

  const filed = await report(sumire, her, him, 'no_show');
  await him.put('/profile/bio', { bio: 'Tidied up.' });
  const { evidence } = await (await sumire.reviewer()).get(filed.path);
  assert.equal(evidence.profile.bio, 'As it stood.');
  assert.deepEqual(evidence.cards[0].questions, card.questions);
  assert.deepEqual(
    evidence.messages.map(({ from, body }) => [from, body]),
    [['target', 'Rude words']],
  );
  const [{ cancelledAt, cancelledBy }] = evidence.dates;
  assert.deepEqual([cancelledAt, cancelledBy], [sumire.clock.now().toISOString(), 'target']);
});

test('a decision records who and when, and a second at the same time is told', async () => {
  const filed = await reportByNewMatch(await sumire.member());
  const reviewers = [await sumire.reviewer(), await sumire.reviewer()];
  const attempts = reviewers.map((one) =>
    one.post(`${filed.path}/decisions`, { action: 'suspend', version: 0 }).then(() => one.email),
  );
  assert.deepEqual(await outcomesOf(attempts), { ok: 1, already_decided: 1 });
  assert.deepEqual((await reviewers[0].get(filed.path)).decisions, [
    {
      action: 'suspend',
      content: null,
      reviewer: await Promise.any(attempts),
      createdAt: sumire.clock.now().toISOString(),
    },
  ]);
});

test('a suspension stops token and socket at once, and reinstating restores the match', async () => {
  const { her, him, path } = await sumire.couple();
  const socket = await him.connect();
  const filed = await reportByNewMatch(him);
  await filed.decide('suspend');

  assert.equal(await socket.closed, 4403);
  assert.equal(await (await him.connect()).closed, 4403);
  await refused(sendCard(him, path), 403, 'not_approved');
  await refused(sendCard(her, path), 409, 'partner_unavailable');
  await filed.decide('reinstate');
  assert.equal((await sendCard(him, path)).state, 'sent');
});

test('expulsion closes matches, empties picks, hides photos, and starts nothing anew', async () => {
  const men = { gender: 'man', seekingGender: 'man' };
  const [target, picker, partner] = [
    await sumire.member(men),
    await sumire.member(men),
    await sumire.member(),
  ];
  const matchId = await sumire.match(target, partner);
  const [pick] = (await picker.get('/picks/today')).picks;
  const socket = await picker.connect();
  const filed = await reportByNewMatch(target);
  await filed.decide('expel');

  await socket.next('picks:updated');
  assert.deepEqual((await picker.get('/picks/today')).picks, []);
  await refused(picker.get(pick.profile.photos[0]), 404, 'not_found');
  assert.equal((await sumire.db.Match.findByPk(matchId)).state, 'closed');
  assert.equal((await partner.get('/matches/ended')).matches[0].partner.nickname, null);
  assert.equal((await (await sumire.signIn(target.email)).get('/me')).step, 'expelled');
  await refused(filed.decide('reinstate'), 409, 'action_unavailable');
});
