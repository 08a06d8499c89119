import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, radius, shadows, sizes } from '@/constants/theme';
import { haptics } from '@/src/utils/haptics';

import { DECISION_LOOKS } from './decisions';
import SwipeStamp from './SwipeStamp';

const DECISIVE_DISTANCE = 110;
const DECISIVE_SPEED = 900;
const GONE = sizes.column;
const DEGREES_PER_POINT = 0.04;
// A browser follows the end of a drag with a click, which must not count as a tap.
const CLICK_AFTER_DRAG_MS = 50;

function isDecisive({ translationX, velocityX }) {
  'worklet';
  const isFlick = velocityX * Math.sign(translationX) > DECISIVE_SPEED;
  return Math.abs(translationX) > (isFlick ? DECISIVE_DISTANCE / 2 : DECISIVE_DISTANCE);
}

/**
 * One card of the deck. Its place follows `action`, so it flies off however it was decided and
 * flies back if that fails. `children` is a function of whether taps should be ignored.
 */
export default function SwipeCard({ action, isTop, isNext, canSwipe, onSwipe, children }) {
  const isStill = useReducedMotion();
  const restingAt = (DECISION_LOOKS[action]?.direction ?? 0) * GONE;
  const x = useSharedValue(restingAt);
  const [isDragging, setDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) x.set(withTiming(restingAt, motion));
  }, [x, restingAt, isDragging]);

  const tick = () => haptics.choice();
  useAnimatedReaction(
    () => Math.abs(x.get()) > DECISIVE_DISTANCE,
    (isFarEnough, wasFarEnough) => {
      if (isDragging && isFarEnough && wasFarEnough === false) scheduleOnRN(tick);
    },
  );

  const endDrag = () => setTimeout(() => setDragging(false), CLICK_AFTER_DRAG_MS);
  const pan = Gesture.Pan()
    .enabled(isTop && canSwipe)
    .activeOffsetX([-12, 12])
    .onStart(() => scheduleOnRN(setDragging, true))
    .onUpdate((event) => x.set(event.translationX))
    .onEnd((event, wasReleased) => {
      const direction = wasReleased && isDecisive(event) ? Math.sign(event.translationX) : 0;
      x.set(withTiming(direction * GONE, motion));
      if (direction) scheduleOnRN(onSwipe, direction > 0 ? 'want' : 'skip');
      scheduleOnRN(endDrag);
    });

  const placement = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(x.get()), [0, GONE / 2, GONE], [1, 1, 0]),
    transform: [
      { translateX: x.get() },
      { rotate: `${isStill ? 0 : x.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  const layer =
    (isTop && styles.top) ||
    (isNext && styles.next) ||
    (restingAt ? styles.leaving : styles.waiting);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.stacked, layer, placement]}
      >
        {children(!isTop || isDragging)}
        {isDragging &&
          Object.values(DECISION_LOOKS).map((look) => (
            <SwipeStamp key={look.label} look={look} x={x} fullAt={DECISIVE_DISTANCE} />
          ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  stacked: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  leaving: { zIndex: 3 },
  top: { zIndex: 2, flexGrow: 1, boxShadow: shadows.card },
  next: { zIndex: 1 },
  waiting: { zIndex: 0, margin: 2 },
});
