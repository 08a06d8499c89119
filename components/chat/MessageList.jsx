import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';

import MessageRow from './MessageRow';

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  // An animation still under way would leave the list too far up to follow the next message.
  animateAutoScrollToBottom: false,
};

const keyOf = (row) => row.key;

export default function MessageList({ ref, rows, nickname, store, earlier }) {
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
    <View style={styles.fill}>
      <FlashList
        ref={ref}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={FROM_THE_END}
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
