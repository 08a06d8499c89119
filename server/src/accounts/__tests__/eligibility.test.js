import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient, refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const sumire = await startTestServer({ start: '2026-02-01T00:00:00Z' });
after(sumire.stop);

const ADULT = { birthDate: '1995-06-15', relationshipStatus: 'single', timeZone: 'Asia/Tokyo' };
const declare = (newcomer, facts) => newcomer.post('/eligibility', { ...ADULT, ...facts });

test('passing creates the user and swaps the ticket for a session', async () => {
  const newcomer = await sumire.newcomer();
  const { token } = await declare(newcomer);
  const { step, user } = await createClient(sumire.url, token).get('/me');
  assert.deepEqual([step, user.status, user.email], ['questions', 'pending', newcomer.email]);
  assert.equal((await sumire.db.User.findByPk(user.id)).birthDate, '1995-06-15');
  await refused(newcomer.get('/me'), 401, 'signed_out');
});

for (const [facts, code] of [
  [{ birthDate: '2009-01-01' }, 'under_age'],
  [{ relationshipStatus: 'dating' }, 'not_single'],
  [{ relationshipStatus: 'married' }, 'not_single'],
]) {
  test(`${Object.values(facts)} is refused and leaves nothing behind`, async () => {
    const email = `${code}.${Object.values(facts)}@members.example`;
    await refused(declare(await sumire.signIn(email), facts), 403, code);
    const { User, Session, SignInAttempt } = sumire.db;
    assert.equal(await User.count({ where: { email } }), 0);
    assert.equal(await Session.count({ where: { ticketEmail: email } }), 0);
    assert.equal(await SignInAttempt.count({ where: { email } }), 0);
  });
}

test('a mistyped date can be corrected', async () => {
  const newcomer = await sumire.newcomer();
  await refused(declare(newcomer, { birthDate: '1995-02-30' }), 422, 'invalid_request');
  await refused(declare(newcomer, { birthDate: '2095-06-15' }), 422, 'implausible_birth_date');
  await refused(declare(newcomer, { birthDate: '0095-06-15' }), 422, 'implausible_birth_date');
  assert.ok((await declare(newcomer)).token);
});

test('a birth date cannot be changed afterwards', async () => {
  const first = await sumire.newcomer();
  const secondDevice = await sumire.newcomer(first.email);
  const member = createClient(sumire.url, (await declare(first)).token);
  const birthDate = '1990-01-01';

  await refused(declare(secondDevice, { birthDate }), 401, 'signed_out');
  await refused(declare(member, { birthDate }), 403, 'not_allowed');
  await refused(
    member.patch('/profile/answers', { answers: { birthDate } }),
    422,
    'invalid_request',
  );
  const user = await sumire.db.User.findOne({ where: { email: first.email } });
  assert.equal(user.birthDate, ADULT.birthDate);
});

// In order of time, as the clock only moves forward.
for (const [birthDate, timeZone, comesOfAge] of [
  ['2008-02-10', 'Pacific/Kiritimati', '2026-02-10T00:00+14:00'],
  ['2008-02-10', 'Asia/Tokyo', '2026-02-10T00:00+09:00'],
  ['2008-02-10', 'America/Los_Angeles', '2026-02-10T00:00-08:00'],
  ['2008-02-29', 'Asia/Tokyo', '2026-03-01T00:00+09:00'],
  ['2008-02-29', 'Pacific/Honolulu', '2026-03-01T00:00-10:00'],
]) {
  test(`born ${birthDate} in ${timeZone}, one comes of age at ${comesOfAge}`, async () => {
    const attempt = async () => declare(await sumire.newcomer(), { birthDate, timeZone });
    sumire.clock.advance(new Date(comesOfAge) - sumire.clock.now() - 1);
    await refused(attempt(), 403, 'under_age');
    sumire.clock.advance(1);
    assert.ok((await attempt()).token);
  });
}
