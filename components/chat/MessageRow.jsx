import { StyleSheet, View } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';

import Bubble from './Bubble';
import DaySeparator from './DaySeparator';

export default function MessageRow({ row, nickname, onRetry, onDelete }) {
  return (
    <View style={[styles.row, row.isOwn && styles.own, row.endsTurn && styles.endsTurn]}>
      {row.startsDay && <DaySeparator instant={row.createdAt} />}
      <Bubble row={row} sender={row.isOwn ? 'You' : nickname} />
      {row.delivery === 'failed' && (
        <Row wrap gap={0} style={styles.failure}>
          <Text role="alert" variant="caption" color="error" style={styles.reason}>
            {row.refusal ? `Not sent. ${row.refusal}` : 'Not sent'}
          </Text>
          <Row gap={0}>
            <Button compact variant="plain" label="Delete" onPress={() => onDelete(row)} />
            <Button
              compact
              variant="plain"
              label="Retry"
              needsConnection
              onPress={() => onRetry(row)}
            />
          </Row>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.gutter, paddingBottom: space.xs },
  own: { alignItems: 'flex-end' },
  endsTurn: { paddingBottom: space.md },
  failure: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  reason: { flexShrink: 1, paddingVertical: space.xs, textAlign: 'right' },
});
