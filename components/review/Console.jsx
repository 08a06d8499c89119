import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Column,
  GradientHeader,
  Header,
  IconButton,
  QueryState,
  Screen,
  SegmentedTabs,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useReviewSections } from '@/hooks/useReviewSections';

import Sidebar from './Sidebar';

/**
 * The frame of a queue: its `filters` and `rows`, and as `children` the item that is open.
 * A laptop shows both; a phone shows one or the other. `empty` is shown when `query` has no rows.
 */
export default function Console({ title, query, selection, filters, rows, more, empty, children }) {
  const { colors } = useTheme();
  const { signOut } = useSession();
  const sections = useReviewSections();
  const { isSideBySide, openId } = selection;

  const queue = (
    <>
      {filters}
      {rows}
      {more}
    </>
  );
  const queueState = <QueryState query={query}>{() => rows.length === 0 && empty}</QueryState>;
  const phoneHeader = (
    <GradientHeader
      gradient="paywall"
      eyebrow="Sumire review"
      title={title}
      trailing={
        <IconButton
          icon="log-out-outline"
          label="Sign out"
          variant="onGradient"
          onPress={signOut}
        />
      }
    >
      <SegmentedTabs {...sections} />
    </GradientHeader>
  );

  return (
    <View style={[styles.console, { backgroundColor: colors.page }]}>
      {isSideBySide && (
        <>
          <Sidebar {...sections} />
          <View
            role="region"
            aria-label="Queue"
            style={[styles.pane, { borderColor: colors.hairline }]}
          >
            <Header title={title} />
            <ScrollView>
              <Column style={styles.queue}>
                {queue}
                {query.data && rows.length === 0 && (
                  <Text variant="small" color="quiet" centered style={styles.clear}>
                    Nothing in this queue.
                  </Text>
                )}
              </Column>
            </ScrollView>
          </View>
        </>
      )}
      {openId ? (
        children
      ) : (
        <Screen header={isSideBySide ? undefined : phoneHeader} contentStyle={styles.queue}>
          {!isSideBySide && queue}
          {queueState}
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, flexDirection: 'row' },
  clear: { paddingVertical: space.xl },
  pane: { width: 330, borderRightWidth: 1 },
  queue: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xl },
});
