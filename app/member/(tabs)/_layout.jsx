import { Tabs } from 'expo-router/js-tabs';

import AboveTabBar from '@/components/navigation/AboveTabBar';
import TabBar from '@/components/navigation/TabBar';
import { useMatches } from '@/hooks/useMatches';

export default function TabsLayout() {
  const { data: matches = [] } = useMatches();
  const waiting = matches.filter((match) => match.needsAttention).length;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="today" options={{ title: 'Today', icon: 'sunny' }} />
      <Tabs.Screen
        name="matches"
        options={{ title: 'Matches', icon: 'heart', tabBarBadge: waiting }}
      />
      <Tabs.Screen name="profile" options={{ title: 'Profile', icon: 'person' }} />
    </Tabs>
  );
}
