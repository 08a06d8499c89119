import { DateTime } from 'luxon';
import { rankPicks } from '../../server/src/picks/ranking/rankPicks.js';
import { topFive } from '../../server/src/picks/ranking/topFive.js';
import { Community } from '../population/Community.js';
import { inventMembers } from '../population/inventMembers.js';

const FIRST_DAY = DateTime.utc(2027, 1, 1);

function rankWithTiesInIdOrder(members) {
  const ids = members.map((member) => member.id).sort();
  const places = new Map(ids.map((id, place) => [id, place]));
  return (pool, memberId, { excluded }) =>
    topFive(pool, pool.get(memberId), excluded, (candidate) => places.get(candidate.id));
}

/** A want is shown back when the other person opens a day that holds its sender, then or later. */
function simulate(members, { days, seed, rank }) {
  const community = new Community(members, seed, rank);
  const matched = new Set();
  const unseenWants = new Set();
  const count = { matches: 0, wants: 0, shownBack: 0 };

  for (let index = 0; index < days; index++) {
    const seen = community
      .liveDay(FIRST_DAY.plus({ days: index }).toISODate())
      .filter((pick) => pick.action !== 'none');
    for (const { userId, candidateId, action, madeMatch } of seen) {
      if (madeMatch) {
        count.matches++;
        matched.add(userId).add(candidateId);
      } else if (action === 'want') {
        count.wants++;
        unseenWants.add(userId + candidateId);
      }
    }
    for (const { userId, candidateId } of seen) {
      if (unseenWants.delete(candidateId + userId)) count.shownBack++;
    }
  }
  return {
    matches: count.matches,
    membersMatched: matched.size / members.length,
    wantsShownBack: count.wants === 0 ? 0 : count.shownBack / count.wants,
  };
}

/** Lives the same days twice. `uplift` is null when ties in id order made no match at all. */
export function compareTieOrders({ members: count, days, seed }) {
  const members = inventMembers(count, seed);
  const product = simulate(members, { days, seed, rank: rankPicks });
  const idOrder = simulate(members, { days, seed, rank: rankWithTiesInIdOrder(members) });
  const uplift = idOrder.matches === 0 ? null : product.matches / idOrder.matches;
  return { product, idOrder, uplift };
}
