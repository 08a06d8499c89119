/**
 * The store that sells memberships. An entry point may hand one to `Root`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getPlans
 * @property {(plan: Plan) => Promise<BillingStatus>} purchase Runs the store's checkout. Rejects
 *   with a `BillingError` if nothing was charged.
 * @property {() => Promise<BillingStatus>} restore Has the store look for earlier purchases.
 * @property {() => Promise<BillingStatus>} getStatus
 *
 * @typedef {'one_month' | 'three_month'} Plan
 *
 * @typedef {object} Offer
 * @property {Plan} plan
 * @property {string} price For one period, as the store writes it: "¥3,900".
 *
 * @typedef {object} BillingStatus
 * @property {'free' | 'paid'} tier
 * @property {Plan | null} plan
 * @property {string | null} currentPeriodEnd
 * @property {boolean} autoRenew
 */

export class BillingError extends Error {
  /** @param {'cancelled' | 'refused'} outcome The buyer backed out, or the payment failed. */
  constructor(outcome) {
    super(`The purchase was ${outcome}.`);
    Object.assign(this, { name: 'BillingError', outcome });
  }
}
