import { StyleSheet, View } from 'react-native';

import { Icon, Row } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** A ring for each hobby question, which fills with the hobby once it is chosen. */
export default function HobbyTrail({ questions }) {
  const { colors } = useTheme();
  const filled = { backgroundColor: colors.accent, borderColor: colors.accent };
  const open = { backgroundColor: colors.card, borderColor: colors.accentLine };

  return (
    <Row aria-hidden gap={space.md} style={styles.trail}>
      {questions.map(({ key, chosen }) => (
        <View key={key} style={[styles.ring, chosen ? filled : open]}>
          {chosen && <Icon name={chosen.icon} size={18} color="onAccent" />}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  trail: { justifyContent: 'center', marginTop: 'auto' },
  ring: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
