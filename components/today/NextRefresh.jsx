import { StyleSheet } from 'react-native';

import { Card, Countdown, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatTime } from '@/src/utils/dates';

export default function NextRefresh({ refreshAt }) {
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="accent" centered>
        New picks at {formatTime(refreshAt)}
      </Text>
      <Text variant="title" centered>
        <Countdown until={refreshAt} />
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.lg },
});
