import { countShared, fewestSharedFor, pointsFor, toScore } from './score.js';

const PICKS_PER_DAY = 5;

const lowestPoints = (best) => (best.length < PICKS_PER_DAY ? 0 : best.at(-1).points);

function keepIfAmongBest(best, id, points, place) {
  let rank = best.length;
  while (rank > 0 && (points - best[rank - 1].points || best[rank - 1].place - place) > 0) rank--;
  if (rank === PICKS_PER_DAY) return;
  best.splice(rank, 0, { id, points, place });
  if (best.length > PICKS_PER_DAY) best.pop();
}

function shelvesSharing(count, mask, masks) {
  const indexes = [];
  for (let index = 0; index < masks.length; index++) {
    if (countShared(mask, masks[index]) === count) indexes.push(index);
  }
  return indexes;
}

// Most hobbies in common first: the bar rises at once, and nearly every shelf stays unopened.
function scanGroup(best, { masks, shelves }, mask, sameWorkAttitude, excluded, placeInTie) {
  const fewestShared = () => fewestSharedFor(lowestPoints(best), mask, sameWorkAttitude);
  for (let shared = countShared(mask, mask); shared >= fewestShared(); shared--) {
    for (const index of shelvesSharing(shared, mask, masks)) {
      const points = pointsFor(mask, masks[index], sameWorkAttitude);
      for (const candidate of shelves[index]) {
        if (excluded(candidate)) continue;
        keepIfAmongBest(best, candidate.id, points, placeInTie(candidate));
      }
    }
  }
}

/**
 * The five highest scores for a member of the pool, best first, as `{ id, score }`.
 * Among equal scores, the lowest `placeInTie(candidate)` leads.
 */
export function topFive(pool, member, excludedIds, placeInTie) {
  const { mask } = member;
  const excluded = (candidate) => candidate === member || excludedIds.has(candidate.id);
  const groups = pool.groupsFor(member);
  const likeMinded = groups.find((group) => group.workAttitude === member.group.workAttitude);
  const best = [];

  if (likeMinded) scanGroup(best, likeMinded, mask, true, excluded, placeInTie);
  // In a large pool these five already beat identical hobbies with another attitude to work.
  if (lowestPoints(best) <= pointsFor(mask, mask, false)) {
    for (const group of groups) {
      if (group !== likeMinded) scanGroup(best, group, mask, false, excluded, placeInTie);
    }
  }
  return best.map(({ id, points }) => ({ id, score: toScore(points) }));
}
