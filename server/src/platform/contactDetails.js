import { findAddress } from './contactDetails/addresses.js';
import { findPhoneNumber } from './contactDetails/phoneNumbers.js';

// Enclosing marks are what turn digits into keycap emoji.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Me}]/gu;
const DASHES = /(?!〜)[\p{Pd}−─━]|(?<=[a-z\d] ?)ー/giu;

/**
 * The first phone number, e-mail address or link in a member's text, as
 * `{ kind: 'phone' | 'email' | 'link', text }`, or null. `text` is the find with its disguise
 * (full-width forms, invisible characters, "(at)") taken off.
 */
export function findContactDetails(text) {
  const plain = text
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(DASHES, '-');
  return findAddress(plain) ?? findPhoneNumber(plain);
}
