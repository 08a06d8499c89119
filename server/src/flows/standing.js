import { endSessions } from '../accounts/sessions.js';
import { isErased } from '../accounts/users.js';
import { refreshPicksShowing } from '../picks/departures.js';
import { conflict } from '../platform/errors.js';
import { CLOSE } from '../platform/hub.js';
import { DAY, later } from '../platform/time.js';
import { lockUser } from '../policies/access.js';
import { refreshMatchesOf } from '../policies/matchState.js';
import { openApplication, withdrawApplication } from '../screening/applications.js';
import { closeMatchesOf, pauseMatchesOf } from './endingMatches.js';

// Every way that a member stops or starts being active. Those that take a user expect it locked.

const KEPT_AFTER_LEAVING = 30 * DAY;

async function deactivate(ctx, user, changes, settleMatches) {
  await user.update(changes);
  await settleMatches(ctx, user.id);
  await withdrawApplication(ctx, user.id);
  await refreshPicksShowing(ctx, user.id);
  await ctx.hub.disconnect(user.id, CLOSE.statusChanged);
}

// Someone who has left stays `left`, and the sanction waits for their return.
const underSanction = (user, sanction) => ({
  sanction,
  status: user.status === 'left' ? 'left' : sanction,
});

export async function suspend(ctx, user) {
  if (user.sanction) return;
  await deactivate(ctx, user, underSanction(user, 'suspended'), pauseMatchesOf);
}

export const expel = (ctx, user) =>
  deactivate(ctx, user, underSanction(user, 'expelled'), closeMatchesOf);

async function statusOnceCleared({ db }, user) {
  if (user.status === 'left') return 'left';
  const profile = await db.Profile.findByPk(user.id);
  return profile?.badges.includes('age_verified') ? 'approved' : 'pending';
}

export async function reinstate(ctx, user) {
  await user.update({ sanction: null, status: await statusOnceCleared(ctx, user) });
  await refreshMatchesOf(ctx, user.id);
}

/** Leaves any subscription as it is: only the store can cancel a renewal. */
export function leave(ctx, userId) {
  return ctx.db.transaction(async () => {
    const user = await lockUser(ctx, userId);
    if (user.status === 'left') return;
    await ctx.db.Profile.update({ badges: [] }, { where: { userId } });
    const eraseAt = later(ctx.clock.now(), KEPT_AFTER_LEAVING);
    await deactivate(ctx, user, { status: 'left', eraseAt }, closeMatchesOf);
  });
}

export function rejoin(ctx, userId) {
  return ctx.db.transaction(async () => {
    const user = await lockUser(ctx, userId);
    if (user.sanction) throw conflict('sanctioned', 'You can’t apply again with this account.');
    if (user.status !== 'left') return;
    // With no address or birth date on record, the way back starts at sign-in.
    if (isErased(user)) return endSessions(ctx, { userId });
    await user.update({ status: 'pending', eraseAt: null });
    await openApplication(ctx, userId);
  });
}
