import { z } from 'zod';
import { TEXT_LIMITS, typedText } from '../platform/text.js';
import { id, refusal } from '../platform/validation.js';
import { ID_SIDES } from './presenters.js';

const isWebAddress = (text) => {
  const url = URL.parse(text);
  return /^https?:$/.test(url?.protocol) && url.hostname.includes('.') && !url.username;
};

// People type "instagram.com/name" as often as they paste the whole address.
const socialUrl = typedText('The address', 500)
  .overwrite((text) => text.normalize('NFKC').replace(/^(?![a-z]+:)/i, 'https://'))
  .refine(
    isWebAddress,
    refusal('invalid_url', 'Enter your profile’s address, such as instagram.com/yourname.'),
  )
  .transform((text) => new URL(text).href);

const confirmed = (message) => z.boolean().refine(Boolean, refusal('unconfirmed', message));

export const socialBody = z.object({ url: socialUrl });
export const idImageParams = z.object({ id, side: z.enum(ID_SIDES) });
export const approvalBody = z.object({
  idConfirmed: confirmed('Confirm that the ID matches the applicant and their birth date.'),
  socialConfirmed: confirmed('Confirm that the code is on the social profile.'),
});
export const rejectionBody = z.object({
  reason: typedText('The reason', TEXT_LIMITS.rejectionReason, { multiline: true }),
});
