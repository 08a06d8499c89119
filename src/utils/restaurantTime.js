import { DateTime } from 'luxon';

import { formatDay, formatTime } from './dates';

// A date is chosen and shown by the restaurant's clock, wherever the phone is.

/** `{ date: "2027-02-14", time: "19:30" }`, as a zone's clocks read an instant. */
export function toWallTime(instant, zone) {
  const local = DateTime.fromJSDate(new Date(instant), { zone });
  return { date: local.toISODate(), time: local.toISOTime().slice(0, 5) };
}

/** The ISO instant at which a zone's clocks read this; null while either part is missing. */
export const fromWallTime = ({ date, time }, zone) =>
  date && time ? DateTime.fromISO(`${date}T${time}`, { zone }).toUTC().toISO() : null;

const dayAndTime = (instant, zone) => `${formatDay(instant, zone)}, ${formatTime(instant, zone)}`;

/**
 * An instant as `text`, such as "Sun 14 Feb, 19:30". If the phone's clock would read otherwise,
 * the text names the zone, and `hint` gives the phone's reading.
 */
export function describeInstant(instant, zone) {
  const there = dayAndTime(instant, zone);
  const here = dayAndTime(instant);
  if (there === here) return { text: there };

  const zoneName = `${zone.split('/').at(-1).replaceAll('_', ' ')} time`;
  return { text: `${there} ${zoneName}`, zoneName, hint: `That’s ${here} where you are.` };
}

export const describeStart = ({ startAt, restaurant }) =>
  describeInstant(startAt, restaurant.timeZone);
