import { StyleSheet, View } from 'react-native';

import { radius, sizes, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import CountBadge, { labelWithCount } from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `tabs` are `{ key, label, icon?, count? }`. */
export default function SegmentedTabs({ tabs, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.hairline }, style]}
    >
      {tabs.map(({ key, label, icon, count }) => {
        const selected = key === value;
        const ink = selected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={labelWithCount(label, count)}
            aria-selected={selected}
            onPress={() => onChange(key)}
            style={[styles.tab, selected && { backgroundColor: colors.accentTint }]}
          >
            {icon && <Icon name={icon} size={16} color={ink} />}
            <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.field + 4, borderWidth: 1 },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
