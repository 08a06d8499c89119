import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { refused, upload } from '../../../../test/support/client.js';
import { portrait } from '../../../../test/support/factories.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, MINUTE } from '../../platform/time.js';
import { idImageFolder } from '../applications.js';

const sumire = await startTestServer();
after(sumire.stop);

const BOTH_CHECKS = { idConfirmed: true, socialConfirmed: true };
const decide = async ({ applicationId }, decision, body = BOTH_CHECKS) =>
  (await sumire.reviewer()).post(`/staff/applications/${applicationId}/${decision}`, body);
const stepOf = async (person) => (await person.get('/me')).step;

test('the queue is oldest first, with what a reviewer compares', async () => {
  const reviewer = await sumire.reviewer();
  const first = await sumire.applicant({ birthDate: '1992-02-29' });
  sumire.clock.advance(MINUTE);
  const second = await sumire.applicant();

  const { applications, total } = await reviewer.get('/staff/applications');
  assert.equal(total, 2);
  assert.deepEqual(
    applications.map(({ profile }) => profile.id),
    [first.id, second.id],
  );
  assert.equal(applications[0].birthDate, '1992-02-29');
  assert.equal(applications[0].socialCode, (await first.get('/verification')).socialCode);

  const [{ url }] = applications[0].idImages;
  const image = await reviewer.call('GET', url);
  assert.deepEqual([image.status, image.headers.get('Cache-Control')], [200, 'no-store']);
  await refused(first.get(url), 403, 'not_allowed');
});

test('an application needs both checks, and is fixed once submitted', async () => {
  const person = await sumire.member({ status: 'pending' });
  const link = (url) => person.post('/verification/social', { url });
  await refused(person.post('/verification/submit'), 422, 'no_social');
  for (const url of ['@aoi', 'javascript:alert(1)', 'aoi@example.com']) {
    await refused(link(url), 422, 'invalid_url');
  }
  assert.equal((await link(' Ｓocial.example/Aoi ')).socialUrl, 'https://social.example/Aoi');
  await refused(person.post('/verification/submit'), 422, 'no_id');

  const sides = upload({ front: await portrait(), back: await portrait() });
  assert.deepEqual((await person.post('/verification/id', sides)).idSides, ['front', 'back']);
  assert.equal((await person.post('/verification/submit')).state, 'pending');
  assert.equal(await stepOf(person), 'screening');
  await refused(link('social.example/other'), 409, 'already_submitted');
});

test('approval needs both confirmations, earns the badges and tells the applicant', async () => {
  const applicant = await sumire.applicant();
  const socket = await applicant.connect();
  await refused(
    decide(applicant, 'approve', { ...BOTH_CHECKS, socialConfirmed: false }),
    422,
    'unconfirmed',
  );
  await decide(applicant, 'approve');

  await socket.next('account:updated');
  assert.equal(await stepOf(applicant), 'member');
  assert.deepEqual((await applicant.get('/profile')).profile.badges, [
    'age_verified',
    'social_verified',
  ]);
  assert.equal((await sumire.inbox.take(applicant.email)).subject, 'Welcome to Sumire');
});

test('a rejected applicant sees why and can apply again', async () => {
  const applicant = await sumire.applicant();
  await refused(decide(applicant, 'reject', { reason: ' ' }), 422, 'empty');
  await decide(applicant, 'reject', { reason: 'The ID is blurred.' });
  const { state, reason } = await applicant.get('/verification');
  assert.deepEqual([state, reason], ['rejected', 'The ID is blurred.']);

  await applicant.post('/verification/again');
  assert.equal(await stepOf(applicant), 'verification');
  await decide({ applicationId: await sumire.apply(applicant) }, 'approve');
  assert.equal(await stepOf(applicant), 'member');
});

test('of two reviewers deciding at once, the second is told', async () => {
  const applicant = await sumire.applicant();
  const outcomes = await Promise.allSettled([
    decide(applicant, 'approve'),
    decide(applicant, 'reject', { reason: 'Blurred.' }),
  ]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), [
    'already_decided',
    undefined,
  ]);
});

test('a handed-in screening service approves, rejects or leaves it to a reviewer', async () => {
  const states = [];
  for (const mode of ['approve', 'reject', 'reviewer']) {
    sumire.screening.mode = mode;
    const applicant = await sumire.applicant();
    await sumire.waitForJobs();
    states.push((await applicant.get('/verification')).state);
  }
  assert.deepEqual(states, ['approved', 'rejected', 'pending']);
});

test('ID images go 30 days after the decision, or after an upload never submitted', async () => {
  const [decided, waiting] = [await sumire.applicant(), await sumire.applicant()];
  const abandoned = await sumire.member({ status: 'pending' });
  for (let uploads = 0; uploads < 2; uploads += 1) {
    await abandoned.post('/verification/id', upload({ front: await portrait() }));
  }
  await sumire.moveClock(10 * DAY);
  await decide(decided, 'approve');

  async function filesAfter(duration) {
    await sumire.moveClock(duration);
    await sumire.waitForJobs();
    return [abandoned, decided, waiting].map(
      ({ id }) => fs.readdirSync(sumire.ctx.files.locate(idImageFolder(id))).length,
    );
  }
  assert.deepEqual(await filesAfter(20 * DAY - 1), [1, 1, 1]);
  assert.deepEqual(await filesAfter(1), [0, 1, 1]);
  assert.deepEqual(await filesAfter(10 * DAY), [0, 0, 1]);
});
