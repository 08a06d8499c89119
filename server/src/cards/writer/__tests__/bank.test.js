import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findContactDetails } from '../../../platform/contactDetails.js';
import {
  AREAS,
  CUISINES,
  HOBBIES,
  HOBBY_GROUPS,
  WORK_ATTITUDES,
} from '../../../profiles/choices.js';
import { BANK } from '../bank.js';
import { ALL_QUESTIONS, drawCards, HIKER, idsOf, QUESTIONS_BY_ID } from './fixtures.js';

const FORBIDDEN = {
  home: /\b(where (do )?you live|your (home|flat|house|street|neighbourhood|local|station)|near you|home ?town|grow up)\b/i,
  employer:
    /\b(employer|your (company|office|boss|workplace)|where (do )?you work|for a living)\b/i,
  income: /\b(salary|income|wages?|paid|rent|savings|afford|money)\b/i,
  'former partners':
    /\b(ex|exes|boyfriend|girlfriend|partners?|relationships?|break-?up|dated|(last|worst) date)\b/i,
  health: /\b(health\w*|ill|illness|injur\w+|doctor|allerg\w+|diet|weight|therapy|medic\w+)\b/i,
  whereabouts:
    /\b(commute|what time|which days|your (usual|regular)|every (morning|evening|week)|where do you (usually|go|run|swim|walk|ride))\b/i,
  'contact details': /\b(number|e-?mail|address|instagram|username|surname|full name)\b/i,
};

const templatesWhere = (isFaulty) => ALL_QUESTIONS.filter(isFaulty).map(({ template }) => template);

test('every option has enough questions of its own, asking for different things', () => {
  const minimums = [
    [BANK.hobbies, HOBBIES, 8],
    [BANK.favourites, HOBBIES, 5],
    [BANK.workAttitudes, WORK_ATTITUDES, 10],
    [BANK.cuisines, CUISINES, 5],
    [BANK.areas, AREAS, 5],
  ];
  for (const [bank, options, least] of minimums) {
    assert.deepEqual(Object.keys(bank).sort(), Object.keys(options).sort());
    for (const [option, questions] of Object.entries(bank)) {
      assert.ok(questions.length >= least, option);
      assert.ok(new Set(questions.map(({ kind }) => kind)).size >= 4, option);
    }
  }
  assert.ok(BANK.workHighlight.length >= 5 && BANK.wish.length >= 5);
});

test('every hobby has questions for when it is shared and for when it is not', () => {
  for (const [hobby, questions] of Object.entries(BANK.hobbies)) {
    const count = (kind) => questions.filter((q) => q.kind === kind && !q.asksFavourite).length;
    assert.ok(count('shared') >= 2 && count('contrast') >= 1, hobby);
  }
});

test('ids are distinct, and depend on the wording alone', () => {
  assert.equal(QUESTIONS_BY_ID.size, ALL_QUESTIONS.length);
  assert.equal(
    QUESTIONS_BY_ID.get('3fd3e94ab59e').template,
    'We both picked hiking. Which trail would you happily do twice?',
  );
});

test('each is at most 120 characters without its quote', () => {
  const isLong = ({ template }) => [...template.replace('{answer}', '')].length > 120;
  assert.deepEqual(templatesWhere(isLong), []);
});

test('each is one question that yes or no would not answer', () => {
  const yesOrNo = /(^|[.!] )(do|does|did|is|are|was|were|have|has|would|could|can|will)\b/i;
  const isClosed = ({ template, questionWord }) =>
    !/^[^?]+\?$/.test(template) || !questionWord || yesOrNo.test(template);
  assert.deepEqual(templatesWhere(isClosed), []);
});

test('each is cleanly typeset and passes the contact scan', () => {
  const isUntidy = ({ template }) =>
    /^\P{Lu}|['"{}]| {2}| [.,:?]|[.,:!?]{2}/u.test(template.replace('{answer}', '“it”')) ||
    findContactDetails(template);
  assert.deepEqual(templatesWhere(isUntidy), []);
});

for (const [subject, pattern] of Object.entries(FORBIDDEN)) {
  test(`none asks about ${subject}`, () => {
    const asksAboutIt = ({ template }) => pattern.test(template);
    assert.deepEqual(templatesWhere(asksAboutIt), []);
  });
}

test('a question claims common ground or a difference exactly when it is filed as doing so', () => {
  const claims = {
    shared: /\bwe both\b|^Two |^You picked [^.]+ too!/i,
    contrast: /\band I didn’t|rather than mine|^(I|For me)\b/,
  };
  const isMisfiled = (question) =>
    Object.entries(claims).some(
      ([kind, claim]) => claim.test(question.template) !== (question.kind === kind),
    );
  assert.deepEqual(templatesWhere(isMisfiled), []);
});

test('every question can be drawn', () => {
  const nth = (options, n) => Object.keys(options)[n % Object.keys(options).length];
  const member = (n, favouriteGroup = 'dayOut') => ({
    ...HIKER,
    ...Object.fromEntries(Object.entries(HOBBY_GROUPS).map(([key, list]) => [key, nth(list, n)])),
    favouriteOf: nth(HOBBY_GROUPS[favouriteGroup], n),
    workAttitude: nth(WORK_ATTITUDES, n),
    area: nth(AREAS, n),
    cuisineFirst: nth(CUISINES, n),
    cuisineSecond: nth(CUISINES, n + 1),
  });
  const drawn = Object.keys(AREAS).flatMap((_, n) =>
    [0, 1, 2, 3, 4].flatMap((gap) =>
      idsOf(drawCards(60, member(n + gap), member(n, nth(HOBBY_GROUPS, n + gap))).flat()),
    ),
  );
  const reached = new Set(drawn);
  assert.deepEqual(
    templatesWhere(({ id }) => !reached.has(id)),
    [],
  );
});
