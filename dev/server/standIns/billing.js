import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DateTime } from 'luxon';

const MONTHS = { one_month: 1, three_month: 3 };
const SLOW_REPLY_MS = 6000;
const NOTHING = {
  plan: null,
  currentPeriodEnd: null,
  autoRenew: false,
  externalSubscriptionId: null,
};

const periodEnd = (from, plan) =>
  DateTime.fromJSDate(from, { zone: 'utc' }).plus({ months: MONTHS[plan] }).toJSDate();

/** A store that charges nothing and keeps its subscriptions in memory. */
export function createBilling(clock) {
  const subscriptions = new Map();

  const billing = {
    modes: {
      grant: 'Grants a paid period at once',
      slow: 'Grants it after six seconds',
      refuse: 'Refuses the payment',
      cancel: 'The buyer backs out',
    },
    mode: 'grant',
    subscriptions,

    async getStatus(userId) {
      const held = subscriptions.get(userId) ?? NOTHING;
      while (held.autoRenew && held.currentPeriodEnd <= clock.now()) {
        held.currentPeriodEnd = periodEnd(held.currentPeriodEnd, held.plan);
      }
      return { tier: held.currentPeriodEnd > clock.now() ? 'paid' : 'free', ...held };
    },

    /** Resolves to 'purchased', 'refused' or 'cancelled'. */
    async purchase(userId, plan) {
      if (billing.mode === 'refuse') return 'refused';
      if (billing.mode === 'cancel') return 'cancelled';
      if (billing.mode === 'slow') await sleep(SLOW_REPLY_MS);
      subscriptions.set(userId, {
        plan,
        currentPeriodEnd: periodEnd(clock.now(), plan),
        autoRenew: true,
        externalSubscriptionId: `sub_${randomUUID()}`,
      });
      return 'purchased';
    },

    cancelRenewal(userId) {
      subscriptions.get(userId).autoRenew = false;
    },
  };
  return billing;
}
