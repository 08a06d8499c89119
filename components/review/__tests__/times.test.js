import { formatGap } from '../times';

test.each([
  [0, 'less than a minute'],
  [1, '1 minute'],
  [59, '59 minutes'],
  [60, '1 hour'],
  [80, '1 hour 20 minutes'],
  [47 * 60 + 59, '47 hours 59 minutes'],
  [48 * 60, '2 days'],
])('%i minutes read as “%s”', (minutes, words) => {
  expect(formatGap(0, minutes * 60_000)).toBe(words);
});
