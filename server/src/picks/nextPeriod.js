import { DateTime } from 'luxon';

const DAY_STARTS_AT = 5;

export const addDays = (day, days) =>
  DateTime.fromISO(day, { zone: 'utc' }).plus({ days }).toISODate();

/** The day of picks that a local time falls in: the small hours belong to the day before. */
const dayOf = (time) => addDays(time.toISODate(), time.hour < DAY_STARTS_AT ? -1 : 0);

/**
 * The day and the end of a member's next batch, given their `previous` one, which has ended.
 *
 * That is simply their local day, unless they have changed zone. Then it runs on to the first
 * 05:00 that is a whole day after the previous batch ended, so travelling never earns an extra one.
 */
export function nextPeriod(now, zone, previous) {
  const local = (instant) => DateTime.fromJSDate(instant, { zone });
  const earliestDays = [dayOf(local(now))];
  if (previous) {
    const lastMomentOfWholeDay = local(previous.expiresAt).plus({ days: 1, milliseconds: -1 });
    earliestDays.push(dayOf(lastMomentOfWholeDay), addDays(previous.day, 1));
  }
  const day = earliestDays.sort().at(-1);
  const end = DateTime.fromISO(addDays(day, 1), { zone }).set({ hour: DAY_STARTS_AT });
  return { day, expiresAt: end.toJSDate() };
}
