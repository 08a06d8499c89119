import { StyleSheet } from 'react-native';

import { Mark } from '@/components/ui';
import { shadows, space } from '@/constants/theme';

import CardStock from './CardStock';

/** The side that questions are written on, with the violet as its watermark. */
export default function CardFace({ style, children }) {
  return (
    <CardStock style={[styles.face, style]}>
      <Mark size={240} color="onDark" style={styles.watermark} />
      {children}
    </CardStock>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.xl, boxShadow: shadows.raised },
  watermark: {
    position: 'absolute',
    right: -72,
    bottom: -128,
    opacity: 0.06,
    transform: [{ rotate: '-18deg' }],
  },
});
