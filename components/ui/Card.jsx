import { StyleSheet, View } from 'react-native';

import { radius, shadows, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Text from './Text';
import Touchable from './Touchable';

export default function Card({ title, style, children, ...props }) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style]}
      {...props}
    >
      {Boolean(title) && (
        <Text heading variant="eyebrow" color="accent">
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
});
