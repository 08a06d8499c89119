import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleMembers } from '../../../../../dev/samples/sampleMembers.js';
import { findContactDetails } from '../../../platform/contactDetails.js';
import { AREAS } from '../../choices.js';
import { typedSlots } from '../typedSlots.js';
import { writeBio } from '../writeBio.js';
import { assertFitToPost, sentencesOf, typedAnswersIn } from './reading.js';

const members = sampleMembers({ count: 100, seed: 'writer' });
const allThree = (text) => ({ favourite: text, workHighlight: text, wish: text });

/** Every member's bio had they typed this instead, each checked against the limits. */
const biosWith = (typed) =>
  members.map((member, variant) => {
    const answers = { ...member.answers, ...typed };
    const bio = writeBio({ memberId: member.id, answers, variant });
    assertFitToPost(bio, answers);
    return bio;
  });

test('the same member, answers and variant always give the same bio', () => {
  for (const { id, answers, bio } of members.toReversed()) {
    const reordered = Object.freeze(Object.fromEntries(Object.entries(answers).reverse()));
    assert.equal(writeBio({ memberId: id, answers: reordered, variant: 0 }), bio);
  }
});

test('the next variant repeats no sentence but the member’s own words', () => {
  for (const { id, answers } of members) {
    const bios = Array.from({ length: 10 }, (_, variant) =>
      writeBio({ memberId: id, answers, variant }),
    );
    assert.equal(new Set(bios).size, bios.length);
    bios.slice(1).forEach((bio, previous) => {
      const repeated = sentencesOf(bio).filter(
        (line) =>
          sentencesOf(bios[previous]).includes(line) && !typedAnswersIn(line, answers).length,
      );
      assert.deepEqual(repeated, []);
    });
  }
});

test('a bio speaks of work, then ends with the invitation', () => {
  for (const { bio, answers } of members) {
    const [, ...rest] = sentencesOf(bio);
    assert.ok(rest.pop().includes(AREAS[answers.area]), bio);
    assert.match(rest.join(' '), /work|job|career|professionally|for a living/i);
  }
});

test('no long word, colon or question comes round twice', () => {
  for (const { bio } of members) {
    const words = sentencesOf(bio).flatMap((line) => [
      ...new Set(line.toLowerCase().match(/\p{L}{6,}|[:?]/gu)),
    ]);
    assert.equal(new Set(words).size, words.length, bio);
  }
});

test('non-answers and removed answers are left out, and the bio still stands', () => {
  const missing = biosWith(allThree(undefined));
  for (const text of ['idk', 'N/A', '-', '', null])
    assert.deepEqual(biosWith(allThree(text)), missing);
  assert.deepEqual(biosWith({ ...allThree(undefined), favouriteOf: undefined }), missing);
});

test('whatever its form, a typed answer appears whole, and once', () => {
  const shown = {
    'I really love going to the zoo with my dog.': 'I really love going to the zoo with my dog',
    'SCUBA DIVING!!!': 'scuba diving',
    '村上春樹の小説が好きです。': '“村上春樹の小説が好きです”',
    '👨‍👩‍👧‍👦🇯🇵': '👨‍👩‍👧‍👦🇯🇵',
    '"Dune" by Frank Herbert': '‘Dune’ by Frank Herbert',
    '{area} $& {{x}}': '(area) $& (x)',
  };
  for (const [text, expected] of Object.entries(shown)) {
    for (const bio of biosWith(allThree(text))) {
      assert.equal(bio.toLowerCase().split(expected.toLowerCase()).length, 2, bio);
    }
  }
});

test('three answers of 60 characters still fit, uncut', () => {
  const typed = {
    favourite: 'The Hundred-Year-Old Who Climbed Out of a Porthole in Sweden',
    workHighlight: 'Untangling a spreadsheet that six predecessors had abandoned',
    wish: 'Crossing Mongolia on horseback with an unreasonable suitcase',
  };
  assert.deepEqual(
    Object.values(typed).map(({ length }) => length),
    [60, 60, 60],
  );
  for (const bio of biosWith(typed)) assert.notDeepEqual(typedAnswersIn(bio, typed), []);
});

test('answers that pass the contact scan never make a bio that fails it', () => {
  const sets = [
    { favourite: '090', workHighlight: '1234', wish: '5678' },
    { favourite: 'aki@', workHighlight: 'example', wish: 'com' },
    allThree('gmail'),
    allThree('dot com'),
    allThree('090?!?!1234?!?!5678'),
    allThree('example.()com'),
  ];
  for (const typed of sets) {
    assert.deepEqual(Object.values(typed).filter(findContactDetails), []);
    biosWith(typed);
  }
});

test('any text that sign-up accepts gives a bio within the limits', () => {
  const awkward = fc.constantFrom(
    ...' .,!?…。"“”\'(){}@:-09aAあ😀\n\u200d\ud800',
    'com',
    'I ',
    'to ',
  );
  const text = fc
    .oneof(
      fc.string({ unit: awkward, maxLength: 20 }),
      fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    )
    .filter((typed) => !findContactDetails(typed));
  fc.assert(
    fc.property(
      fc.constantFrom(...members),
      fc.record(allThree(text)),
      fc.nat(),
      (member, typed, variant) => {
        const answers = { ...member.answers, ...typed };
        assertFitToPost(writeBio({ memberId: member.id, answers, variant }), answers);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a typed answer runs on inside a sentence only when its grammar is plain', () => {
  const cases = [
    ['Sea kayaking', 'thing', { thing: 'sea kayaking' }],
    ['PIZZA', 'thing', { thing: 'pizza' }],
    ['茶道', 'thing', { thing: '“茶道”' }],
    ['The Nezu Museum', 'name', { thing: 'the Nezu Museum' }],
    ['THE LORD OF THE RINGS', 'title', { thing: 'The Lord of the Rings' }],
    ['Ride a camel', 'thing', { action: 'ride a camel' }],
    ['To see Iceland', 'thing', { action: 'see Iceland' }],
    ['When it clicks.', 'thing', { moment: 'when it clicks' }],
    ['i want to surf', 'thing', { statement: 'I want to surf', resolve: 'I want to surf' }],
    ['Would love to surf', 'thing', { resolve: 'I would love to surf' }],
    ['My dog is the best', 'thing', {}],
    ['Surfing, maybe', 'thing', {}],
    ['Beijing by train', 'thing', {}],
    ['probably Dune', 'title', {}],
  ];
  for (const [text, kind, expected] of cases) {
    const { any, quote, ...runOn } = typedSlots(text, kind);
    assert.deepEqual(
      Object.fromEntries(Object.entries(runOn).filter(([, slot]) => slot)),
      expected,
    );
  }
});
