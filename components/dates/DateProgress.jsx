import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Countdown, Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { expiryOf } from '@/src/utils/matches';

/** The state of a date, with what goes with it: the time left to agree, or the reference. */
export default function DateProgress({ match, status: { tone, icon, title, message } }) {
  const { colors } = useTheme();
  const { state, bookingRef } = match.proposal;
  const expiry = expiryOf(match);

  return (
    <View style={[styles.panel, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row aria-live="polite">
        {state === 'booking' ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          <Icon name={icon} size={24} color={tone} />
        )}
        <Text heading variant="section" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="secondary">
        {message}
      </Text>
      {expiry && (
        <Text variant="label" color={tone}>
          <Countdown until={expiry} /> left to fix a date
        </Text>
      )}
      {bookingRef && (
        <View style={[styles.reference, { backgroundColor: colors.card }]}>
          <Text variant="eyebrow" color="quiet" centered>
            Booking reference
          </Text>
          <Text selectable variant="section" centered style={styles.code}>
            {bookingRef}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  title: { flex: 1 },
  reference: { gap: 2, marginTop: space.xs, padding: space.md, borderRadius: radius.field },
  code: { letterSpacing: 1.5 },
});
