import { currentMembership } from '../membership/membership.js';
import { presentMembership } from '../membership/presenters.js';
import { TEXT_LIMITS } from '../platform/text.js';

async function nextStep({ db }, user) {
  if (!user) return 'eligibility';
  if (user.role === 'reviewer') return 'review';
  if (user.sanction) return user.sanction;
  if (user.status !== 'pending') {
    return { approved: 'member', rejected: 'screening', left: 'left' }[user.status];
  }

  const where = { userId: user.id };
  if ((await db.Profile.count({ where })) === 0) return 'questions';
  const submitted = await db.Verification.count({ where: { ...where, state: 'pending' } });
  return submitted > 0 ? 'screening' : 'verification';
}

/** Who is signed in and where the app should take them. A sign-up ticket has no user. */
export async function accountOverview(ctx, user) {
  return {
    step: await nextStep(ctx, user),
    user: user && {
      id: user.id,
      role: user.role,
      status: user.status,
      email: user.email,
      timeZone: user.timeZone,
      eraseAt: user.eraseAt,
    },
    membership:
      user?.role === 'member'
        ? presentMembership(ctx, await currentMembership(ctx, user.id))
        : null,
    limits: TEXT_LIMITS,
  };
}
