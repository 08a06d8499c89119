import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Text from './Text';

/** How a control that shows a count says so to a screen reader. */
export const labelWithCount = (label, count) => (count ? `${label}, ${count} waiting` : label);

/** A small number of things waiting; nothing at zero. */
export default function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Text variant="caption" color="onAccent" centered maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.pill },
});
