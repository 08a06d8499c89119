import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WORK_ATTITUDES } from '../../profiles/choices.js';
import { reasonFor } from '../reason.js';

const MINE = ['seaside', 'walking', 'novels', 'theatre', 'pottery'];
const OTHERS = ['cafes', 'yoga', 'series', 'cinema', 'trivia'];
const viewer = { hobbies: MINE, workAttitude: 'team', area: 'ebisu' };

for (const [shared, workAttitude, area, line] of [
  [
    5,
    'team',
    'ueno',
    'You share all five interests, from the seaside to pottery, and you see work the same way.',
  ],
  [4, 'craft', 'ebisu', 'You share four interests, from the seaside to theatre.'],
  [3, 'craft', 'ueno', 'You both like the seaside, a good walk and novels.'],
  [1, 'team', 'ueno', 'You both like the seaside, and you see work the same way.'],
  [0, 'team', 'ebisu', 'For both of you, work is about the people you do it with.'],
  [0, 'craft', 'ebisu', 'You would both like to meet in Ebisu.'],
  [
    0,
    'craft',
    'ueno',
    'Your interests are all different, so you each have something to show the other.',
  ],
]) {
  test(line, () => {
    const hobbies = [...MINE.slice(0, shared), ...OTHERS.slice(shared)];
    assert.equal(reasonFor(viewer, { hobbies, workAttitude, area }), line);
  });
}

test('every work attitude has its own line', () => {
  const lines = Object.keys(WORK_ATTITUDES).map((workAttitude) =>
    reasonFor({ hobbies: MINE, workAttitude }, { hobbies: OTHERS, workAttitude }),
  );
  assert.equal(new Set(lines).size, lines.length);
  for (const line of lines) assert.doesNotMatch(line, /undefined/);
});
