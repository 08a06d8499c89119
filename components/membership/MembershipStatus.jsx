import { StyleSheet, View } from 'react-native';

import { Mark, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatDate } from '@/src/utils/dates';

import { PLANS } from './plans';

function describe({ tier, plan, currentPeriodEnd, autoRenew }) {
  const end = currentPeriodEnd && formatDate(currentPeriodEnd);
  if (tier === 'free') {
    if (autoRenew) return 'Your renewal is waiting for the store. Check your payment method there.';
    return end ? `Your membership ended on ${end}.` : 'Picks, matches and question cards';
  }
  if (!plan) return `A gift from Sumire until ${end}. It won’t renew or cost you anything.`;
  if (autoRenew) return `${PLANS[plan].name}. Renews on ${end}.`;
  return `Renewal is cancelled. You keep access until ${end}.`;
}

export default function MembershipStatus({ membership }) {
  return (
    <Row gap={space.lg}>
      <Mark size={48} />
      <View style={styles.words}>
        <Text heading variant="section">
          {membership.tier === 'paid' ? 'You’re a paid member' : 'You’re on the free tier'}
        </Text>
        <Text variant="small" color="secondary">
          {describe(membership)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
