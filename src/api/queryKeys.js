/** The keys that socket events reach. A feature's other keys live in its own hooks. */
export const queryKeys = {
  me: ['me'],
  picks: ['picks'],
  matches: ['matches'],
  notices: ['notices'],
  /** Anything about one match: `match(id)`, `match(id, 'cards')`. */
  match: (...idAndPart) => ['match', ...idAndPart],
  /** Anything about one's own account: `account('profile')`, `account('verification')`. */
  account: (...part) => ['account', ...part],
};
