import { tieOrder } from './tieOrder.js';
import { topFive } from './topFive.js';

/** Someone shown on day 0 stays out of that member's picks up to and including day 30. */
export const REPEAT_AFTER_DAYS = 30;

const NOBODY = new Set();

/**
 * A member's picks for a day (`YYYY-MM-DD`), best first, as `{ id, score }`.
 * `excluded`, `wantedBy` and `skippedBy` are sets of member ids.
 */
export function rankPicks(pool, memberId, history) {
  const { day, excluded = NOBODY, wantedBy = NOBODY, skippedBy = NOBODY } = history;
  const member = pool.get(memberId);
  return topFive(pool, member, excluded, tieOrder(member, { day, wantedBy, skippedBy }));
}
