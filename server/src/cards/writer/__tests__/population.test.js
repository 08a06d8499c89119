import assert from 'node:assert/strict';
import { test } from 'node:test';
import seedrandom from 'seedrandom';
import { cardsFromPicks } from '../../../../../dev/population/cardsFromPicks.js';
import { inventMembers } from '../../../../../dev/population/inventMembers.js';
import { withTypedAnswers } from '../../../../../dev/population/typedAnswers.js';
import { HOBBIES, HOBBY_GROUPS } from '../../../profiles/choices.js';
import { BANK } from '../bank.js';
import { QUESTIONS_BY_ID } from './fixtures.js';

const SEED = 'cards';
const random = seedrandom.alea(SEED);
const members = inventMembers(10_000, SEED).map((member) => ({
  ...member,
  answers: withTypedAnswers(member.answers, random),
}));
const pairs = cardsFromPicks(members, SEED).map(({ sender, cards }, index) => ({
  sender: sender.answers,
  recipient: members[index].answers,
  cards,
}));
const allCards = pairs.flatMap(({ cards }) => cards);

const HOBBY_FACTS = Object.keys(HOBBY_GROUPS);
const CUISINE_FACTS = ['cuisineFirst', 'cuisineSecond'];

function questionsOn(fact, { sender, recipient }) {
  const answer = recipient[fact];
  if (HOBBY_FACTS.includes(fact)) return BANK.hobbies[answer];
  if (CUISINE_FACTS.includes(fact)) return BANK.cuisines[answer];
  if (fact === 'area') return BANK.areas[answer];
  if (fact === 'favourite') return BANK.favourites[recipient.favouriteOf];
  if (fact !== 'workAttitude') return BANK[fact] ?? [];
  return BANK.workAttitudes[answer].concat(BANK.workContrasts[answer][sender.workAttitude] ?? []);
}

const isShared = (fact, { sender, recipient }) =>
  (CUISINE_FACTS.includes(fact) ? CUISINE_FACTS : [fact]).some(
    (key) => sender[key] === recipient[fact],
  );

const countDistinct = (questions, describe) => new Set(questions.map(describe)).size;

test('nothing repeats in ten cards', () => {
  for (const { cards } of pairs) {
    assert.equal(
      countDistinct(cards.flat(), ({ text }) => text),
      30,
    );
  }
});

test('every question on all ten cards traces to a fact in the recipient’s profile', () => {
  for (const pair of pairs) {
    for (const { id, fact, text } of pair.cards.flat()) {
      assert.ok(questionsOn(fact, pair).includes(QUESTIONS_BY_ID.get(id)), text);
    }
  }
});

test('a shared hobby opens the first card whenever there is one', () => {
  const sharing = pairs.filter((pair) => HOBBY_FACTS.some((fact) => isShared(fact, pair)));
  assert.ok(sharing.length > 9000);
  for (const pair of sharing) {
    const [[{ id, fact, tag }]] = pair.cards;
    assert.ok(isShared(fact, pair));
    assert.equal(QUESTIONS_BY_ID.get(id).kind, 'shared');
    assert.equal(tag, `In common · ${HOBBIES[pair.recipient[fact]]}`);
  }
});

test('no question is on more than 8% of first cards, whatever it quotes', (t) => {
  const counts = new Map();
  for (const { id } of pairs.flatMap(({ cards }) => cards[0])) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  const share = Math.max(...counts.values()) / pairs.length;
  t.diagnostic(`${counts.size} questions; the commonest is on ${(share * 100).toFixed(1)}%`);
  assert.ok(share <= 0.08);
});

test('claims of common ground or of a difference are true', () => {
  for (const pair of pairs) {
    for (const { id, fact, tag, text } of pair.cards.flat()) {
      const { kind } = QUESTIONS_BY_ID.get(id);
      if (kind === 'shared' || tag.startsWith('In common')) assert.ok(isShared(fact, pair), text);
      if (kind === 'contrast') assert.ok(!isShared(fact, pair), text);
    }
  }
});

test('each card runs from a hobby through a story to the table, on three topics', () => {
  const arc = [
    HOBBY_FACTS,
    ['workAttitude', 'workHighlight', 'favourite'],
    [...CUISINE_FACTS, 'area', 'wish'],
  ];
  for (const card of allCards) {
    assert.ok(arc.every((facts, place) => facts.includes(card[place].fact)));
    assert.ok(countDistinct(card, ({ topic }) => topic) === 3);
  }
});

test('no card has three questions of one shape, or two quotes', () => {
  for (const card of allCards) {
    for (const shape of ['kind', 'firstWord', 'questionWord']) {
      assert.ok(countDistinct(card, ({ id }) => QUESTIONS_BY_ID.get(id)[shape]) > 1, shape);
    }
    assert.ok(card.filter(({ quotes }) => quotes).length <= 1);
  }
});

test('nearly every first card quotes the recipient', () => {
  const quoting = pairs.filter(({ cards }) => cards[0].some(({ quotes }) => quotes));
  assert.ok(quoting.length / pairs.length > 0.95);
});

test('a member sampled alone gets the same sender and cards', () => {
  const [{ sender, cards }] = cardsFromPicks(members.slice(0, 1), SEED);
  assert.deepEqual([sender.answers, cards], [pairs[0].sender, pairs[0].cards]);
});
