import { DateTime } from 'luxon';

export const MINIMUM_AGE = 18;

/**
 * Whole years on the calendar date that it is in the member's own zone. Month and day compare
 * as text, so someone born on 29 February gains a year on 1 March when there is no 29th.
 */
export function ageOf({ birthDate, timeZone }, now) {
  const today = DateTime.fromJSDate(now, { zone: timeZone }).toISODate();
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
