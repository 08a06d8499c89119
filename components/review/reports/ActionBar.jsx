import { StyleSheet } from 'react-native';

import { Button, Note, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';

import { ACTIONS, wordingOf } from './wording';

/** What the server allows on this report, under word of the last thing that was done. */
export default function ActionBar({ report, decision, onNext }) {
  const last = report.decisions.at(-1);
  const isSuspended = report.target.sanction === 'suspended';
  const offered = Object.keys(ACTIONS).filter((action) => report.actions.includes(action));
  return (
    <>
      {decision.conflict && (
        <Note tone="error" title="Your decision wasn’t applied">
          {decision.conflict.message} You are now seeing how it stands.
        </Note>
      )}
      {last && (
        <Text role="status" variant="caption" color="secondary" numberOfLines={1}>
          {wordingOf(last).done} · {last.reviewer}
        </Text>
      )}
      <Row wrap>
        {offered.map((action) => (
          <Button
            key={action}
            label={action === 'suspend' && isSuspended ? 'Keep suspended' : ACTIONS[action].label}
            variant={action === 'expel' ? 'danger' : 'secondary'}
            compact
            needsConnection
            onPress={() => decision.choose(action)}
            style={[styles.button, offered.length > 3 && styles.twoToALine]}
          />
        ))}
        {onNext && <Button label="Next report" compact onPress={onNext} style={styles.button} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  twoToALine: { flexBasis: 130, paddingHorizontal: space.xs },
});
