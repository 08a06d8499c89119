import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, space } from '@/constants/theme';

/** Eases its children into place when it mounts. */
export default function SlideIn({ children }) {
  return (
    <Animated.View entering={FadeInDown.duration(motion.duration)} style={styles.stack}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
});
