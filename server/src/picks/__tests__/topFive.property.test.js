import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR } from '../../platform/time.js';
import { runDailyPicks } from '../dailyRun.js';
import { openToday } from '../today.js';
import { byStanding, rankByBruteForce } from './bruteForce.js';
import { emptyThePool, openTwoProcesses } from './support.js';
import { anyWorld, storeWorld } from './worlds.js';

const [ctx, otherCtx] = await openTwoProcesses();

const byRun = () => Promise.all([runDailyPicks(ctx), runDailyPicks(otherCtx)]);
const byOpening = (members) => Promise.all(members.map(({ id }) => openToday(otherCtx, id)));
const byBoth = (members) => Promise.all([byOpening(members), byRun()]);

test('the generator finds the top five that brute force finds, however it is started', async () => {
  const poolSizes = new Set();

  async function check(invented, generate, hoursLater) {
    await emptyThePool(ctx);
    ctx.clock.advance(hoursLater * HOUR);
    const now = ctx.clock.now();
    const world = await storeWorld(ctx, invented);
    await generate(world.members.filter((member) => member.status === 'approved'));

    const made = await ctx.db.query(
      'SELECT user_id, candidate_id, day::text, score FROM daily_picks WHERE expires_at > $1',
      [now],
    );
    for (const member of world.members) {
      const allowed = member.status === 'approved' ? rankByBruteForce(member, world) : [];
      const standings = made
        .filter((pick) => pick.user_id === member.id)
        .map(({ candidate_id, day, score }) => {
          const candidate = allowed.find(({ id }) => id === candidate_id);
          assert.ok(candidate, 'an excluded person was picked');
          assert.equal(Number(score.toFixed(5)), candidate.score);
          assert.equal(day, member.today);
          return candidate.standing;
        });
      const best = allowed.slice(0, 5).map((candidate) => candidate.standing);
      assert.deepEqual(standings.sort(byStanding), best);
      if (member.status === 'approved') poolSizes.add(allowed.length);
    }
  }

  const anyStart = fc.constantFrom(byRun, byOpening, byBoth);
  await fc.assert(fc.asyncProperty(anyWorld, anyStart, fc.nat(200), check), {
    seed: 5,
    numRuns: 30,
    // Shrinking a world through the database takes minutes.
    endOnFailure: true,
  });
  for (const size of [0, 1, 2, 3, 4, 5, 6]) assert.ok(poolSizes.has(size), `no pool of ${size}`);
});
