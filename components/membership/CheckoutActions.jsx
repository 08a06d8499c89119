import { View } from 'react-native';

import { Button, Note, Text } from '@/components/ui';

import { PLANS } from './plans';

/** Buying the chosen `offer`, if there is one, and restoring, under what came of the last try. */
export default function CheckoutActions({ checkout, offer }) {
  const { purchase, restore, outcome, hasPaid } = checkout;
  return (
    <>
      {outcome && <Note tone={outcome.tone}>{outcome.message}</Note>}
      {offer && !outcome && (
        <Text variant="caption" color="secondary" centered>
          {PLANS[offer.plan].name}, renewing until you cancel
        </Text>
      )}
      <View>
        {offer && !hasPaid && (
          <Button
            label={`Subscribe for ${offer.price}`}
            busy={purchase.isPending}
            disabled={restore.isPending}
            needsConnection
            onPress={() => purchase.mutate(offer.plan)}
          />
        )}
        <Button
          compact
          variant="plain"
          label="Restore purchase"
          busy={restore.isPending}
          disabled={purchase.isPending}
          needsConnection
          onPress={() => restore.mutate()}
        />
      </View>
    </>
  );
}
