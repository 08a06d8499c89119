import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../../platform/time.js';
import { CHUNK_SIZE, runDailyPicks } from '../dailyRun.js';
import { lockDueMembers } from '../queue.js';
import { openToday } from '../today.js';
import { addCrowd, emptyThePool, holdOpen, openTwoProcesses, times } from './support.js';

const [ctx, otherCtx] = await openTwoProcesses();
const { db, clock } = ctx;

const setClock = (instant) => clock.advance(new Date(instant) - clock.now());
const runAt = (instant) => {
  setClock(instant);
  return runDailyPicks(ctx);
};
const visit = () => db.User.update({ lastSeenAt: clock.now() }, { where: { status: 'approved' } });
const batches = () => db.PickBatch.findAll({ order: ['day'], raw: true });

beforeEach(async () => {
  await emptyThePool(ctx);
  await db.query('TRUNCATE pick_batches, daily_picks, pick_queue');
  setClock('2027-02-01T12:00+09:00');
});

for (const [timeZone, dawn, hours] of [
  ['Asia/Tokyo', '2027-02-02T05:00+09:00', 24],
  ['Asia/Kathmandu', '2027-02-02T05:00+05:45', 24],
  ['America/New_York', '2027-03-13T05:00-05:00', 23],
  ['America/New_York', '2027-11-06T05:00-04:00', 25],
  ['Europe/London', '2027-03-27T05:00+00:00', 23],
  ['Europe/London', '2027-10-30T05:00+01:00', 25],
]) {
  test(`in ${timeZone} the day that starts at ${dawn} lasts ${hours} hours`, async () => {
    const start = new Date(dawn).getTime();
    const end = start + hours * HOUR;
    setClock(start - HOUR);
    await addCrowd(ctx, 1, () => ({ timeZone }));

    const counts = [];
    for (const instant of [start - 1, start, end - 1, end]) {
      await runAt(instant);
      counts.push(await db.PickBatch.count());
    }
    assert.deepEqual(counts, [0, 1, 1, 2]);
    const [first, second] = await batches();
    assert.equal(first.day, dawn.slice(0, 10));
    assert.deepEqual([first.expiresAt, second.expiresAt], [new Date(end), new Date(end + DAY)]);
  });
}

test('a member who changes zone every hour never has more batches than one who stays', async () => {
  const zones = [
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'Europe/London',
    'Pacific/Auckland',
  ];
  const [traveller, stayer] = await addCrowd(ctx, 2);
  const [travelled, stayed] = [new Map(), new Set()];

  for (let hour = 0; hour < 6 * 24; hour++) {
    const { day, refreshAt } = await openToday(ctx, traveller.id);
    assert.deepEqual(refreshAt, travelled.get(day) ?? refreshAt);
    assert.ok(refreshAt > clock.now());
    travelled.set(day, refreshAt);
    stayed.add((await openToday(ctx, stayer.id)).day);
    assert.ok(travelled.size <= stayed.size);

    await db.User.update({ timeZone: zones[hour % zones.length] }, { where: { id: traveller.id } });
    clock.advance(HOUR);
    await runDailyPicks(otherCtx);
  }
  assert.ok(travelled.size >= 4);
  assert.equal(await db.PickBatch.count({ where: { userId: traveller.id } }), travelled.size);
});

test('the run passes over a member who has been away for 7 days, until their next visit', async () => {
  await addCrowd(ctx, 1);
  for (let day = 2; day <= 12; day++)
    await runAt(`2027-02-${String(day).padStart(2, '0')}T05:00+09:00`);
  assert.equal((await batches()).at(-1).day, '2027-02-08');

  await visit();
  await runDailyPicks(ctx);
  assert.equal((await batches()).at(-1).day, '2027-02-12');
});

const CROWD = 2 * CHUNK_SIZE + 50;

async function crowdIsDue() {
  await addCrowd(ctx, CROWD);
  clock.advance(DAY);
}

async function assertEveryoneHasOneBatch() {
  assert.equal(await db.PickBatch.count(), CROWD);
  assert.equal(await db.DailyPick.count(), 5 * CROWD);
}

test('overlapping runs in two processes make one batch for each member', async () => {
  await crowdIsDue();
  await times(6, (index) => runDailyPicks(index % 2 ? ctx : otherCtx));
  await assertEveryoneHasOneBatch();
});

test('a run works around the chunk that another process holds', async () => {
  await crowdIsDue();
  const commit = await holdOpen(otherCtx, () => lockDueMembers(otherCtx, clock.now(), CHUNK_SIZE));
  await runDailyPicks(ctx).finally(commit);
  assert.equal(await db.PickBatch.count(), CROWD - CHUNK_SIZE);
});

test('a run that loses its connection in mid-chunk is resumed where it stopped', async () => {
  await crowdIsDue();
  await db.sequelize.query(`
    CREATE FUNCTION crash() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM pg_terminate_backend(pg_backend_pid())
        WHERE (SELECT count(DISTINCT user_id) FROM daily_picks) > ${CHUNK_SIZE};
      RETURN NULL;
    END $$;
    CREATE TRIGGER crash AFTER INSERT ON daily_picks EXECUTE FUNCTION crash()`);
  await assert.rejects(runDailyPicks(ctx));
  await db.query('DROP FUNCTION crash CASCADE');
  assert.ok([1, 2].includes((await db.PickBatch.count()) / CHUNK_SIZE));

  await runDailyPicks(otherCtx);
  await assertEveryoneHasOneBatch();
});

test('a server that is stopping starts no further chunk', async () => {
  await crowdIsDue();
  await runDailyPicks({ ...ctx, stopping: AbortSignal.abort() });
  assert.equal(await db.PickBatch.count(), 0);
});
