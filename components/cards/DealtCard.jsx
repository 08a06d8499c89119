import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import CardBack from './CardBack';

const TURNING = { duration: motion.duration * 2.5, easing: Easing.inOut(Easing.cubic) };
const LEAVING = { duration: motion.duration * 1.75, easing: Easing.in(Easing.back(1.2)) };
const PILE_TILTS = ['-2deg', '1.6deg'];

/**
 * Turns a card face up on a pile of up to two cards `beneath` it; a new `key` deals the next.
 * Once it `isLeaving`, it flies off the top of the screen and calls `onGone`.
 */
export default function DealtCard({ beneath, isLeaving, onGone, children }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const turned = useSharedValue(useReducedMotion() ? 1 : 0);
  const flown = useSharedValue(0);
  const reportGone = useEffectEvent(() => onGone());

  useEffect(() => turned.set(withTiming(1, TURNING)), [turned]);

  useEffect(() => {
    if (!isLeaving) return;
    const land = () => reportGone();
    flown.set(withTiming(1, LEAVING, (hasFinished) => hasFinished && scheduleOnRN(land)));
  }, [flown, isLeaving]);

  // The card is edge-on halfway, where the back is swapped for the face.
  const placement = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(0, flown.get()),
    transform: [
      { perspective: 1400 },
      { translateY: -flown.get() * height * 0.7 },
      { rotateZ: `${flown.get() * 10}deg` },
      { rotateY: `${(turned.get() - Math.round(turned.get())) * 180}deg` },
    ],
  }));
  const backShowing = useAnimatedStyle(() => ({ opacity: 1 - Math.round(turned.get()) }));

  return (
    <View>
      {PILE_TILTS.slice(0, beneath).map((rotate) => (
        <View
          key={rotate}
          style={[
            styles.layer,
            styles.pile,
            { backgroundColor: colors.petal, transform: [{ rotate }] },
          ]}
        />
      ))}
      {/* A view of its own, or iOS lets the turning card cut through the pile. */}
      <View collapsable={false}>
        <Animated.View style={placement}>
          {children}
          <Animated.View aria-hidden style={[styles.layer, backShowing]}>
            <CardBack style={styles.layer} />
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pile: { borderRadius: radius.sheet, opacity: 0.3 },
});
