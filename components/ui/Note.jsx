import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';
import Text from './Text';
import { TONE_ICONS } from './tones';

/** A tinted message in the flow of a screen. `action` is a control to show under the words. */
export default function Note({ tone = 'accent', icon, title, action, style, children }) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'assertive' : undefined}
      style={[styles.note, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.words}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        <Text variant="small" color="secondary">
          {children}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md, padding: 14, borderRadius: radius.field },
  words: { flex: 1, gap: space.xs },
});
