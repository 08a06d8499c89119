import { forbidden, signedOut } from '../platform/errors.js';

const STANDING = {
  pending: 'This opens once your application is approved.',
  rejected: 'This opens once your application is approved.',
  approved: 'Your application is already approved.',
  suspended: 'Your account is suspended.',
  expelled: 'Your account has been removed from Sumire.',
  left: 'You have left Sumire.',
};

const isMember = (user) => user?.role === 'member';
const memberWho =
  (...statuses) =>
  (user) =>
    isMember(user) && statuses.includes(user.status);

/** Who may call a route or send an event. A sign-up ticket is a session with no user yet. */
const RULES = {
  signedIn: () => true,
  ticket: (user) => !user,
  anyStatus: isMember,
  applicant: memberWho('pending', 'rejected'),
  applicantOrMember: memberWho('pending', 'rejected', 'approved'),
  member: memberWho('approved'),
  reviewer: (user) => user?.role === 'reviewer' && user.status === 'approved',
};

export function requireAccess(access, user) {
  if (RULES[access](user)) return;
  if (isMember(user) && access !== 'reviewer' && access !== 'ticket') {
    throw forbidden('not_approved', STANDING[user.status]);
  }
  throw forbidden('not_allowed', 'This isn’t open to your account.');
}

/** Locks the user's row for this transaction, and checks access again as the row now stands. */
export async function lockUser({ db }, userId, access = 'anyStatus') {
  const user = await db.User.findByPk(userId, { lock: 'NO KEY UPDATE' });
  if (!user) throw signedOut();
  requireAccess(access, user);
  return user;
}
