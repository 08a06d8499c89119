import { IANAZone } from 'luxon';
import { z } from 'zod';
import { id, refusal } from '../platform/validation.js';

// Japanese keyboards give full-width letters and digits, and pasting brings invisible marks.
const asTyped = z.string().overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''));

export const emailAddress = asTyped
  .trim()
  .toLowerCase()
  .refine(
    (text) => text.length <= 254 && z.regexes.html5Email.test(text) && /@.+\./.test(text),
    refusal('invalid_email', 'Enter an e-mail address, such as name@example.com.'),
  );

export const mailedCode = asTyped
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine((text) => /^\d{6}$/.test(text), refusal('invalid_code', 'The code has six digits.'));

const timeZone = z
  .string()
  .max(64)
  .refine(IANAZone.isValidZone, refusal('invalid_time_zone', 'That time zone isn’t known.'));

/** What the app opens the sign-in page with; every form on it carries the same along. */
export const signInRequest = z.object({
  redirect_uri: z.string().max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  state: z.string().regex(/^[\w.~-]{1,200}$/),
  intent: z.enum(['sign-in', 'sign-up']).default('sign-in'),
});
export const emailForm = signInRequest.extend({ email: z.string() });
export const codeForm = emailForm.extend({ attemptId: id, code: z.string() });

export const tokenBody = z.object({
  code: z.string().max(200),
  codeVerifier: z.string().min(43).max(128),
});

export const eligibilityBody = z.object({
  birthDate: z.iso.date(),
  relationshipStatus: z.enum(['single', 'dating', 'married']),
  timeZone,
});

export const timeZoneBody = z.object({ timeZone });
