import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { noticeKinds, sendCard } from '../../../../test/support/actions.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const sumire = await startTestServer();
after(sumire.stop);

async function pushedTo(token) {
  await sumire.waitForJobs();
  return sumire.notifier.collect(token).map(({ kind }) => kind);
}

test('a notice arrives by socket and push, and waits until it is read', async () => {
  const { her, him, path } = await sumire.couple();
  await sumire.waitForJobs();
  await him.put('/me/push-token', { token: 'his-phone' });
  const socket = await him.connect();
  await sendCard(her, path);

  const notice = await socket.next('notice:new');
  assert.equal(notice.title, 'Three questions for you');
  assert.deepEqual(await pushedTo('his-phone'), ['card_received']);
  assert.deepEqual(await noticeKinds(him), ['card_received', 'match_created']);
  await her.post('/notices/read', { ids: [notice.id] });
  assert.equal((await noticeKinds(him)).length, 2);
  await him.post('/notices/read', { ids: [notice.id] });
  assert.deepEqual(await noticeKinds(him), ['match_created']);
});

test('a switched-off topic makes no notice, and the others still do', async () => {
  const [her, him] = [await sumire.member(), await sumire.member({ gender: 'man' })];
  await him.put('/me/push-token', { token: 'quiet-phone' });
  const { topics } = await him.put('/me/notifications/cards', { enabled: false });
  assert.deepEqual(
    topics.map(({ enabled }) => enabled),
    [true, false, true],
  );

  await sendCard(her, `/matches/${await sumire.match(her, him)}`);
  assert.deepEqual(await noticeKinds(him), ['match_created']);
  assert.deepEqual(await pushedTo('quiet-phone'), ['match_created']);
});

test('a device gets no pushes for someone who signed out of it or was replaced on it', async () => {
  const [signedOut, replaced, successor] = await Promise.all([1, 2, 3].map(() => sumire.member()));
  await signedOut.put('/me/push-token', { token: 'first-phone' });
  await signedOut.post('/auth/sign-out');
  await replaced.put('/me/push-token', { token: 'second-phone' });
  await successor.put('/me/push-token', { token: 'second-phone' });

  await sumire.match(signedOut, replaced);
  assert.deepEqual([await pushedTo('first-phone'), await pushedTo('second-phone')], [[], []]);
});

test('a hanging or failing notifier neither delays nor undoes the action', async (t) => {
  let fail;
  const hanging = new Promise((resolve) => (fail = resolve));
  t.mock.method(sumire.notifier, 'send', () =>
    hanging.then(() => Promise.reject(new Error('down'))),
  );

  const { her, him, path } = await sumire.couple();
  assert.equal((await sendCard(her, path)).state, 'sent');
  fail();
  await sumire.waitForJobs();
  assert.equal((await him.get(path)).cardTurn, 'answer');
});
