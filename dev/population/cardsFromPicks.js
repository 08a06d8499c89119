import seedrandom from 'seedrandom';
import { writeCard } from '../../server/src/cards/writer/writeCard.js';
import { rankPicks } from '../../server/src/picks/ranking/rankPicks.js';
import { inventMembers, poolOf } from './inventMembers.js';
import { withTypedAnswers } from './typedAnswers.js';

const CANDIDATES = 2000;
const CARDS = 10;
const DAY = '2027-01-01';

function drawCards(sender, recipient) {
  const cards = [];
  const usedIds = [];
  while (cards.length < CARDS) {
    const card = writeCard({
      seed: `${recipient.id} ${sender.id}`,
      sender: sender.answers,
      recipient: recipient.answers,
      usedIds,
    });
    cards.push(card);
    usedIds.push(...card.map(({ id }) => id));
  }
  return cards;
}

/**
 * For each member, `{ sender, cards }`: their top pick by the real ranking, and the first ten cards
 * (as from `writeCard`) that this pick would draw for them. Picks come from a separate invented
 * population, so a member's cards are the same however many members are given.
 */
export function cardsFromPicks(members, seed) {
  const random = seedrandom.alea(`candidates ${seed}`);
  const candidates = new Map(
    inventMembers(CANDIDATES, `candidates ${seed}`).map((candidate) => [
      candidate.id,
      { ...candidate, answers: withTypedAnswers(candidate.answers, random) },
    ]),
  );
  const pool = poolOf([...candidates.values(), ...members]);
  const excluded = new Set(members.map(({ id }) => id));
  return members.map((member) => {
    const [topPick] = rankPicks(pool, member.id, { day: DAY, excluded });
    const sender = candidates.get(topPick.id);
    return { sender, cards: drawCards(sender, member) };
  });
}
