import { isPossiblePhoneNumber, isValidPhoneNumber } from 'libphonenumber-js/max';

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const DIGIT_WORD = new RegExp(`\\b(?:${DIGIT_WORDS.join('|')})\\b`, 'gi');
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_DIGIT = new RegExp(`[${KANJI_DIGITS}]`, 'g');
const LETTER_FOR_ZERO = /(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])|\boh(?= \d\b)|(?<=\b\d )oh\b|[零○◯]/gi;

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const HOUR = '(?:[01]?\\d|2[0-4])';
const DATE = `${YEAR}[-/.]${DAY}[-/.]${DAY}|${DAY}[-/.]${DAY}[-/.](?:${YEAR}|\\d\\d)|${DAY}/(?:${YEAR}|${DAY})`;
const TIME = `${HOUR}[:.][0-5]\\d(?::[0-5]\\d)?`;
const AMOUNT = '[1-9]\\d{0,2}(?:,\\d{3}){1,5}|\\d\\.(?!0\\d{9})\\d{1,30}';
const SCORE = '\\d-\\d';
const FIGURE = `(?:${DATE}|${TIME}|${AMOUNT}|${SCORE})`;
/** A date, time, amount or score, or a range of them, that is not part of some longer number. */
const EVERYDAY_FIGURES = new RegExp(`(?<!\\d[-/.]?|\\+)${FIGURE}(?:-${FIGURE})?(?![-/.]?\\d)`, 'g');

const DIGIT_RUN = /(?:\+[ (]?)?\d+(?:(?:[^\p{L}\d+¥$€£%]|の){1,3}\d+)*/gu;
const MIN_DIGITS = 8;
const MAX_DIGITS = 15;

/** How numbers with no leading 0 or + are grouped, and where. */
const COUNTRY_BY_GROUPING = {
  '2-4-4': 'JP',
  '3-3-4': 'US',
  '1-3-3-4': 'US',
  '3-4-4': 'CN',
};

function isPhoneNumber(written) {
  const groups = written.match(/\d+/g);
  const digits = groups.join('');
  if (written.startsWith('+')) return isPossiblePhoneNumber(`+${digits}`);
  if (/^0[1-9]\d{8,9}$/.test(digits)) return true;
  if (digits.length < 10) return false;
  if (/^00(?:[1-9]| [1-9]\d)/.test(written)) return isPossiblePhoneNumber(`+${digits.slice(2)}`);
  if (/^81[789]0\d{8}$/.test(digits)) return true;
  if (/^\d{3}(?:\) ?|[-.])\d{3}[-.]\d{4}$/.test(written)) return true;

  // Any other list of numbers is innocent unless it is both grouped like a real one and valid.
  const isValidIn = (country) => isValidPhoneNumber(digits, country);
  if (groups.length === 1) {
    return isValidPhoneNumber(`+${digits}`) || Object.values(COUNTRY_BY_GROUPING).some(isValidIn);
  }
  const country = COUNTRY_BY_GROUPING[groups.map((group) => group.length).join('-')];
  return country !== undefined && isValidIn(country);
}

/** Tries each stretch of a run, since other numbers may stand on either side of a phone number. */
function findInRun(run) {
  const groups = [...run.matchAll(/\d+/g)];
  for (let first = 0; first < groups.length; first += 1) {
    const hasPlus = first === 0 && run.startsWith('+');
    const start = hasPlus ? 0 : groups[first].index;
    let length = 0;
    let found = null;
    for (const { 0: group, index } of groups.slice(first, first + MAX_DIGITS)) {
      length += group.length;
      if (length > MAX_DIGITS) break;
      const stretch = run.slice(start, index + group.length);
      if (length >= MIN_DIGITS && isPhoneNumber(stretch)) found = stretch;
    }
    if (found) return found;
  }
  return null;
}

export function findPhoneNumber(text) {
  const figures = text
    .replace(DIGIT_WORD, (word) => DIGIT_WORDS.indexOf(word.toLowerCase()))
    .replace(KANJI_DIGIT, (kanji) => ` ${KANJI_DIGITS.indexOf(kanji)} `)
    .replace(LETTER_FOR_ZERO, '0')
    .replace(EVERYDAY_FIGURES, 'figure')
    .replace(/(\D)\1+/g, '$1');
  for (const [run] of figures.matchAll(DIGIT_RUN)) {
    const found = findInRun(run);
    if (found) return { kind: 'phone', text: found };
  }
  return null;
}
