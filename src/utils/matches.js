export const MATCHES_PATH = '/member/matches';

/** A match's own screen, or one of those under it. */
export const matchPath = ({ id }, ...screen) => ['/member/match', id, ...screen].join('/');

/** When a match runs out; null once a date is fixed. */
export const expiryOf = (match) => (match?.state === 'active' ? match.dateDeadline : null);
