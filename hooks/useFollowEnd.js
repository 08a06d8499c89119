import { useEffect, useEffectEvent, useRef } from 'react';

const AT_END_WITHIN = 32;

/**
 * Keeps a FlashList at its end until the reader scrolls back, and returns there for each new
 * `returnKey`. The list's own following gives up after a tall row or a burst of them.
 */
export function useFollowEnd(returnKey) {
  const listRef = useRef(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  function follow() {
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below <= AT_END_WITHIN) isFollowing.current = true;
    else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
    lastOffset.current = contentOffset.y;
  }

  const returnToEnd = useEffectEvent(() => {
    isFollowing.current = true;
    follow();
  });

  useEffect(() => {
    if (returnKey) returnToEnd();
  }, [returnKey]);

  return { listRef, onScroll, follow };
}
