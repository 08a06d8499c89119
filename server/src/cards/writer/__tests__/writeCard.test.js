import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AREAS, CUISINES, HOBBY_GROUPS, WORK_ATTITUDES } from '../../../profiles/choices.js';
import { quoteTypedAnswer } from '../../../profiles/typedAnswer.js';
import { subjectsFor } from '../subjects.js';
import { writeCard } from '../writeCard.js';
import { BAKER, drawCards, HIKER, idsOf, QUESTIONS_BY_ID, startMatch, typing } from './fixtures.js';

const keyOf = (options) => fc.constantFrom(...Object.keys(options));
const typedAnswer = fc.constantFrom('Sea kayaking', 'idk', undefined);
const anyMember = fc
  .record({
    ...Object.fromEntries(Object.entries(HOBBY_GROUPS).map(([key, list]) => [key, keyOf(list)])),
    favouriteGroup: keyOf(HOBBY_GROUPS),
    favourite: typedAnswer,
    workAttitude: keyOf(WORK_ATTITUDES),
    workHighlight: typedAnswer,
    area: keyOf(AREAS),
    cuisines: fc.shuffledSubarray(Object.keys(CUISINES), { minLength: 2, maxLength: 2 }),
    wish: typedAnswer,
  })
  .map(({ favouriteGroup, cuisines: [cuisineFirst, cuisineSecond], ...answers }) => ({
    ...answers,
    favouriteOf: answers[favouriteGroup],
    cuisineFirst,
    cuisineSecond,
  }));

const forAnyPair = (numRuns, check) =>
  fc.assert(fc.property(anyMember, anyMember, fc.uuid(), check), { seed: 5, numRuns });

const assertDistinct = (values) => assert.equal(new Set(values).size, values.length);

test('the same input gives the same card and is left untouched; another seed gives another', () => {
  const input = {
    seed: 'one',
    sender: Object.freeze({ ...BAKER }),
    recipient: Object.freeze({ ...HIKER }),
    usedIds: Object.freeze(['an id that has left the bank']),
  };
  assert.deepEqual(writeCard(input), writeCard(input));
  assert.notDeepEqual(writeCard(input), writeCard({ ...input, seed: 'two' }));
});

test('a single shared hobby opens both members’ first cards, regenerated or not', () => {
  const hikingBaker = { ...BAKER, dayOut: 'hiking', favouriteOf: 'hiking' };
  const draw = startMatch('match');
  const cards = [
    draw(HIKER, hikingBaker),
    draw(HIKER, hikingBaker),
    draw(hikingBaker, HIKER),
    draw(hikingBaker, HIKER),
  ];
  for (const [opener] of cards) assert.equal(opener.tag, 'In common · Hiking');
});

test('a pair with nothing in common is never told otherwise, and hears of the differences', () => {
  const questions = drawCards(40, BAKER, HIKER).flat();
  for (const { text, tag } of questions)
    assert.doesNotMatch(`${tag} ${text}`, /^In common|we both/i);
  assert.ok(questions.some(({ tag }) => tag === 'Different picks · Hiking'));
  assert.ok(questions.some(({ tag }) => tag === 'Different picks · Work'));
});

test('look-alikes who typed nothing get five personal cards each, every one regenerated', () => {
  forAnyPair(100, (member, _, seed) => {
    const twin = typing(member, 'n/a');
    const questions = drawCards(20, twin, twin, seed).flat();
    assertDistinct(idsOf(questions));
    assert.ok(questions.every(({ fact }) => fact));
  });
});

test('nothing repeats in either direction', () => {
  forAnyPair(100, (one, other, seed) => {
    const draw = startMatch(seed);
    const rounds = Array.from({ length: 12 }, () => [draw(one, other), draw(other, one)]);
    assertDistinct(rounds.flat(2).map(({ text }) => text));
  });
});

test('general questions wait for the personal ones to run out, and repeats wait for both', () => {
  forAnyPair(20, (sender, recipient, seed) => {
    const subjects = subjectsFor(sender, recipient);
    const asked = new Set();
    for (const card of drawCards(60, sender, recipient, seed)) {
      const passedOver = subjects.filter(
        ({ topic, questions }) =>
          card.every((question) => question.topic !== topic) &&
          questions.some(({ id }) => !asked.has(id)),
      );
      if (card.some(({ fact }) => !fact)) assert.ok(passedOver.every(({ fact }) => !fact));
      if (card.some(({ id }) => asked.has(id))) assert.deepEqual(passedOver, []);
      for (const { id } of card) asked.add(id);
    }
  });
});

test('after hundreds of cards there are still three topics, and regenerating changes all three', () => {
  forAnyPair(5, (one, other, seed) => {
    const draw = startMatch(seed);
    for (let cardsMeanwhile = 0; cardsMeanwhile < 30; cardsMeanwhile += 1) {
      const draft = draw(one, other);
      for (let n = 0; n < cardsMeanwhile; n += 1) draw(other, one);
      const card = draw(one, other, draft);
      assert.equal(new Set(card.map(({ topic }) => topic)).size, 3);
      assertDistinct(idsOf([...draft, ...card]));
    }
  });
});

test('nobody is asked for the favourite that they have already typed', () => {
  const asksFavourite = (recipient) =>
    drawCards(60, HIKER, recipient)
      .flat()
      .some(({ id, fact }) => fact === 'evening' && QUESTIONS_BY_ID.get(id).asksFavourite);
  assert.equal(asksFavourite(HIKER), false);
  assert.equal(asksFavourite({ ...HIKER, favourite: 'idk' }), true);
});

test('only the recipient is quoted, and `quotes` names the answer', () => {
  for (const { text, tag, quotes } of drawCards(60, BAKER, HIKER).flat()) {
    for (const key of ['favourite', 'workHighlight', 'wish']) {
      assert.equal(text.includes(`“${HIKER[key]}”`), quotes === key);
      assert.ok(!text.includes(BAKER[key]) && !tag.includes(HIKER[key]));
    }
  }
});

test('non-answers and removed answers are never quoted', () => {
  for (const text of ['idk', 'N/A', '-', '  ', '特になし', null, undefined]) {
    const questions = drawCards(60, BAKER, typing(HIKER, text)).flat();
    assert.ok(questions.every(({ quotes }) => !quotes));
  }
});

test('whatever was typed is quoted whole, as the bio would quote it', () => {
  const examples = [
    'I want to see Iceland in winter.',
    'SKYDIVING!!',
    '『キッチン』',
    '👨‍👩‍👧‍👦',
    '"Hey Ya!"',
    '{answer} and ${name}',
    "$& $1 $` $' $$",
    '<b>bold</b>',
    'why not?',
  ].map((text) => [text]);
  const anyText = fc.string({ unit: 'grapheme', maxLength: 60 }).filter(quoteTypedAnswer);
  const isQuotedWhole = (typed) => {
    const questions = drawCards(5, BAKER, typing(HIKER, typed)).flat();
    const quoting = questions.filter(({ quotes }) => quotes);
    assert.ok(quoting.length > 0);
    for (const { id, text } of quoting) {
      const [before, after] = QUESTIONS_BY_ID.get(id).template.split('{answer}');
      assert.equal(text, before + quoteTypedAnswer(typed) + after);
      assert.doesNotMatch(text, /[{}]|[.!?]”\./);
    }
  };
  fc.assert(fc.property(anyText, isQuotedWhole), { seed: 5, numRuns: 200, examples });
});
