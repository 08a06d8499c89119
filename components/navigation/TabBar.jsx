import { StyleSheet, View } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import CountBadge, { labelWithCount } from '@/components/ui/CountBadge';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Draws each tab from its options: `title`, `icon` (an Ionicons name) and `tabBarBadge`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <View role="navigation" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon, tabBarBadge } = descriptors[route.key].options;
          const selected = index === state.index;
          const ink = selected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={labelWithCount(title, tabBarBadge)}
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: selected ? colors.accentTint : colors.card },
                ]}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={23} color={ink} />
              </View>
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <CountBadge count={tabBarBadge} style={styles.badge} />
            </Touchable>
          );
        })}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 4 },
  pill: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 6 },
});
