import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  agreeOnDate,
  noticeKinds,
  outcomesOf,
  proposeDate,
  times,
} from '../../../../test/support/actions.js';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, HOUR, later } from '../../platform/time.js';

// With no booking service, as in production.
const sumire = await startTestServer({ standIns: false });
after(sumire.stop);

const HE_PAYS = { him: { paid: true } };
const ahead = (duration) => ({ startAt: later(sumire.clock.now(), duration) });

test('a proposal needs a membership, a time from 2 hours to 14 days ahead, and an open place', async () => {
  const { her, him, path } = await sumire.couple(HE_PAYS);
  const propose = (plan) => proposeDate(sumire, him, path, plan);

  await refused(proposeDate(sumire, her, path), 403, 'membership_required');
  await refused(propose(ahead(2 * HOUR - 1)), 422, 'too_soon');
  await refused(propose(ahead(14 * DAY + 1)), 422, 'too_far');
  await refused(propose({ placeId: 'nowhere' }), 422, 'unknown_place');
  await refused(
    propose({ placeId: 'r_0103', startAt: '2027-02-06T03:00:00+09:00' }),
    422,
    'closed',
  );

  const pastMidnight = { placeId: 'r_0103', startAt: '2027-02-06T02:00:00+09:00' };
  for (const plan of [ahead(2 * HOUR), ahead(14 * DAY), pastMidnight]) {
    const proposal = await propose(plan);
    assert.equal((await him.post(`${proposal.path}/cancel`)).state, 'cancelled');
  }
  assert.deepEqual(await noticeKinds(her), ['match_created']);
});

test('only the partner replies, and only the proposer withdraws', async () => {
  const { her, him, path } = await sumire.couple(HE_PAYS);
  const proposal = await proposeDate(sumire, him, path);
  assert.equal((await proposeDate(sumire, him, path)).id, proposal.id);
  assert.deepEqual((await her.get(path)).proposal.can, {
    reply: true,
    withdraw: false,
    cancel: false,
  });

  await refused(him.post(`${proposal.path}/accept`), 403, 'own_proposal');
  await refused(her.post(`${proposal.path}/cancel`), 403, 'not_your_proposal');
  await her.post(`${proposal.path}/decline`);
  await refused(her.post(`${proposal.path}/accept`), 409, 'proposal_closed');
  assert.equal((await noticeKinds(him))[0], 'proposal_declined');
  assert.equal((await him.get(path)).can.propose, true);
});

test('two proposals that cross leave one', async () => {
  const { her, him, path } = await sumire.couple({ ...HE_PAYS, her: { paid: true } });
  const crossing = [her, him].map((member) => proposeDate(sumire, member, path));
  assert.deepEqual(await outcomesOf(crossing), { ok: 1, proposal_open: 1 });
});

test('an accept that crosses a decline has one outcome', async () => {
  const { her, him, path } = await sumire.couple(HE_PAYS);
  const proposal = await proposeDate(sumire, him, path);
  const replies = ['accept', 'decline'].map((reply) => her.post(`${proposal.path}/${reply}`));
  assert.deepEqual(await outcomesOf(replies), { ok: 1, proposal_closed: 1 });
});

test('an accept counts until the instant of the deadline', async () => {
  const [prompt, late] = await Promise.all(times(2, () => sumire.couple(HE_PAYS)));
  const [first, second] = await Promise.all(
    [prompt, late].map(({ him, path }) => proposeDate(sumire, him, path)),
  );

  sumire.clock.advance(48 * HOUR - 1);
  await prompt.her.post(`${first.path}/accept`);
  await Promise.all([
    sumire.moveClock(1),
    refused(late.her.post(`${second.path}/accept`), 410, 'match_ended'),
  ]);
  const states = [prompt, late].map(
    async ({ matchId }) => (await sumire.db.Match.findByPk(matchId)).state,
  );
  assert.deepEqual(await Promise.all(states), ['date_set', 'expired']);
});

test('a proposal lapses when its time comes unanswered', async () => {
  const { her, him, path } = await sumire.couple(HE_PAYS);
  const proposal = await proposeDate(sumire, him, path, ahead(3 * HOUR));
  sumire.clock.advance(3 * HOUR);
  await refused(her.post(`${proposal.path}/accept`), 409, 'proposal_closed');
  assert.equal((await proposeDate(sumire, him, path)).state, 'proposed');
});

test('a cancellation tells the partner and leaves at least 12 hours', async () => {
  for (const [elapsed, hoursLeft] of [
    [10, 38],
    [40, 12],
    [60, 12],
  ]) {
    const couple = await sumire.couple(HE_PAYS);
    const proposal = await agreeOnDate(sumire, couple);
    await sumire.moveClock(elapsed * HOUR);
    await couple.her.post(`${proposal.path}/cancel`);

    const { state, dateDeadline } = await couple.him.get(couple.path);
    assert.deepEqual(
      [state, new Date(dateDeadline) - sumire.clock.now()],
      ['active', hoursLeft * HOUR],
    );
    assert.equal((await noticeKinds(couple.him))[0], 'date_cancelled');
  }
});

test('after the date the match stays, and another date can be proposed', async () => {
  const couple = await sumire.couple(HE_PAYS);
  const proposal = await agreeOnDate(sumire, couple);
  await sumire.moveClock(4 * DAY);
  await refused(couple.her.post(`${proposal.path}/cancel`), 409, 'proposal_closed');
  assert.equal((await proposeDate(sumire, couple.him, couple.path)).state, 'proposed');
});

test('with no service handed in, nothing is pretended', async () => {
  const { her, him, path } = await sumire.couple(HE_PAYS);
  const socket = await him.connect();
  assert.equal((await her.get(path)).bookingAvailable, false);
  await agreeOnDate(sumire, { her, him, path });
  await sumire.moveClock(HOUR);

  const { state, proposal } = await her.get(path);
  assert.deepEqual([state, proposal.state, proposal.bookingRef], ['date_set', 'accepted', null]);
  assert.match((await socket.next('notice:new')).body, /No table is reserved/);
  assert.equal((await noticeKinds(her))[0], 'date_unreserved');
  assert.equal((await her.get('/membership')).purchasesOpen, false);
  await refused(her.post('/membership/refresh'), 409, 'purchases_closed');
});
