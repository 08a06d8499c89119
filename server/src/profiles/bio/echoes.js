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

const stem = (word) =>
  word
    .replace(/’s$|(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ing|ed|ly|e)$/, '')
    .replace(/(.)\1$/, '$1')
    .replace(/y$/, 'i');

/** What a reader would notice if a second sentence had it too. */
export function listen(text) {
  const words = text.toLowerCase().match(/[\p{L}\p{N}’]+|\p{Extended_Pictographic}/gu);
  return {
    text,
    opener: words[0].replace(/’.*/, ''),
    hasAndClause: text.includes(', and '),
    marks: [
      ...words.filter((word) => !UNNOTICED.has(word)).map(stem),
      ...CONSTRUCTIONS.filter((construction) => construction.test(text)),
      words[0] === 'i' ? `^i ${words[1]}` : `^${words[0]}`,
    ],
  };
}

/** Whether a sentence would repeat a word, an opening or a construction of those before it. */
export function echoes(next, earlier) {
  const last = earlier.at(-1);
  if (!last) return false;
  if (next.opener === last.opener || (next.hasAndClause && last.hasAndClause)) return true;
  return earlier.some(({ marks }) => marks.some((mark) => next.marks.includes(mark)));
}
