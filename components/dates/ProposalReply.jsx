import { StyleSheet } from 'react-native';

import { Button, Note, Row } from '@/components/ui';
import { useDateDecision } from '@/hooks/useDateDecision';

export default function ProposalReply({ match, compact }) {
  const { mutate, isPending, variables, error } = useDateDecision(match);
  const deciding = (decision) => ({
    compact,
    needsConnection: true,
    busy: isPending && variables === decision,
    disabled: isPending && variables !== decision,
    onPress: () => mutate(decision),
  });

  return (
    <>
      {error && <Note tone="error">{error.message}</Note>}
      <Row>
        <Button label="Decline" variant="secondary" {...deciding('decline')} />
        <Button
          label={match.bookingAvailable ? 'Accept and book' : 'Accept'}
          style={styles.accept}
          {...deciding('accept')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  accept: { flex: 1 },
});
