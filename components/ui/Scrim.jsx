import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Dims the screen behind a sheet or dialog. Keyboards and screen readers pass over it. */
export default function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(motion.duration)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
