import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { haptics } from '@/src/utils/haptics';

const SLOW_AFTER_MS = 4000;

const OUTCOMES = {
  slow: {
    tone: 'accent',
    message: 'The store is taking longer than usual. There’s no need to pay again.',
  },
  cancelled: { tone: 'accent', message: 'You left the checkout, so nothing was charged.' },
  refused: {
    tone: 'error',
    message:
      'The store refused the payment, so nothing was charged. Check your payment method and try again.',
  },
  unanswered: {
    tone: 'error',
    message: 'We couldn’t reach the store. If it has charged you, choose Restore purchase.',
  },
  unconfirmed: {
    tone: 'warning',
    message:
      'Your payment went through, but we couldn’t confirm it yet. Choose Restore purchase in a moment.',
  },
  notFound: { tone: 'accent', message: 'The store has no current membership for this account.' },
  notRestored: { tone: 'error', message: 'We couldn’t check your purchases. Please try again.' },
};

/** The `purchase` and `restore` mutations, and the latest `outcome` short of success. */
export function useCheckout(billing, confirm) {
  const showToast = useToast();
  const [outcome, setOutcome] = useState(null);

  // Whether or not the store said yes, only the server's answer unlocks anything.
  async function run(askStore, { ifStoreFails, ifUnknown, ifNotPaid }) {
    try {
      await askStore();
    } catch (error) {
      return error.outcome ?? ifStoreFails;
    }
    return confirm().then(
      ({ tier }) => (tier === 'paid' ? null : ifNotPaid),
      () => ifUnknown,
    );
  }

  const reporting = {
    onMutate() {
      setOutcome(null);
      return setTimeout(() => setOutcome('slow'), SLOW_AFTER_MS);
    },
    onSuccess(result, _variables, slowTimer) {
      clearTimeout(slowTimer);
      setOutcome(result);
      if (result) return;
      haptics.success();
      showToast({ tone: 'success', message: 'Chat and date proposals are unlocked.' });
    },
  };

  const purchase = useMutation({
    ...reporting,
    mutationFn: (plan) =>
      run(() => billing.purchase(plan), {
        ifStoreFails: 'unanswered',
        ifUnknown: 'unconfirmed',
        ifNotPaid: 'unconfirmed',
      }),
  });
  const restore = useMutation({
    ...reporting,
    mutationFn: () =>
      run(() => billing.restore(), {
        ifStoreFails: 'notRestored',
        ifUnknown: 'notRestored',
        ifNotPaid: 'notFound',
      }),
  });

  return {
    purchase,
    restore,
    outcome: OUTCOMES[outcome],
    hasPaid: purchase.data === 'unconfirmed',
  };
}
