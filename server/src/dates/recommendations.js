import { findLiveMatch } from '../matches/matches.js';
import { membersOf } from '../policies/matchState.js';
import { loadMembers } from '../profiles/members.js';
import { isOpenAt } from './openingHours.js';
import { presentRestaurant } from './presenters.js';

const MAX_RESULTS = 50;
// Open, then hours unknown, then closed.
const OPENNESS = [true, null, false];

/** An area's restaurants: open ones first, then by the cuisines the two like, then by rating. */
export async function recommendRestaurants(ctx, userId, { area, startAt, matchId }) {
  const diners = matchId ? membersOf(await findLiveMatch(ctx, userId, matchId)) : [userId];
  const members = [...(await loadMembers(ctx, diners)).values()];
  const when = startAt ?? ctx.clock.now();

  return ctx.restaurants.byArea
    .get(area)
    .map((restaurant) => ({
      ...presentRestaurant(restaurant),
      openNow: isOpenAt(restaurant, when),
      likedBy: members
        .filter(({ cuisine }) => cuisine.includes(restaurant.cuisine))
        .map(({ id }) => (id === userId ? 'me' : 'partner'))
        .sort(),
    }))
    .sort(
      (one, other) =>
        OPENNESS.indexOf(one.openNow) - OPENNESS.indexOf(other.openNow) ||
        other.likedBy.length - one.likedBy.length ||
        (other.rating ?? 0) - (one.rating ?? 0),
    )
    .slice(0, MAX_RESULTS);
}
