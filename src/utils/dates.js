import { getCalendars } from 'expo-localization';

const LOCALE = 'en-GB';

const pad = (number) => String(number).padStart(2, '0');

export const deviceTimeZone = () => getCalendars()[0].timeZone;

/** "19:30", in the device's zone unless another is given. */
export const formatTime = (instant, timeZone) =>
  new Date(instant).toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit', timeZone });

/** "Sun 14 Feb" */
export const formatDay = (instant, timeZone) =>
  new Date(instant).toLocaleDateString(LOCALE, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });

/** "14 February 2027" */
export const formatDate = (instant, timeZone) =>
  new Date(instant).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone,
  });

/** "2027-02-14", as the device's calendar reads it. The same instant in UTC can be a day off. */
export const toCalendarDate = (date) =>
  `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

/** "19:30", as the device's clock reads it. */
export const toClockTime = (date) => `${pad(date.getHours())}:${pad(date.getMinutes())}`;

/** The instant of a calendar date and clock time on this device. Noon exists on every day. */
export const fromCalendarDate = (date, time = '12:00') => new Date(`${date}T${time}:00`);

/** "47h 59m"; seconds show in the last hour. */
export function formatTimeLeft(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return hours === 0 ? `${minutes}m ${pad(totalSeconds % 60)}s` : `${hours}h ${pad(minutes)}m`;
}
