import { DAY_OUT } from './dayOut.js';
import { EVENING } from './evening.js';
import { MAKE } from './make.js';
import { MOVE } from './move.js';
import { TICKET } from './ticket.js';

/**
 * For each hobby: `hooks` open a bio, `asides` follow another sentence, `meanwhile` follows an
 * opening wish, and `favourites` hold the typed favourite, which is a title, a name or a thing.
 */
export const HOBBY_PHRASES = { ...DAY_OUT, ...MOVE, ...EVENING, ...TICKET, ...MAKE };
