import { useState } from 'react';

import { Button, ChoiceGroup, GradientHeader, Note, QueryState, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCheckout } from '@/hooks/useCheckout';
import { useGoBack } from '@/hooks/useGoBack';
import { useMembership } from '@/hooks/useMembership';
import { usePlans } from '@/hooks/usePlans';

import Benefits from './Benefits';
import CheckoutActions from './CheckoutActions';
import MembershipStatus from './MembershipStatus';
import { PLANS } from './plans';
import RenewalNote from './RenewalNote';

const toOption = ({ plan, price }) => ({
  key: plan,
  label: PLANS[plan].name,
  detail: `${price} ${PLANS[plan].period}`,
});

export default function Membership() {
  const { step, user } = useSession();
  const { query, billing, confirm } = useMembership();
  const checkout = useCheckout(billing, confirm);
  const goBack = useGoBack('/');
  const [chosen, setChosen] = useState('one_month');

  const isFree = query.data?.tier === 'free';
  // Buying while a late renewal is still switched on would charge twice.
  const canBuy = Boolean(billing) && step === 'member' && isFree && !query.data.autoRenew;
  const plans = usePlans(canBuy ? billing : null);
  const offer = canBuy ? plans.data?.find(({ plan }) => plan === chosen) : null;

  const footer = isFree
    ? billing && <CheckoutActions checkout={checkout} offer={offer} />
    : checkout.purchase.isSuccess && <Button label="Continue" onPress={goBack} />;

  return (
    <Screen header={<GradientHeader back gradient="paywall" title="Membership" />} footer={footer}>
      <QueryState query={query}>
        {(membership) => (
          <>
            {membership.autoRenew && step !== 'member' && (
              <Note tone="warning" title="Remember to cancel your renewal">
                {user?.status === 'left'
                  ? 'You’ve left Sumire'
                  : 'You can’t use Sumire at the moment'}
                , but the store will keep charging you until you cancel it there.
              </Note>
            )}
            <MembershipStatus membership={membership} />
            {canBuy && (
              <QueryState query={plans}>
                {(offers) => (
                  <ChoiceGroup
                    label="Choose a plan"
                    options={offers.map(toOption)}
                    value={chosen}
                    onChange={(plan) => checkout.purchase.isPending || setChosen(plan)}
                  />
                )}
              </QueryState>
            )}
            <Benefits isPaid={!isFree} />
            {isFree && !billing && (
              <Note icon="time" title="Purchases are not open yet">
                Your daily five, matches and question cards are free to use in the meantime.
              </Note>
            )}
            {(canBuy || membership.autoRenew) && <RenewalNote />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
