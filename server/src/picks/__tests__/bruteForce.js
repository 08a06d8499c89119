// The rule for picks, written as plainly as it is stated and sharing no code with the ranking.

function score(one, other) {
  const shared = one.hobbies.filter((hobby) => other.hobbies.includes(hobby)).length;
  const jaccard = shared / new Set([...one.hobbies, ...other.hobbies]).size;
  return Number((0.6 * jaccard + 0.4 * (one.workAttitude === other.workAttitude)).toFixed(5));
}

const daysBetween = (first, last) => (Date.parse(last) - Date.parse(first)) / 86_400_000;

function yearsApart(one, other) {
  const [first, last] = [one.birthDate, other.birthDate].sort();
  return last.slice(0, 4) - first.slice(0, 4) - (last.slice(5) < first.slice(5));
}

/** Compares two lists of numbers, first difference first. */
export const byStanding = (one, other) =>
  one.map((value, index) => value - other[index]).find(Boolean) ?? 0;

/**
 * Everyone the member may be shown, best first. `standing` holds the score and each tie-break but
 * the final hash, so candidates of the same standing are equally right.
 */
export function rankByBruteForce(member, { members, picks, likes, blocks, matches }) {
  const isPair = (other) => (link) =>
    [link.from, link.to].includes(member.id) && [link.from, link.to].includes(other.id);
  const toMember = (other) => (link) => link.from === other.id && link.to === member.id;
  const recentPicks = picks.filter(({ day }) => daysBetween(day, member.today) <= 30);
  const skips = recentPicks.filter((pick) => pick.action === 'skip');
  const liveMatches = matches.filter(
    ({ state, hoursLeft }) => state === 'date_set' || (state === 'active' && hoursLeft > 0),
  );

  return members
    .filter((other) => other !== member && other.status === 'approved')
    .filter((other) => other.gender === member.seekingGender)
    .filter((other) => other.seekingGender === member.gender)
    .filter((other) => !recentPicks.some(({ from, to }) => from === member.id && to === other.id))
    .filter((other) => !blocks.some(isPair(other)) && !liveMatches.some(isPair(other)))
    .map((other) => ({
      id: other.id,
      score: score(member, other),
      standing: [
        1 - score(member, other),
        likes.some(toMember(other)) ? 0 : 1,
        skips.some(toMember(other)) ? 1 : 0,
        Math.floor(yearsApart(member, other) / 5),
        other.area === member.area ? 0 : 1,
      ],
    }))
    .sort((one, other) => byStanding(one.standing, other.standing));
}
