import { DateTime } from 'luxon';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const runsPastMidnight = ([opens, closes]) => closes <= opens;

/** Whether a restaurant is open at an instant, in its own zone; null if its hours are unknown. */
export function isOpenAt({ hours, timeZone }, instant) {
  if (!hours) return null;
  const local = DateTime.fromJSDate(instant, { zone: timeZone });
  const time = local.toISOTime().slice(0, 5);
  const today = hours[WEEKDAYS[local.weekday - 1]];
  const yesterday = hours[WEEKDAYS.at(local.weekday - 2)];
  return (
    today.some((span) => time >= span[0] && (runsPastMidnight(span) || time < span[1])) ||
    yesterday.some((span) => runsPastMidnight(span) && time < span[1])
  );
}
