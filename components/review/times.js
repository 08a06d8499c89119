import { formatDate, formatTime } from '@/src/utils/dates';

const count = (number, unit) => `${number} ${unit}${number === 1 ? '' : 's'}`;

/** "14 February 2027, 19:30". Records are kept for years, so the year is always there. */
export const formatMoment = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;

/** The time between two instants, finer the shorter it is: "3 days", "1 hour 20 minutes". */
export function formatGap(from, to) {
  const minutes = Math.round((new Date(to) - new Date(from)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return count(Math.floor(hours / 24), 'day');
  if (hours === 0) return minutes === 0 ? 'less than a minute' : count(minutes, 'minute');
  if (minutes % 60 === 0) return count(hours, 'hour');
  return `${count(hours, 'hour')} ${count(minutes % 60, 'minute')}`;
}
