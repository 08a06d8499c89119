import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';
import Text from './Text';

const TONES = {
  neutral: { ink: 'secondary', fill: 'inset', line: 'hairline' },
  accent: { ink: 'accent', fill: 'accentTint' },
  solid: { ink: 'onAccent', fill: 'accent' },
  success: { ink: 'success', fill: 'successTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  error: { ink: 'error', fill: 'errorTint' },
  onPhoto: { ink: 'onDark', fill: 'scrim' },
};

/** A pill that is only read. `label` may hold a Countdown. */
export default function Badge({ label, icon, tone = 'neutral', large, style, ...props }) {
  const { colors } = useTheme();
  const { ink, fill, line } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        large && styles.large,
        { backgroundColor: colors[fill] },
        line && { borderColor: colors[line] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant={large ? 'label' : 'caption'} color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { gap: 6, paddingHorizontal: space.md, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
