import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, shadows, sizes, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { ink: 'onAccent', fill: 'accent', line: 'accent' },
  secondary: { ink: 'accent', fill: 'card', line: 'accentLine' },
  danger: { ink: 'onAccent', fill: 'error', line: 'error' },
  plain: { ink: 'accent' },
};

export default function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  ...props
}) {
  const { colors } = useTheme();
  if (!label) throw new Error('A Button needs a label.');
  const { ink, fill, line } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill], borderColor: colors[line] },
        variant === 'primary' && !compact && styles.glow,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={compact ? 17 : 20} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touch, borderRadius: radius.field },
  glow: { boxShadow: shadows.glow },
  label: { flexShrink: 1 },
});
