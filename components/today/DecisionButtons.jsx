import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { space } from '@/constants/theme';

import { DECISION_LOOKS } from './decisions';

const { want, skip } = DECISION_LOOKS;

/** `paused` ignores touches for a moment, without the flicker of being disabled. */
export default function DecisionButtons({ paused, onDecide }) {
  return (
    <Row gap={space.md} style={paused && styles.paused}>
      <Button
        label={skip.label}
        icon={skip.icon}
        variant="secondary"
        needsConnection
        onPress={() => onDecide('skip')}
        style={styles.skip}
      />
      <Button
        label={want.label}
        icon={want.icon}
        needsConnection
        onPress={() => onDecide('want')}
        style={styles.want}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  paused: { pointerEvents: 'none' },
  skip: { flexGrow: 1 },
  want: { flexGrow: 3, flexShrink: 1 },
});
