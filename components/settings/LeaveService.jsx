import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ConfirmDialog, ListRow, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLeave } from '@/hooks/useLeave';

import { WHAT_IS_ERASED } from './erasure';
import RenewalReminder from './RenewalReminder';

export default function LeaveService() {
  const { mutate, reset, isPending, error, hasLeft } = useLeave();
  const [isAsking, setAsking] = useState(false);
  if (hasLeft) return null;

  function ask() {
    reset();
    setAsking(true);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="person-remove-outline"
        label="Leave Sumire"
        danger
        needsConnection
        onPress={ask}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Leave Sumire?"
        message="You are hidden at once, and your matches and dates end."
        confirmLabel="Leave"
        cancelLabel="Stay"
        danger
        needsConnection
        busy={isPending}
        error={error?.message}
        onConfirm={mutate}
        onCancel={() => setAsking(false)}
      >
        <RenewalReminder cause="Leaving" />
        <Text variant="small" color="secondary">
          After 30 days we erase {WHAT_IS_ERASED}. Reports, blocks and any suspension or expulsion
          remain.
        </Text>
      </ConfirmDialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
});
