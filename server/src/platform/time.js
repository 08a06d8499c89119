export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: () => new Date() };

export const later = (instant, duration) => new Date(instant.getTime() + duration);
export const earlier = (instant, duration) => later(instant, -duration);

/** The last of the given instants, or null when none is set. */
export function latest(...instants) {
  const known = instants.filter(Boolean);
  return known.length > 0 ? new Date(Math.max(...known)) : null;
}

/** Gives up on an outside service that takes longer than `duration`, in real time. */
export function withinTime(duration, pending) {
  let timer;
  const expiry = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${duration} ms`)), duration);
  });
  return Promise.race([pending, expiry]).finally(() => clearTimeout(timer));
}
