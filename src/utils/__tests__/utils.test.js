import fc from 'fast-check';

import { countCharacters } from '../characters';
import { formatTimeLeft, fromCalendarDate, toCalendarDate } from '../dates';

test.each([
  ['  hello ', 5],
  ['cafe\u0301', 4],
  ['🌸すみれ', 4],
  ['', 0],
])('%j has %i characters', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

test.each([
  [48 * 3600, '48h 00m'],
  [3600, '1h 00m'],
  [3599, '59m 59s'],
  [0, '0m 00s'],
])('%i seconds left read as %s', (seconds, text) => {
  expect(formatTimeLeft(seconds)).toBe(text);
});

test('a calendar date survives the trip through a picker', () => {
  const days = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, (instant) => {
      const date = instant.toISOString().slice(0, 10);
      expect(toCalendarDate(fromCalendarDate(date))).toBe(date);
    }),
    { seed: 1 },
  );
});
