/** Takes everyone so far out of the pool, so that the next members meet only each other. */
export const emptyThePool = ({ db }) =>
  db.query("UPDATE users SET status = 'rejected' WHERE status = 'approved'");

export const shownTo = async (member) =>
  (await member.get('/picks/today')).picks.map((pick) => pick.profile.id);

/** The address of the pick that shows `candidate` to `member` today. */
export async function pickOf(member, candidate) {
  const { picks } = await member.get('/picks/today');
  return `/picks/${picks.find((pick) => pick.profile.id === candidate.id).id}`;
}

export const want = async (member, other) => member.post(`${await pickOf(member, other)}/want`);
export const skip = async (member, other) => member.post(`${await pickOf(member, other)}/skip`);

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
