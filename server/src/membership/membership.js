import { Op } from 'sequelize';
import { conflict, forbidden, unavailable } from '../platform/errors.js';
import { DAY, later, latest, MINUTE, SECOND, withinTime } from '../platform/time.js';
import { lockUser } from '../policies/access.js';
import { refreshMatchesOf } from '../policies/matchState.js';

/**
 * @typedef {object} Billing
 * @property {(userId: string) => Promise<object>} getStatus What the store knows of a member:
 *   `{ plan, currentPeriodEnd, autoRenew, externalSubscriptionId }`, with nulls if nothing.
 */

const BILLING_PATIENCE = 10 * SECOND;
const ASK_AGAIN_AFTER = 15 * MINUTE;
const RENEWALS_AT_ONCE = 10;

export const isPaid = (membership, now) => membership?.currentPeriodEnd > now;

function changeMembership(ctx, userId, changesFor) {
  return ctx.db.transaction(async () => {
    await lockUser(ctx, userId);
    const [membership] = await ctx.db.Membership.findOrBuild({ where: { userId } });
    await membership.set(changesFor(membership)).save();
    await ctx.hub.publish([userId], 'account:updated');
    await refreshMatchesOf(ctx, userId);
    return membership;
  });
}

/** Only billing's own word changes a subscription; the app can merely prompt the question. */
export async function syncWithBilling(ctx, userId) {
  if (!ctx.billing) throw conflict('purchases_closed', 'Purchases are not open yet.');
  const status = await withinTime(BILLING_PATIENCE, ctx.billing.getStatus(userId)).catch((err) => {
    ctx.log.warn({ err }, 'billing did not answer');
    throw unavailable('We couldn’t reach the store. Please try again.');
  });

  const now = ctx.clock.now();
  const paidUntil = status.currentPeriodEnd ? new Date(status.currentPeriodEnd) : null;
  // Stores can take a while to charge a renewal that is still switched on.
  const lateRenewalCheck = status.autoRenew ? later(now, ASK_AGAIN_AFTER) : null;
  return changeMembership(ctx, userId, ({ grantedUntil }) => ({
    plan: status.plan ?? null,
    autoRenew: Boolean(status.autoRenew),
    externalSubscriptionId: status.externalSubscriptionId ?? null,
    currentPeriodEnd: latest(paidUntil, grantedUntil),
    askBillingAt: paidUntil > now ? paidUntil : lateRenewalCheck,
  }));
}

/** An operator's gift. It follows on from any paid time, and billing never shortens it. */
export function grantPaidPeriod(ctx, userId, days) {
  return changeMembership(ctx, userId, ({ currentPeriodEnd }) => {
    const grantedUntil = later(latest(ctx.clock.now(), currentPeriodEnd), days * DAY);
    return { grantedUntil, currentPeriodEnd: grantedUntil };
  });
}

async function renewIfDue(ctx, membership) {
  const now = ctx.clock.now();
  if (!ctx.billing || !membership?.askBillingAt || membership.askBillingAt > now) return membership;
  return syncWithBilling(ctx, membership.userId).catch(() =>
    membership.update({ askBillingAt: later(now, ASK_AGAIN_AFTER) }),
  );
}

/** Asks billing first if the period has just ended, so that a renewal leaves no gap. */
export const currentMembership = async (ctx, userId) =>
  renewIfDue(ctx, await ctx.db.Membership.findByPk(userId));

export async function renewDueMemberships(ctx) {
  if (!ctx.billing) return;
  const where = { askBillingAt: { [Op.lte]: ctx.clock.now() } };
  let due;
  do {
    due = await ctx.db.Membership.findAll({ where, limit: RENEWALS_AT_ONCE });
    await Promise.all(due.map((membership) => renewIfDue(ctx, membership)));
  } while (due.length === RENEWALS_AT_ONCE);
}

export async function requirePaid(ctx, user, feature) {
  if (isPaid(await currentMembership(ctx, user.id), ctx.clock.now())) return;
  throw forbidden('membership_required', `You need a membership to ${feature}.`);
}

export async function paidAmong({ db, clock }, userIds) {
  const rows = await db.query(
    'SELECT user_id FROM memberships WHERE user_id = ANY($1) AND current_period_end > $2',
    [userIds, clock.now()],
  );
  return new Set(rows.map((row) => row.user_id));
}
