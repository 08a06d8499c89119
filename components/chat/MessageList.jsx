import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';

import MessageRow from './MessageRow';

/** Within this share of its height from the end, the list follows the conversation. */
const NEAR_END = 0.25;

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  // An animation still under way would leave the list too far up to follow the next message.
  animateAutoScrollToBottom: false,
};

const keyOf = (row) => row.key;

export default function MessageList({ ref, rows, nickname, store, earlier }) {
  const isNearEnd = useRef(true);
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow row={item} nickname={nickname} onRetry={store.deliver} onDelete={store.discard} />
    ),
    [nickname, store],
  );

  function fetchEarlier() {
    if (earlier && !earlier.isPending) earlier.mutate();
  }

  function notePosition({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isNearEnd.current = below <= layoutMeasurement.height * NEAR_END;
  }

  // The keyboard or a growing composer would otherwise cover the latest messages.
  function keepEndInView() {
    if (isNearEnd.current) ref.current.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.fill} onLayout={keepEndInView}>
      <FlashList
        ref={ref}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={FROM_THE_END}
        onScroll={notePosition}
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
