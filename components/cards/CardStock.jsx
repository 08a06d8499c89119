import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients, radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** What every question card is printed on: plum to midnight, inside a fine gold rule. */
export default function CardStock({ corner = radius.sheet, style, children }) {
  const { colors } = useTheme();
  const inset = corner / 3;
  return (
    <View style={[styles.stock, { borderRadius: corner }, style]}>
      <LinearGradient
        colors={gradients.questionCard}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[styles.rule, { inset, borderRadius: corner - inset, borderColor: colors.gold }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stock: { gap: space.lg, overflow: 'hidden' },
  rule: { position: 'absolute', borderWidth: 1, opacity: 0.45, pointerEvents: 'none' },
});
