import { createHash, createHmac, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For values too random to guess: session tokens, one-time grants, PKCE verifiers. */
export const hash = (value) => createHash('sha256').update(value).digest('base64url');

/** For values that could be guessed from a copy of the database: addresses, six-digit codes. */
export const keyedHash = ({ secretKey }, value) =>
  createHmac('sha256', secretKey).update(value).digest('base64url');
