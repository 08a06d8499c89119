import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleMembers } from '../../../../../dev/samples/sampleMembers.js';
import { writeBio } from '../writeBio.js';
import { ANSWERS, assertFitToPost, sentencesOf } from './reading.js';

const COUNT = 10_000;

const percent = (share) => `${(share * 100).toFixed(2)}%`;
const mean = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

function assertVaried(t, bios) {
  const openings = new Map();
  for (const bio of bios) {
    const [opening] = sentencesOf(bio);
    openings.set(opening, (openings.get(opening) ?? 0) + 1);
  }
  const distinct = new Set(bios).size / bios.length;
  const commonest = Math.max(...openings.values()) / bios.length;
  t.diagnostic(`${percent(distinct)} distinct, commonest opening ${percent(commonest)}`);
  assert.ok(distinct >= 0.99);
  assert.ok(commonest <= 0.02);
}

const members = sampleMembers({ count: COUNT, seed: 'bios' });

test('every one of 10,000 bios is fit to post', (t) => {
  for (const { bio, answers } of members) assertFitToPost(bio, answers);
  const lengths = members.map(({ bio }) => [...bio].length);
  t.diagnostic(
    `${Math.min(...lengths)} to ${Math.max(...lengths)} characters, mean ${Math.round(mean(lengths))}`,
  );
});

test('10,000 members who typed the same answers get different bios and openings', (t) => {
  const { favourite, workHighlight, wish } = ANSWERS;
  const rewrite = ({ id, answers }) =>
    writeBio({ memberId: id, answers: { ...answers, favourite, workHighlight, wish }, variant: 0 });
  assertVaried(t, members.map(rewrite));
});

test('so do members who gave no typed answer at all', (t) => {
  const silent = sampleMembers({ count: COUNT / 4, seed: 'bios', text: 'idk' });
  for (const { bio, answers } of silent) assertFitToPost(bio, answers);
  assertVaried(
    t,
    silent.map(({ bio }) => bio),
  );
});

test('members with identical answers share at most a third of their sentences', (t) => {
  const shares = Array.from({ length: 40 }, (_, seed) => {
    const twins = sampleMembers({ count: 40, seed, sameAnswers: true }).map(({ bio }) =>
      sentencesOf(bio),
    );
    return mean(
      twins.flatMap((one, index) =>
        twins
          .slice(index + 1)
          .map((other) => mean(one.map((line) => Number(other.includes(line))))),
      ),
    );
  });
  t.diagnostic(`${percent(mean(shares))} shared, ${percent(Math.max(...shares))} at worst`);
  assert.ok(Math.max(...shares) <= 1 / 3);
});
