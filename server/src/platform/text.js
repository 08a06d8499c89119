import { z } from 'zod';
import { findContactDetails } from './contactDetails.js';
import { refusal } from './validation.js';

/** In characters. The app is told these with the account, for its counters. */
export const TEXT_LIMITS = { message: 1000, reportNote: 500, rejectionReason: 500 };

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const CONTACT_NAMES = { phone: 'a phone number', email: 'an e-mail address', link: 'a link' };

// PostgreSQL can store neither NUL nor half a surrogate pair.
const clean = (text, multiline) =>
  text
    .toWellFormed()
    .replace(multiline ? /\t/g : /[\t\n]/g, ' ')
    .replace(/(?!\n)\p{Cc}/gu, '')
    .normalize('NFC')
    .trim();

/** Typed text, named as it starts a sentence. Lengths are code points, as in PostgreSQL. */
export function typedText(name, maxLength, { multiline = false, mayBeEmpty = false } = {}) {
  return z
    .string()
    .overwrite((text) => clean(text, multiline))
    .refine((text) => mayBeEmpty || VISIBLE.test(text), refusal('empty', `${name} can’t be empty.`))
    .refine(
      (text) => [...text].length <= maxLength,
      refusal('too_long', `${name} can be up to ${maxLength} characters.`),
    );
}

/** Typed text that another member will read, and so may hold no contact details. */
export function sharedText(name, maxLength, options) {
  return typedText(name, maxLength, options).superRefine((text, check) => {
    const found = findContactDetails(text);
    if (!found) return;
    check.addIssue({
      code: 'custom',
      params: { code: 'contact_details' },
      message: `“${found.text}” looks like ${CONTACT_NAMES[found.kind]}. To keep everyone safe, contact details can’t be shared on Sumire.`,
    });
  });
}
