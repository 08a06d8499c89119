import { isPaid } from './membership.js';

export const presentMembership = ({ clock, billing }, membership) => ({
  tier: isPaid(membership, clock.now()) ? 'paid' : 'free',
  plan: membership?.plan ?? null,
  currentPeriodEnd: membership?.currentPeriodEnd ?? null,
  autoRenew: membership?.autoRenew ?? false,
  purchasesOpen: Boolean(billing),
});
