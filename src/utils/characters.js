/** Counts as the server does: code points of the normalised, trimmed text. */
export const countCharacters = (text) => [...text.normalize('NFC').trim()].length;
