import seedrandom from 'seedrandom';
import { writeBio } from '../../server/src/profiles/bio/writeBio.js';
import { inventMembers } from '../population/inventMembers.js';
import { withTypedAnswers } from '../population/typedAnswers.js';

/**
 * Invented members with all twelve answers and their first bio. `text` replaces every typed
 * answer, and `sameAnswers` gives everyone the first member's answers.
 */
export function sampleMembers({ count, seed, text, sameAnswers }) {
  const random = seedrandom.alea(`typed answers ${seed}`);
  const sameText = text === undefined ? {} : { favourite: text, workHighlight: text, wish: text };
  const members = inventMembers(count, seed).map((member) => ({
    ...member,
    answers: { ...withTypedAnswers(member.answers, random), ...sameText },
  }));
  return members.map((member) => {
    const { answers } = sameAnswers ? members[0] : member;
    return { ...member, answers, bio: writeBio({ memberId: member.id, answers, variant: 0 }) };
  });
}
