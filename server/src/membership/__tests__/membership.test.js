import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, MINUTE } from '../../platform/time.js';
import { grantPaidPeriod } from '../membership.js';

const sumire = await startTestServer();
after(sumire.stop);

async function subscriber(plan = 'one_month') {
  const member = await sumire.member();
  await sumire.billing.purchase(member.id, plan);
  const { currentPeriodEnd } = await member.post('/membership/refresh');
  return { ...member, timeLeft: () => new Date(currentPeriodEnd) - sumire.clock.now() };
}
const tierOf = async (member) => (await member.get('/membership')).tier;

test('a purchase is stored once billing confirms it', async () => {
  const member = await subscriber('three_month');
  assert.deepEqual(await member.get('/membership'), {
    tier: 'paid',
    plan: 'three_month',
    currentPeriodEnd: '2027-05-01T03:00:00.000Z',
    autoRenew: true,
    purchasesOpen: true,
  });
});

test('nothing that the app says makes anyone paid', async () => {
  const member = await sumire.member();
  const claim = { tier: 'paid', plan: 'one_month', currentPeriodEnd: '2099-01-01T00:00:00Z' };
  assert.equal((await member.post('/membership/refresh', claim)).tier, 'free');
});

test('a renewal leaves no gap, even before any job has run', async () => {
  const member = await subscriber();
  sumire.clock.advance(member.timeLeft());
  assert.equal(await tierOf(member), 'paid');
});

test('after cancelling, access lasts exactly to the period’s end', async () => {
  const member = await subscriber();
  sumire.billing.cancelRenewal(member.id);
  await sumire.moveClock(member.timeLeft() - 1);
  assert.equal(await tierOf(member), 'paid');
  sumire.clock.advance(1);
  const { tier, autoRenew } = await member.get('/membership');
  assert.deepEqual([tier, autoRenew], ['free', false]);
});

test('leaving does not stop a renewal', async () => {
  const member = await subscriber();
  await member.post('/me/leave');
  assert.equal((await member.get('/membership')).autoRenew, true);
  await sumire.moveClock(member.timeLeft());
  const stored = await sumire.db.Membership.findByPk(member.id);
  assert.ok(stored.autoRenew && stored.currentPeriodEnd > sumire.clock.now());
});

test('a renewal is picked up after billing was out of reach', async (t) => {
  const member = await subscriber();
  const outage = t.mock.method(sumire.billing, 'getStatus', () =>
    Promise.reject(new Error('down')),
  );
  await sumire.moveClock(member.timeLeft());
  assert.equal(await tierOf(member), 'free');
  await refused(member.post('/membership/refresh'), 503, 'unavailable');

  outage.mock.restore();
  await sumire.moveClock(15 * MINUTE);
  assert.equal(await tierOf(member), 'paid');
});

test('a granted period is not undone by billing, and ends on time', async () => {
  const member = await sumire.member();
  await grantPaidPeriod(sumire.ctx, member.id, 3);
  await grantPaidPeriod(sumire.ctx, member.id, 4);
  sumire.clock.advance(7 * DAY - 1);
  assert.equal((await member.post('/membership/refresh')).tier, 'paid');
  sumire.clock.advance(1);
  assert.equal(await tierOf(member), 'free');
});
