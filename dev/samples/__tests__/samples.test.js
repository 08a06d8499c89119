import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../main.js', import.meta.url));

const samples = (...args) => spawnSync(process.execPath, [MAIN, ...args], { encoding: 'utf8' });
const records = (...args) =>
  samples('--json', ...args)
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('--json prints answers, a bio and ten cards of three for each member', () => {
  const members = records('--count', '3', '--seed', '7');
  assert.equal(members.length, 3);
  for (const member of members) {
    assert.deepEqual(Object.keys(member), ['answers', 'bio', 'cards']);
    assert.deepEqual(
      member.cards.map((card) => card.map((question) => typeof question)),
      Array(10).fill(['string', 'string', 'string']),
    );
  }
});

test('the plain output shows the same bio and first card for the same seed', () => {
  const [{ bio, cards }] = records('--count', '1', '--seed', 'spring');
  const plain = samples('--count', '2', '--seed', 'spring').stdout.replace(/\s+/g, ' ');
  for (const text of [bio, ...cards[0]]) assert.ok(plain.includes(text), text);
});

test('--text and --same-answers hold answers equal', () => {
  const [one, other] = records('--count', '2', '--text', 'Kintsugi', '--same-answers');
  const { favourite, workHighlight, wish } = one.answers;
  assert.deepEqual([favourite, workHighlight, wish], Array(3).fill('Kintsugi'));
  assert.deepEqual(one.answers, other.answers);
  assert.notEqual(one.bio, other.bio);
});

test('a bad option is named, and nothing is printed', () => {
  const refusals = [
    [['--count', '0'], /--count takes a whole number/],
    [['--colour'], /Unknown option '--colour'/],
    [['--text', 'x'.repeat(61)], /--text can be up to 60 characters/],
    [['--text', 'aki@example.com'], /contact details/],
  ];
  for (const [args, message] of refusals) {
    const { status, stdout, stderr } = samples(...args);
    assert.deepEqual({ status, stdout }, { status: 2, stdout: '' });
    assert.match(stderr, message);
  }
});
