import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Says what letting go would do. It sits on the card's trailing edge, which stays in view. */
export default function SwipeStamp({ look, x, fullAt }) {
  const { colors } = useTheme();
  const { direction, fill, icon, label } = look;
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(x.get() * direction, [fullAt / 4, fullAt], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        direction > 0 ? styles.left : styles.right,
        { backgroundColor: colors[fill] },
        fade,
      ]}
    >
      <Icon name={icon} size={22} color="onAccent" />
      <Text variant="section" color="onAccent">
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  left: { left: space.gutter },
  right: { right: space.gutter },
});
