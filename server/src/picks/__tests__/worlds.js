import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { insertMembers } from '../../../../dev/population/insertMembers.js';
import { DAY, HOUR, earlier, later } from '../../platform/time.js';
import { pairOf } from '../../policies/matchState.js';
import { HOBBY_GROUPS } from '../../profiles/choices.js';

const ZONES = ['Asia/Tokyo', 'America/New_York', 'Europe/London', 'Asia/Kathmandu'];
const anyGender = fc.constantFrom('woman', 'man');

// Few options for each answer, so that ties are as common as in a large pool.
const anyMember = fc.record({
  status: fc.oneof(
    { arbitrary: fc.constant('approved'), weight: 8 },
    fc.constantFrom('pending', 'rejected', 'suspended', 'expelled', 'left'),
  ),
  gender: anyGender,
  seekingGender: anyGender,
  timeZone: fc.constantFrom(...ZONES),
  birthDate: fc.constantFrom('1984-02-29', '1991-06-14', '1991-06-16', '1996-06-15', '2008-12-31'),
  area: fc.constantFrom('ebisu', 'ueno'),
  workAttitude: fc.constantFrom('craft', 'team', 'balance'),
  hobbies: fc.tuple(
    ...Object.values(HOBBY_GROUPS).map((group) => fc.constantFrom(...Object.keys(group).slice(-2))),
  ),
});

/** Links between two different members, by their places in the list, no two with the same key. */
function anyLinks(size, maxLength, fields, selector) {
  const link = fc
    .record({ from: fc.nat(size - 1), step: fc.integer({ min: 1, max: size - 1 }), ...fields })
    .map(({ step, ...rest }) => ({ ...rest, to: (rest.from + step) % size }));
  return fc.uniqueArray(link, { maxLength, size: 'max', selector });
}

const oneWay = ({ from, to }) => `${from} ${to}`;
const eitherWay = ({ from, to }) => [from, to].sort().join(' ');

const PICK = {
  daysAgo: fc.constantFrom(1, 2, 29, 30, 31, 400),
  action: fc.constantFrom('none', 'want', 'skip'),
};
const MATCH = {
  state: fc.constantFrom('active', 'date_set', 'expired', 'closed'),
  hoursLeft: fc.constantFrom(-1, 0, 1),
};

/** Members and all that has passed between them. */
export const anyWorld = fc.integer({ min: 2, max: 90 }).chain((size) =>
  fc.record({
    members: fc.array(anyMember, { minLength: size, maxLength: size }),
    picks: anyLinks(size, Math.ceil((size * size) / 5), PICK, oneWay),
    likes: anyLinks(size, Math.ceil((size * size) / 10), {}, oneWay),
    blocks: anyLinks(size, size * 2, {}, eitherWay),
    matches: anyLinks(size, size * 2, MATCH, eitherWay),
  }),
);

function localDay({ timeZone }, now, daysAgo = 0) {
  const time = DateTime.fromJSDate(now, { zone: timeZone });
  return time.minus({ days: daysAgo + (time.hour < 5 ? 1 : 0) }).toISODate();
}

/** Stores a world as of now under new ids, and gives it back with its ids and days. */
export async function storeWorld(ctx, world) {
  const { db } = ctx;
  const now = ctx.clock.now();
  const members = world.members.map((member) => ({
    ...member,
    id: randomUUID(),
    today: localDay(member, now),
  }));
  const withIds = (link) => ({ ...link, from: members[link.from].id, to: members[link.to].id });
  const withDay = (pick) => ({ ...pick, day: localDay(members[pick.from], now, pick.daysAgo) });
  const picks = world.picks.map(withDay).map(withIds);
  const likes = world.likes.map(withIds);
  const blocks = world.blocks.map(withIds);
  const matches = world.matches.map(withIds);
  const store = (Model, rows) => Model.bulkCreate(rows, { returning: false });

  await insertMembers(ctx, members, earlier(now, 500 * DAY));
  await store(
    db.DailyPick,
    picks.map(({ from, to, day, daysAgo, action }) => ({
      userId: from,
      candidateId: to,
      day,
      score: 0,
      action,
      expiresAt: earlier(now, (daysAgo - 1) * DAY),
    })),
  );
  await store(
    db.Like,
    likes.map(({ from, to }) => ({ fromId: from, toId: to, createdAt: now })),
  );
  await store(
    db.Block,
    blocks.map(({ from, to }) => pairOf(from, to)),
  );
  await store(
    db.Match,
    matches.map(({ from, to, state, hoursLeft }) => ({
      ...pairOf(from, to),
      state,
      createdAt: earlier(now, DAY),
      dateDeadline: later(now, hoursLeft * HOUR),
    })),
  );
  return { members, picks, likes, blocks, matches };
}
