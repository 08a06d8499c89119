import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  agreeOnDate,
  noticeKinds,
  proposeDate,
  report,
  times,
} from '../../../../test/support/actions.js';
import { waitUntil } from '../../../../test/support/polling.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { MINUTE, SECOND } from '../../platform/time.js';

const sumire = await startTestServer();
after(sumire.stop);

async function book(mode, delaySeconds) {
  Object.assign(sumire.booking, { mode, delayMs: delaySeconds * SECOND });
  const couple = await sumire.couple({ him: { paid: true } });
  const proposal = await agreeOnDate(sumire, couple);
  const shown = async () => (await couple.her.get(couple.path)).proposal;
  return { ...couple, proposal, shown };
}

const tablesFor = ({ id }) =>
  [...sumire.booking.tables.values()].filter((held) => held === id).length;

/** Waits until the service's answer is recorded and whatever it set off is done. */
async function answered({ id }) {
  await waitUntil(async () =>
    assert.equal((await sumire.db.DateProposal.findByPk(id)).askAgainAt, null),
  );
  await sumire.waitForJobs();
}

async function assertBothTold({ her, him }, kind) {
  assert.deepEqual([(await noticeKinds(her))[0], (await noticeKinds(him))[0]], [kind, kind]);
}

test('a table confirmed in 30 seconds gives both a reference', async () => {
  const date = await book('confirm', 30);
  const socket = await date.him.connect();
  assert.equal((await date.shown()).state, 'booking');

  await sumire.moveClock(30 * SECOND);
  assert.equal((await socket.next('booking:updated')).state, 'confirmed');
  assert.equal(sumire.booking.tables.get((await date.shown()).bookingRef), date.proposal.id);
  await assertBothTold(date, 'booking_confirmed');
});

test('silence for 120 seconds fails the booking, even before any job has run', async () => {
  const date = await book('silent');
  await sumire.moveClock(120 * SECOND - 1);
  assert.equal((await date.shown()).state, 'booking');
  sumire.clock.advance(1);
  assert.equal((await date.shown()).state, 'booking_failed');

  await sumire.moveClock(0);
  await assertBothTold(date, 'booking_failed');
  const { state, can } = await date.him.get(date.path);
  assert.deepEqual([state, can.propose], ['active', true]);
});

test('a refusal fails the booking at once', async () => {
  const date = await book('fail', 0);
  await answered(date.proposal);
  await assertBothTold(date, 'booking_failed');
});

test('a table confirmed too late is released', async () => {
  const date = await book('confirm', 150);
  await sumire.moveClock(120 * SECOND);
  await sumire.moveClock(30 * SECOND);
  await answered(date.proposal);
  const { state, bookingRef } = await date.shown();
  assert.deepEqual([state, bookingRef, tablesFor(date.proposal)], ['booking_failed', null, 0]);
});

test('a table confirmed after the date was cancelled is released', async () => {
  const date = await book('confirm', 20);
  await date.her.post(`${date.proposal.path}/cancel`);
  await sumire.moveClock(20 * SECOND);
  await answered(date.proposal);
  assert.deepEqual([(await date.shown()).state, tablesFor(date.proposal)], ['cancelled', 0]);
});

for (const [ending, end] of Object.entries({
  cancels: ({ her, proposal }) => her.post(`${proposal.path}/cancel`),
  unmatches: ({ her, path }) => her.post(`${path}/unmatch`),
  reports: ({ her, him }) => report(sumire, her, him),
  leaves: ({ her }) => her.post('/me/leave'),
  async 'is suspended'({ her }) {
    const other = await sumire.member();
    await sumire.match(her, other);
    await (await report(sumire, other, her)).decide('suspend');
  },
})) {
  test(`when she ${ending}, the table is released and he is told`, async () => {
    const date = await book('confirm', 0);
    await answered(date.proposal);
    assert.equal(tablesFor(date.proposal), 1);

    await end(date);
    await sumire.waitForJobs();
    assert.equal(tablesFor(date.proposal), 0);
    const aboutTheDate = (await noticeKinds(date.him)).filter((kind) => kind !== 'match_created');
    assert.deepEqual(aboutTheDate, ['date_cancelled']);
  });
}

test('a double accept asks for one table', async (t) => {
  const asked = t.mock.method(sumire.booking, 'book');
  const { her, him, path } = await sumire.couple({ him: { paid: true } });
  const proposal = await proposeDate(sumire, him, path);
  await Promise.all(times(5, () => her.post(`${proposal.path}/accept`)));
  await sumire.waitForJobs();
  assert.equal(asked.mock.calls.filter((call) => call.arguments[0] === proposal.id).length, 1);
});

for (const [downtime, state, tables] of [
  [40 * SECOND, 'confirmed', 1],
  [5 * MINUTE, 'booking_failed', 0],
]) {
  test(`an answer that came while the server was down for ${downtime / SECOND} s ends as ${state}`, async () => {
    const date = await book('confirm', 10);
    await sumire.restart(() => sumire.clock.advance(downtime));
    await answered(date.proposal);
    assert.deepEqual([(await date.shown()).state, tablesFor(date.proposal)], [state, tables]);
  });
}
