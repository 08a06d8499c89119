import { conflict, notFound } from '../platform/errors.js';
import { endSessions } from './sessions.js';
import { createUser, findUserByEmail } from './users.js';

export async function makeReviewer(ctx, email) {
  const user = await findUserByEmail(ctx, email);
  if (!user)
    return createUser(ctx, { email, role: 'reviewer', status: 'approved', timeZone: 'UTC' });
  if (user.role !== 'reviewer') {
    throw conflict('is_member', 'That address belongs to a member. Reviewers need their own.');
  }
  return user.update({ status: 'approved' });
}

/** The row stays, because past decisions name their reviewer. */
export async function removeReviewer(ctx, email) {
  const user = await findUserByEmail(ctx, email);
  if (user?.role !== 'reviewer') throw notFound('reviewer');
  await user.update({ status: 'left' });
  await endSessions(ctx, { userId: user.id });
}
