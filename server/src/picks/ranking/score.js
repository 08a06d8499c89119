import assert from 'node:assert/strict';
import { HOBBIES } from '../../profiles/choices.js';

const HOBBY_BITS = new Map(Object.keys(HOBBIES).map((hobby, index) => [hobby, 1 << index]));
assert(HOBBY_BITS.size <= 32, 'The ranking keeps hobbies in 32 bits: widen it to add more.');

// Two members have at most ten hobbies between them, and 2520 divides by each of 1 to 10.
// Points are therefore whole numbers, and equal scores compare as equal.
const FIFTH = 2520;
const HOBBY_POINTS = 3 * FIFTH;
const WORK_POINTS = 2 * FIFTH;

function countBits(bits) {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** A set of hobbies as one integer, a bit for each. */
export const toHobbyMask = (hobbies) =>
  hobbies.reduce((mask, hobby) => mask | HOBBY_BITS.get(hobby), 0);

export const countShared = (maskA, maskB) => countBits(maskA & maskB);

/** 0.6 × Jaccard(hobbies) + 0.4 × (same work attitude), in whole points. */
export function pointsFor(maskA, maskB, sameWorkAttitude) {
  const forHobbies = (HOBBY_POINTS * countShared(maskA, maskB)) / countBits(maskA | maskB);
  return forHobbies + (sameWorkAttitude ? WORK_POINTS : 0);
}

/** Nobody who shares fewer of the hobbies in `mask` than this can reach `points`. */
export function fewestSharedFor(points, mask, sameWorkAttitude) {
  const fromHobbies = points - (sameWorkAttitude ? WORK_POINTS : 0);
  return Math.max(0, Math.ceil((fromHobbies * countBits(mask)) / HOBBY_POINTS));
}

/** Points as the score from 0 to 1 that is stored with a pick. */
export const toScore = (points) => points / (HOBBY_POINTS + WORK_POINTS);
