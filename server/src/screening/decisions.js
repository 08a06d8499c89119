import { AppError, conflict, notFound } from '../platform/errors.js';
import { lockUser } from '../policies/access.js';
import { idImageDeadline } from './applications.js';

/**
 * @typedef {object} Screening
 * @property {(application: { id: string, userId: string }) => Promise<object>} review Resolves to
 *   `{ state, reason }`. The state 'pending' leaves the decision to a reviewer.
 */

export const BADGES = ['age_verified', 'social_verified'];

const MAILS = {
  approved: {
    subject: 'Welcome to Sumire',
    text: 'Your application is approved. Your first five picks are waiting in the app.',
  },
  rejected: {
    subject: 'About your Sumire application',
    text: 'We couldn’t approve your application this time. Open the app to see why, and to apply again.',
  },
};

export async function findApplication({ db }, id) {
  const application = await db.Verification.findByPk(id);
  if (!application || application.state === 'draft') throw notFound('application');
  return application;
}

export function decideApplication(ctx, id, { state, reason = null, reviewedBy = null }) {
  const { db, clock } = ctx;
  return db.transaction(async () => {
    const application = await findApplication(ctx, id);
    const user = await lockUser(ctx, application.userId);
    if ((await application.reload()).state !== 'pending') {
      throw conflict('already_decided', 'Another reviewer has already decided this application.');
    }

    const approved = state === 'approved';
    await application.update({
      state,
      reason,
      reviewedBy,
      socialLinked: approved,
      reviewedAt: clock.now(),
      deleteImagesAt: idImageDeadline(clock.now()),
    });
    await db.Profile.update({ badges: approved ? BADGES : [] }, { where: { userId: user.id } });
    await user.update({ status: state });
    await ctx.hub.publish([user.id], 'account:updated');
    await ctx.jobs.add('mailDecision', { userId: user.id, state });
  });
}

export async function mailDecision({ db, mail }, { userId, state }) {
  const { email } = await db.User.findByPk(userId);
  if (email) await mail.send({ to: email, ...MAILS[state] });
}

export async function askScreening(ctx, application) {
  const decision = await ctx.screening.review(application);
  if (decision.state === 'pending') return;
  await decideApplication(ctx, application.id, decision).catch((error) => {
    // A reviewer came first, or the applicant withdrew: there is nothing left to decide.
    if (!(error instanceof AppError)) throw error;
  });
}
