import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Pool } from '../Pool.js';
import { rankPicks } from '../rankPicks.js';
import { tieOrder } from '../tieOrder.js';

const MINE = ['hiking', 'running', 'novels', 'theatre', 'pottery'];
const OTHERS = ['cafes', 'yoga', 'series', 'cinema', 'trivia'];
const day = '2027-03-01';

const sharing = (count) => [...MINE.slice(0, count), ...OTHERS.slice(count)];
const candidate = (id, traits) => ({
  id,
  gender: 'man',
  seekingGender: 'woman',
  birthDate: '1995-06-15',
  area: 'ebisu',
  hobbies: MINE,
  workAttitude: 'craft',
  ...traits,
});
const me = candidate('me', { gender: 'woman', seekingGender: 'man' });
const rank = (candidates, history) =>
  rankPicks(new Pool([me, ...candidates]), 'me', { day, ...history });
const ids = (picks) => picks.map((pick) => pick.id);

test('the score is 0.6 × Jaccard of hobbies + 0.4 for the same work attitude', () => {
  const picks = rank([
    candidate('nothing', { hobbies: sharing(0), workAttitude: 'team' }),
    candidate('two', { hobbies: sharing(2), workAttitude: 'team' }),
    candidate('two and work', { hobbies: sharing(2) }),
    candidate('five', { workAttitude: 'team' }),
    candidate('four and work', { hobbies: sharing(4) }),
    candidate('everything'),
  ]);
  assert.deepEqual(picks, [
    { id: 'everything', score: 1 },
    { id: 'four and work', score: 0.8 },
    { id: 'five', score: 0.6 },
    { id: 'two and work', score: 0.55 },
    { id: 'two', score: 0.15 },
  ]);
});

test('four shared hobbies tie exactly with a shared work attitude alone', () => {
  const pair = [
    candidate('hobbies', { hobbies: sharing(4), workAttitude: 'team' }),
    candidate('work', { hobbies: sharing(0) }),
  ];
  assert.deepEqual(ids(rank(pair, { wantedBy: new Set(['hobbies']) })), ['hobbies', 'work']);
  assert.deepEqual(ids(rank(pair, { wantedBy: new Set(['work']) })), ['work', 'hobbies']);
});

test('equal scores go by want, then no skip, then age band, then area', () => {
  const picks = rank(
    [
      candidate('skipped me'),
      candidate('five years older', { birthDate: '1990-06-15' }),
      candidate('elsewhere', { area: 'ueno' }),
      candidate('just in my band', { birthDate: '1990-06-16' }),
      candidate('wants me', { birthDate: '1950-01-01', area: 'ueno' }),
    ],
    { wantedBy: new Set(['wants me']), skippedBy: new Set(['skipped me']) },
  );
  assert.deepEqual(ids(picks), [
    'wants me',
    'just in my band',
    'elsewhere',
    'five years older',
    'skipped me',
  ]);
});

test('a want never lifts a lower score', () => {
  const pair = [candidate('wants me', { hobbies: sharing(4) }), candidate('skipped me')];
  const history = { wantedBy: new Set(['wants me']), skippedBy: new Set(['skipped me']) };
  assert.deepEqual(ids(rank(pair, history)), ['skipped me', 'wants me']);
});

test('the last tie-break is the same from both sides, and changes by the day', () => {
  const lookAlikes = Array.from({ length: 50 }, (_, index) => candidate(`look-alike ${index}`));
  const pool = new Pool([me, ...lookAlikes]);
  const place = (from, to) =>
    tieOrder(pool.get(from), { day, wantedBy: new Set(), skippedBy: new Set() })(pool.get(to));

  for (const { id } of lookAlikes) assert.equal(place('me', id), place(id, 'me'));
  assert.deepEqual(rank(lookAlikes), rank(lookAlikes.toReversed()));
  assert.notDeepEqual(rank(lookAlikes), rank(lookAlikes, { day: '2027-03-02' }));
});

test('both must seek each other, and nobody is their own pick', () => {
  const pool = new Pool([
    candidate('me', { seekingGender: 'man' }),
    candidate('seeks men', { seekingGender: 'man' }),
    candidate('seeks women'),
    candidate('a woman', { gender: 'woman', seekingGender: 'man' }),
  ]);
  assert.deepEqual(ids(rankPicks(pool, 'me', { day })), ['seeks men']);
});

test('the pool follows members who change or go', () => {
  const pool = new Pool([me, ...['a', 'b', 'c', 'd'].map((id) => candidate(id))]);
  pool.delete('a');
  pool.set(candidate('d', { hobbies: sharing(4) }));
  pool.set(candidate('b', { seekingGender: 'man' }));
  assert.deepEqual(rankPicks(pool, 'me', { day }), [
    { id: 'c', score: 1 },
    { id: 'd', score: 0.8 },
  ]);
});
