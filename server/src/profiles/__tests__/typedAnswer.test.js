import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteTypedAnswer, tidyTypedAnswer } from '../typedAnswer.js';

test('an answer is tidied for quoting', () => {
  const tidied = {
    '  Sea \n kayaking. ': 'Sea kayaking',
    '"Piranesi".': 'Piranesi',
    '“Hey Ya!”': 'Hey Ya',
    '『キッチン』。': 'キッチン',
    '"Dune" and "Emma"': '‘Dune’ and ‘Emma’',
    'Running away"': 'Running away',
    "rock 'n' roll in the '70s": 'rock ’n’ roll in the ’70s',
    'ＰＩＺＺＡ　２': 'PIZZA 2',
    ﾗｰﾒﾝ: 'ラーメン',
    'WHEN I GO HOME!!!': 'When I go home',
    'well... maybe surfing ?!': 'well… maybe surfing',
    'tea ,, cake': 'tea, cake',
    '{{wish}}': 'wish',
    'a {big} dog': 'a (big) dog',
    'surfing :)': 'surfing',
    'tea ! ☕': 'tea ☕',
    'Coffee! ☕': 'Coffee ☕',
    'sur\u200bfing\u202e': 'surfing',
  };
  for (const [text, expected] of Object.entries(tidied))
    assert.equal(tidyTypedAnswer(text), expected);
});

test('names, titles and emoji are left as they are', () => {
  const texts = [
    'ONE OK ROCK',
    'YOASOBI',
    '1984',
    'Up',
    'Nothing beats lunch',
    'No Country for Old Men',
  ];
  for (const text of [...texts, '🍣', '👨‍👩‍👧‍👦', '🏳️‍🌈', '🇯🇵', '猫', 'Mt. Fuji']) {
    assert.equal(tidyTypedAnswer(text), text);
  }
});

test('a non-answer is null, however it is typed', () => {
  const texts = `idk|IDK!!|ｉｄｋ|n/a|N.A.|-|ー|...|???| |x|xxx|"none"|I don't really know|Not sure yet lol
    |nothing in particular|Don’t have a favourite|hmm|🤷‍♀️|idk 🤷|¯\\_(ツ)_/¯|特になし|特にないです。|わからない`;
  for (const text of [...texts.split('|'), '', undefined, null]) {
    assert.equal(tidyTypedAnswer(text), null, text);
    assert.equal(quoteTypedAnswer(text), null, text);
  }
});

test('a quoted answer has one pair of double quotes', () => {
  assert.equal(quoteTypedAnswer('"Dune", obviously.'), '“‘Dune’, obviously”');
});
