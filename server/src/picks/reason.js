import { AREAS, HOBBIES } from '../profiles/choices.js';

/** Each follows “work is about”. */
const WORK_PHRASES = {
  craft: 'getting really good at something',
  purpose: 'being useful to someone',
  team: 'the people you do it with',
  challenge: 'taking on something new',
  balance: 'doing it well, then living well',
};

const list = new Intl.ListFormat('en-GB');

function inCommon(hobbies) {
  const names = hobbies.map((hobby) => HOBBIES[hobby].toLowerCase());
  if (names.length <= 3) return `You both like ${list.format(names)}`;
  const howMany = names.length === 5 ? 'all five' : 'four';
  return `You share ${howMany} interests, from ${names[0]} to ${names.at(-1)}`;
}

/** One true line on why a candidate was picked. It draws on the two profiles and nothing else. */
export function reasonFor(viewer, candidate) {
  const shared = candidate.hobbies.filter((hobby) => viewer.hobbies.includes(hobby));
  const sameWork = viewer.workAttitude === candidate.workAttitude;

  if (shared.length > 0 && sameWork) return `${inCommon(shared)}, and you see work the same way.`;
  if (shared.length > 0) return `${inCommon(shared)}.`;
  if (sameWork) return `For both of you, work is about ${WORK_PHRASES[viewer.workAttitude]}.`;
  if (viewer.area === candidate.area)
    return `You would both like to meet in ${AREAS[viewer.area]}.`;
  return 'Your interests are all different, so you each have something to show the other.';
}
