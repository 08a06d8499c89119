import { randomUUID } from 'node:crypto';
import { newPickId } from '../../server/src/picks/generateBatches.js';
import { nextPeriod } from '../../server/src/picks/nextPeriod.js';
import { DAY, earlier, later } from '../../server/src/platform/time.js';
import { pairOf } from '../../server/src/policies/matchState.js';
import { Community } from './Community.js';
import { HOME_ZONE, insertMembers } from './insertMembers.js';
import { insertRows } from './insertRows.js';
import { describeMember, inventMembers } from './inventMembers.js';

const UNMATCH_EVERY = 10;

function matchRow({ userId, candidateId }, { isUnmatched, createdAt, now }) {
  const { userA, userB } = pairOf(userId, candidateId);
  const deadline = later(createdAt, 2 * DAY);
  const match = {
    id: randomUUID(),
    user_a: userA,
    user_b: userB,
    seen_by: [userA, userB],
    created_at: createdAt,
    date_deadline: deadline,
  };
  if (isUnmatched) return { ...match, state: 'unmatched', ended_at: createdAt };
  if (deadline <= now) return { ...match, state: 'expired', ended_at: deadline };
  return { ...match, state: 'active', ended_at: null };
}

async function insertDay({ db, clock }, members, picks, { day, expiresAt }) {
  const expires_at = expiresAt.toISOString();
  await insertRows(db, 'pick_batches', members, ({ id }) => ({ user_id: id, day, expires_at }));
  await insertRows(db, 'daily_picks', picks, ({ userId, candidateId, score, action }) => ({
    id: newPickId(day),
    user_id: userId,
    candidate_id: candidateId,
    day,
    score,
    action,
    expires_at,
  }));

  const times = { createdAt: earlier(expiresAt, DAY), now: clock.now() };
  const matches = picks
    .filter((pick) => pick.madeMatch)
    .map((pick, index) => matchRow(pick, { ...times, isUnmatched: index % UNMATCH_EVERY === 0 }));
  await insertRows(db, 'matches', matches);
}

/**
 * Fills an empty database with invented members in Tokyo who have lived through `days` days of
 * picks, wants, skips, matches and unmatches, by the real ranking. The last day is the clock's
 * own, so everyone has a current batch. Returns the members as `inventMembers` gives them.
 */
export async function seedPopulation(ctx, { members: count, days = 7, seed, onProgress }) {
  const { db } = ctx;
  const now = ctx.clock.now();
  const invented = inventMembers(count, seed);
  const described = invented.map((member) => ({
    ...describeMember(member, now.getUTCFullYear()),
    cuisine: [member.answers.cuisineFirst, member.answers.cuisineSecond],
  }));
  onProgress?.(`Seeding ${count} members`);
  await insertMembers(ctx, described, earlier(now, days * DAY));

  // The 05:00 run writes in order of id, so the rows lie on disk as real ones would.
  const members = invented.toSorted((one, other) => (one.id < other.id ? -1 : 1));
  const community = new Community(members, seed);
  for (let daysAgo = days - 1; daysAgo >= 0; daysAgo--) {
    onProgress?.(`Seeding day ${days - daysAgo} of ${days}`);
    const period = nextPeriod(earlier(now, daysAgo * DAY), HOME_ZONE, null);
    await insertDay(ctx, members, community.liveDay(period.day), period);
  }

  onProgress?.('Seeding wants and blocks');
  await insertRows(db, 'likes', community.openWants(), ({ fromId, toId }) => ({
    from_id: fromId,
    to_id: toId,
    created_at: now,
  }));
  await db.query("INSERT INTO blocks SELECT user_a, user_b FROM matches WHERE state = 'unmatched'");
  await db.query('UPDATE pick_queue SET due_at = $1', [nextPeriod(now, HOME_ZONE, null).expiresAt]);
  await db.query('VACUUM ANALYZE');
  return invented;
}
