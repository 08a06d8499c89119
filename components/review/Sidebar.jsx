import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CountBadge, Icon, Mark, Row, Text, Touchable } from '@/components/ui';
import { labelWithCount } from '@/components/ui/CountBadge';
import { gradients, radius, sizes, space } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';

function Entry({ label, icon, count, selected, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={labelWithCount(label, count)}
      aria-selected={selected}
      style={[styles.entry, selected && { backgroundColor: colors.glass }]}
      {...props}
    >
      <Icon name={icon} color="onDarkSoft" />
      <Text variant="label" color="onDark" style={styles.fill}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );
}

export default function Sidebar({ tabs, value, onChange }) {
  const { user, signOut } = useSession();
  return (
    <LinearGradient colors={gradients.paywall} role="navigation">
      <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
        <Row style={styles.inset}>
          <Mark size={36} />
          <View>
            <Text variant="section" color="onDark">
              Sumire
            </Text>
            <Text variant="eyebrow" color="onDarkSoft">
              Review
            </Text>
          </View>
        </Row>
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {tabs.map(({ key, ...tab }) => (
            <Entry
              key={key}
              role="tab"
              selected={key === value}
              onPress={() => onChange(key)}
              {...tab}
            />
          ))}
        </View>
        <View>
          <Text variant="caption" color="onDarkSoft" numberOfLines={1} style={styles.inset}>
            {user?.email}
          </Text>
          <Entry label="Sign out" icon="log-out-outline" onPress={signOut} />
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sidebar: {
    flex: 1,
    width: 200,
    gap: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
  inset: { paddingHorizontal: space.md },
  tabs: { flex: 1, gap: space.xs },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
});
