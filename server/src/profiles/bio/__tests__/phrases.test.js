import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inventMembers } from '../../../../../dev/population/inventMembers.js';
import { AREAS, CUISINES, HOBBIES, HOBBY_GROUPS, WORK_ATTITUDES } from '../../choices.js';
import { CONTRASTS } from '../phrases/contrasts.js';
import { HOBBY_PHRASES } from '../phrases/hobbies/index.js';
import { AFTER_WISH, BY_AREA, BY_CUISINE, EITHER_CUISINE, FOODS } from '../phrases/invitations.js';
import { THEMES } from '../phrases/themes.js';
import { WISHES, WISH_HOOKS } from '../phrases/wishes.js';
import { ATTITUDES, HIGHLIGHTS, HIGHLIGHTS_AFTER_ATTITUDE, WORKING_DAYS } from '../phrases/work.js';
import { writeBio } from '../writeBio.js';
import { SIGNS } from './reading.js';

const choosing = (...hobbies) =>
  Object.fromEntries(
    hobbies.map((hobby) => [
      Object.keys(HOBBY_GROUPS).find((key) => HOBBY_GROUPS[key][hobby]),
      hobby,
    ]),
  );

/** Each phrase, with the answers that it needs and the options that it must name. */
const entries = (phrases, needs = {}, names = []) =>
  phrases.map((phrase) => ({ phrase, needs, names }));
const perOption = (lists, toEntries) =>
  Object.entries(lists).flatMap(([option, list]) => toEntries(list, option));
const perAnswer = (lists, key) =>
  perOption(lists, (list, option) => entries(list, { [key]: option }, [option]));

const PHRASES = [
  ...[CONTRASTS, THEMES].flatMap((hooks) =>
    perOption(hooks, (partners, first) =>
      perOption(partners, (hook, second) =>
        entries([hook], choosing(first, second), [first, second]),
      ),
    ),
  ),
  ...perOption(HOBBY_PHRASES, ({ hooks, asides, meanwhile, favourites }, hobby) => [
    ...entries([...hooks, ...asides, ...meanwhile], choosing(hobby), [hobby]),
    ...entries(favourites, { ...choosing(hobby), favouriteOf: hobby }),
  ]),
  ...perAnswer(ATTITUDES, 'workAttitude'),
  ...perAnswer(WORKING_DAYS, 'workAttitude'),
  ...perAnswer(BY_CUISINE, 'cuisineFirst'),
  ...perAnswer(BY_AREA, 'area'),
  ...entries([HIGHLIGHTS, HIGHLIGHTS_AFTER_ATTITUDE, WISH_HOOKS, WISHES].flat()),
  ...entries([EITHER_CUISINE, AFTER_WISH].flat()),
];

/** Between them, these fill every kind of slot. */
const TYPED = [
  { favourite: 'The Blue One', workHighlight: 'Lunch', wish: 'Surfing' },
  { favourite: 'The Blue One', workHighlight: 'When it clicks', wish: 'Learn to sail' },
  { favourite: 'The Blue One', workHighlight: 'I relish deadlines', wish: 'I hope to fly' },
  { favourite: 'blue, probably', workHighlight: 'lunch, honestly', wish: 'surfing, maybe' },
  { wish: 'Surfing' },
];

/** Writes bios for members who suit each phrase in turn, ticking off whatever turns up. */
function findUnreached() {
  const members = inventMembers(5000, 'phrases');
  const unreached = new Map(PHRASES.map(({ phrase }) => [phrase, phrase.split(/\{\w+\}/)]));
  for (const { phrase, needs } of PHRASES) {
    const hobby = Object.values(needs).find((option) => option in HOBBIES);
    for (let tries = 0; tries < members.length && unreached.has(phrase); tries += 1) {
      members.push(members.shift());
      const [{ id, answers }] = members;
      const typed = { favouriteOf: hobby ?? answers.make, ...TYPED[tries % TYPED.length] };
      const bio = writeBio({
        memberId: id,
        answers: { ...answers, ...typed, ...needs },
        variant: 0,
      });
      unreached.forEach((parts, other) => {
        if (parts.every((part) => bio.includes(part))) unreached.delete(other);
      });
    }
  }
  return [...unreached.keys()];
}

const failing = (check) => PHRASES.filter((entry) => !check(entry)).map(({ phrase }) => phrase);

test('every option has phrases', () => {
  const lists = [
    [HOBBIES, HOBBY_PHRASES],
    [WORK_ATTITUDES, ATTITUDES, WORKING_DAYS],
    [CUISINES, BY_CUISINE, FOODS],
    [AREAS, BY_AREA],
  ];
  for (const [options, ...phrases] of lists) {
    for (const list of phrases) assert.deepEqual(Object.keys(list), Object.keys(options));
  }
});

test('every phrase can be reached', (t) => {
  t.diagnostic(`${PHRASES.length} phrases`);
  assert.deepEqual(findUnreached(), []);
});

test('every phrase names what was chosen', () => {
  const signOf = (option) => SIGNS[option] ?? new RegExp(AREAS[option]);
  assert.deepEqual(
    failing(({ phrase, names }) => names.every((name) => signOf(name).test(phrase))),
    [],
  );
});

test('every phrase is written once, in whole sentences with typographic quotes', () => {
  const seen = new Set();
  assert.deepEqual(
    failing(({ phrase }) => !seen.has(phrase) && seen.add(phrase)),
    [],
  );
  assert.deepEqual(
    failing(({ phrase }) => /^[A-Z{][^'"!]*[.?]$/.test(phrase)),
    [],
  );
});

test('no phrase holds a cliché, self-praise, a gendered word or an address', () => {
  const unwanted = [
    /partner in crime|soulmate|to the fullest|work hard|passionate|foodie|wanderlust|love to laugh/i,
    /I’m (?:very |really )?(?:good|great|brilliant|funny|kind|talented|an expert)\b|marathon/i,
    /\b(?:he|she|him|her|his|man|woman|men|women|guy|girl|lady|\w+friend|husband|wife)\b/i,
    /\bI live\b|\bmy (?:neighbourhood|local)\b|\bbased in\b/i,
  ];
  assert.deepEqual(
    failing(({ phrase }) => !unwanted.some((words) => words.test(phrase))),
    [],
  );
});
