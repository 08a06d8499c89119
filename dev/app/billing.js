import { api } from '@/src/api/client';
import { BillingError } from '@/src/services/billing';

const OFFERS = [
  { plan: 'one_month', price: '¥3,900' },
  { plan: 'three_month', price: '¥9,600' },
];

const getStatus = () => api.get('/dev/billing/status');

/** A Billing that buys from the dev server's store, which charges nothing. */
export const billing = {
  getPlans: async () => OFFERS,
  getStatus,
  restore: getStatus,

  async purchase(plan) {
    const { outcome } = await api.post('/dev/billing/purchase', { plan });
    if (outcome !== 'purchased') throw new BillingError(outcome);
    return getStatus();
  },
};
