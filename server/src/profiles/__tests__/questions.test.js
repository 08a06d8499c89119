import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOBBIES } from '../choices.js';
import { QUESTIONS } from '../questions.js';
import { tidyTypedAnswer } from '../typedAnswer.js';

test('there are twelve questions, with thirty distinct hobbies', () => {
  assert.deepEqual(
    QUESTIONS.map(({ options, maxLength }) => options?.length ?? maxLength),
    [6, 6, 6, 6, 6, 60, 5, 60, 12, 10, 10, 60],
  );
  assert.equal(Object.keys(HOBBIES).length, 30);
});

test('hobbies and attitudes to work each have their own icon', () => {
  const icons = QUESTIONS.flatMap(({ options = [] }) => options.map(({ icon }) => icon));
  assert.equal(new Set(icons.filter(Boolean)).size, 35);
});

test('every hobby has its own favourite, and every example is a usable answer', () => {
  const [favourite, ...others] = QUESTIONS.filter(({ kind }) => kind === 'text');
  assert.deepEqual(Object.keys(favourite.byHobby), Object.keys(HOBBIES));
  for (const { prompt, example } of [...Object.values(favourite.byHobby), ...others]) {
    assert.match(prompt, /\?$/);
    assert.equal(tidyTypedAnswer(example), example);
  }
});
