import { randomInt, randomUUID } from 'node:crypto';
import { gone, invalid, unavailable } from '../platform/errors.js';
import { hash, keyedHash, randomToken } from '../platform/secrets.js';
import { later, MINUTE } from '../platform/time.js';
import { issueTicket, startSession } from './sessions.js';
import { authIdFor, findUserByEmail, isErased } from './users.js';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const GRANT_LIFETIME = 2 * MINUTE;

const hashCode = ({ settings }, attemptId, code) => keyedHash(settings, `${attemptId}:${code}`);

const codeMail = (to, code) => ({
  to,
  subject: `${code} is your Sumire code`,
  text: [
    `Your Sumire sign-in code is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. Nobody at Sumire will ever ask you for it.`,
    'If you didn’t ask for a code, you can ignore this message.',
  ].join('\n\n'),
});

/** Mails a code and returns the attempt's id. It never looks at whether the address is known. */
export async function sendCode(ctx, { email, codeChallenge, ip }) {
  await ctx.limits.signInsFromNetwork(keyedHash(ctx.settings, `${ip}`));
  await ctx.limits.codesForAddress(authIdFor(ctx, email));

  const id = randomUUID();
  const code = String(randomInt(1e6)).padStart(6, '0');
  await ctx.db.SignInAttempt.create({
    id,
    email,
    codeChallenge,
    codeHash: hashCode(ctx, id, code),
    expiresAt: later(ctx.clock.now(), CODE_MINUTES * MINUTE),
  });

  // Sent here and not by a job, whose payload would store the code in the clear.
  await ctx.mail.send(codeMail(email, code)).catch((err) => {
    ctx.log.warn({ err }, 'a sign-in code could not be mailed');
    throw unavailable('We couldn’t send the code. Please check the address and try again.');
  });
  return id;
}

/** Trades a mailed code for the one-time grant that the page carries back to the app. */
export async function verifyCode(ctx, { attemptId, code }) {
  const grant = randomToken();
  const now = ctx.clock.now();
  const [attempt] = await ctx.db.query(
    `UPDATE sign_in_attempts
        SET tries = tries + 1,
            grant_hash = CASE WHEN code_hash = $codeHash THEN $grantHash END,
            expires_at = CASE WHEN code_hash = $codeHash THEN $grantEnd ELSE expires_at END
      WHERE id = $attemptId AND grant_hash IS NULL AND tries < ${MAX_TRIES} AND expires_at > $now
      RETURNING tries, grant_hash IS NOT NULL AS matched`,
    {
      attemptId,
      now,
      codeHash: hashCode(ctx, attemptId, code),
      grantHash: hash(grant),
      grantEnd: later(now, GRANT_LIFETIME),
    },
  );
  if (attempt?.matched) return grant;

  const triesLeft = attempt ? MAX_TRIES - attempt.tries : 0;
  if (triesLeft === 0) throw gone('code_expired', 'That code no longer works. Ask for a new one.');
  const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
  throw invalid('wrong_code', `That isn’t the code we sent. You have ${tries} left.`, 'code');
}

/** Trades a grant and its PKCE verifier for a session, or for a sign-up ticket. */
export function redeemGrant(ctx, { code: grant, codeVerifier }) {
  return ctx.db.transaction(async () => {
    const [attempt] = await ctx.db.query(
      `DELETE FROM sign_in_attempts
        WHERE grant_hash = $1 AND code_challenge = $2 AND expires_at > $3 RETURNING email`,
      [hash(grant), hash(codeVerifier), ctx.clock.now()],
    );
    if (!attempt) throw gone('sign_in_expired', 'That sign-in has expired. Please start again.');

    const user = await findUserByEmail(ctx, attempt.email);
    const startsAfresh = !user || (isErased(user) && !user.sanction);
    return startsAfresh ? issueTicket(ctx, attempt.email) : startSession(ctx, user);
  });
}
