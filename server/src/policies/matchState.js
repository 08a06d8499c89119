export const LIVE_STATES = ['active', 'date_set'];

/** A deadline holds from its instant, whether or not the expiry has been written yet. */
export const isLive = ({ state, dateDeadline }, now) =>
  state === 'date_set' || (state === 'active' && dateDeadline > now);

export const membersOf = (match) => [match.userA, match.userB];

export const partnerOf = (match, userId) => (match.userA === userId ? match.userB : match.userA);

/** Matches and blocks store a pair once, lower id first. */
export function pairOf(oneId, otherId) {
  const [userA, userB] = [oneId, otherId].sort();
  return { userA, userB };
}
