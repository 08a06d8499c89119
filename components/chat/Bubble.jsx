import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatTime } from '@/src/utils/dates';

const LOOKS = {
  own: { fill: 'text', line: 'text', ink: 'page', faint: 'hairline' },
  partner: { fill: 'card', line: 'hairline', ink: 'text', faint: 'quiet' },
  removed: { fill: 'wash', line: 'hairline', ink: 'secondary', faint: 'secondary' },
};

const DELIVERY = {
  sending: { icon: 'time-outline', spoken: 'sending' },
  sent: { icon: 'checkmark', spoken: 'sent' },
  failed: { icon: 'alert-circle', spoken: 'not sent' },
};

export default function Bubble({ row, sender }) {
  const { colors } = useTheme();
  const { isOwn, removed } = row;
  const { fill, line, ink, faint } = LOOKS[(removed && 'removed') || (isOwn ? 'own' : 'partner')];
  const delivery = isOwn && !removed ? DELIVERY[row.delivery] : null;
  const words = removed ? 'This message was removed.' : row.body;
  const time = formatTime(row.createdAt);

  return (
    <View
      accessible
      role="article"
      aria-label={[`${sender}: ${words}`, time, delivery?.spoken].filter(Boolean).join(', ')}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.partner,
        { backgroundColor: colors[fill], borderColor: colors[line] },
      ]}
    >
      <Text variant={removed ? 'small' : 'body'} color={ink} style={styles.words}>
        {words}
      </Text>
      <Row gap={space.xs}>
        <Text variant="caption" color={faint}>
          {time}
        </Text>
        {delivery && <Icon name={delivery.icon} size={14} color={faint} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The time sits beside a short message and wraps under a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: { borderBottomRightRadius: space.xs },
  partner: { borderBottomLeftRadius: space.xs },
  words: { flexGrow: 1, maxWidth: '100%' },
});
