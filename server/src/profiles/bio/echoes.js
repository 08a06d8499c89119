import { UNNOTICED } from './words.js';

/** Turns of phrase that sound like a tic the second time. */
const CONSTRUCTIONS = [
  /: /,
  /\?/,
  /“/,
  /, so /,
  /, but /,
  /, where /,
  /, and I\b/,
  /\balso\b|\btoo[,.]|\bas well\b/i,
  /\bbest\b|\bfinest\b/i,
];

const STEM_LENGTH = 5;

const stem = (word) =>
  word
    .replace(/’s$|(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ing|ed|ly|e)$/, '')
    .replace(/(.)\1$/, '$1')
    .replace(/y$/, 'i')
    .slice(0, STEM_LENGTH);

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{N}’]+|\p{Emoji}/gu) ?? [];

const stemsOf = (words) => words.filter((word) => !UNNOTICED.has(word)).map(stem);

export function shareAWord(one, other) {
  const stems = stemsOf(wordsOf(one));
  return stemsOf(wordsOf(other)).some((word) => stems.includes(word));
}

/** A line of a bio, with what a reader would notice if another line had it too. */
export function listen(text) {
  const words = wordsOf(text);
  return {
    text,
    opener: words[0].replace(/’.*/, ''),
    hasAndClause: text.includes(', and '),
    marks: [
      ...stemsOf(words),
      ...CONSTRUCTIONS.filter((construction) => construction.test(text)),
      words[0] === 'i' ? `^i ${words[1]}` : `^${words[0]}`,
    ],
  };
}

/** Whether a line would repeat a word, an opening or a construction of those before it. */
export function echoes(next, earlier) {
  const last = earlier.at(-1);
  if (!last) return false;
  if (next.opener === last.opener || (next.hasAndClause && last.hasAndClause)) return true;
  return earlier.some(({ marks }) => marks.some((mark) => next.marks.includes(mark)));
}
