import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Three pips at the foot of a card: a long one for this question, gold for those answered. */
export default function AnswerSteps({ step, ready }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={6} style={styles.pips}>
      {ready.map((isReady, index) => (
        <View
          key={index}
          style={[
            styles.pip,
            index === step && styles.current,
            { backgroundColor: isReady ? colors.gold : colors.glassStrong },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pips: { justifyContent: 'center' },
  pip: { width: 6, height: 6, borderRadius: radius.pill },
  current: { width: space.xl },
});
