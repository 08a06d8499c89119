import { forbidden, invalid, signedOut } from '../platform/errors.js';
import { ageOf, MINIMUM_AGE } from '../policies/age.js';
import { startSession } from './sessions.js';
import { createUser, findUserByEmail, isErased } from './users.js';

const OLDEST_PLAUSIBLE_AGE = 120;

function refusalFor(age, relationshipStatus) {
  if (age < MINIMUM_AGE) {
    return forbidden('under_age', `Sumire is for people aged ${MINIMUM_AGE} and over.`);
  }
  if (relationshipStatus !== 'single') {
    return forbidden('not_single', 'Sumire is only for people who are single.');
  }
  return null;
}

async function enrol(ctx, email, declared) {
  const known = await findUserByEmail(ctx, email, { lock: 'NO KEY UPDATE' });
  if (!known) return createUser(ctx, { email, ...declared });
  // A birth date on record never changes. An erased member comes back to their old row, and so
  // to their blocks and sanctions.
  if (!isErased(known)) return known;
  return known.update({ email, ...declared, status: known.sanction ?? 'pending' });
}

/** Spends the sign-up ticket. Passing creates the user and returns their session's token. */
export async function checkEligibility(ctx, { ticketEmail }, declared) {
  const age = ageOf(declared, ctx.clock.now());
  if (age < 0 || age > OLDEST_PLAUSIBLE_AGE) {
    throw invalid('implausible_birth_date', 'Please check the year of your birth.', 'birthDate');
  }

  const refusal = refusalFor(age, declared.relationshipStatus);
  const token = await ctx.db.transaction(async () => {
    if ((await ctx.db.Session.destroy({ where: { ticketEmail } })) === 0) throw signedOut();
    return refusal ? null : startSession(ctx, await enrol(ctx, ticketEmail, declared));
  });
  if (refusal) throw refusal;
  return token;
}
