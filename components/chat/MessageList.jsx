import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useFollowEnd } from '@/hooks/useFollowEnd';

import MessageRow from './MessageRow';

const FROM_THE_END = { startRenderingFromBottom: true };

const keyOf = (row) => row.key;

export default function MessageList({ rows, nickname, store, earlier }) {
  const last = rows.at(-1);
  const { listRef, onScroll, follow } = useFollowEnd(last.isOwn && last.key);
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow row={item} nickname={nickname} onRetry={store.deliver} onDelete={store.discard} />
    ),
    [nickname, store],
  );

  function fetchEarlier() {
    if (earlier && !earlier.isPending) earlier.mutate();
  }

  return (
    <View style={styles.fill} onLayout={follow}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={FROM_THE_END}
        onContentSizeChange={follow}
        onScroll={onScroll}
        onStartReached={fetchEarlier}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          earlier && (
            <Button
              compact
              variant="plain"
              label={
                earlier.isError ? 'Earlier messages didn’t load. Try again' : 'Earlier messages'
              }
              busy={earlier.isPending}
              needsConnection
              onPress={fetchEarlier}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
