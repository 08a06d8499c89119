import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentPool } from '../currentPool.js';
import { addCrowd, holdOpen, openTwoProcesses, times } from './support.js';

const [ctx, otherCtx] = await openTwoProcesses();

const isInPool = async ({ id }) => Boolean((await currentPool(ctx)).get(id));
const expel = ({ id }) => otherCtx.db.User.update({ status: 'expelled' }, { where: { id } });

test('the first load holds every approved member, over several pages', async () => {
  const members = await addCrowd(otherCtx, 2500, (index) => ({
    status: index % 10 ? 'approved' : 'pending',
  }));
  const pool = await currentPool(ctx);
  for (const { id, status } of members) assert.equal(Boolean(pool.get(id)), status === 'approved');
});

test('a slow transaction that commits after a later one is still seen', async () => {
  const [slow, quick] = await addCrowd(otherCtx, 2);
  const commit = await holdOpen(otherCtx, () => expel(slow));
  await expel(quick);
  const meanwhile = [await isInPool(slow), await isInPool(quick)];
  await commit();

  assert.deepEqual(meanwhile, [true, false]);
  assert.equal(await isInPool(slow), false);
});

test('a member who is made a reviewer leaves the pool', async () => {
  const [member] = await addCrowd(otherCtx, 1);
  assert.equal(await isInPool(member), true);
  await otherCtx.db.User.update({ role: 'reviewer' }, { where: { id: member.id } });
  assert.equal(await isInPool(member), false);
});

test('a caller with no connection does not hold up those who have them all', async () => {
  const { databasePoolSize } = ctx.settings;
  let connected = 0;
  let onAllConnected;
  const outsider = new Promise((resolve) => (onAllConnected = resolve)).then(() => ({
    pool: currentPool(ctx),
  }));

  const pools = await times(databasePoolSize, () =>
    ctx.db.transaction(async () => {
      connected += 1;
      if (connected === databasePoolSize) onAllConnected();
      await outsider;
      return currentPool(ctx);
    }),
  );
  assert.deepEqual(new Set(pools), new Set([await (await outsider).pool]));
});
