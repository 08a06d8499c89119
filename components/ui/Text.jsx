import { Text as NativeText, StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

// Already large, so they grow less with the system's text size.
const HEADLINES = ['display', 'title'];

/** `variant` names a typography token and `color` a palette token. */
export default function Text({
  variant = 'body',
  color = 'text',
  centered,
  heading,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={HEADLINES.includes(variant) ? 1.3 : 2}
      style={[typography[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
