import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

/** Lays its children side by side. */
export default function Row({ gap = space.sm, wrap, style, ...props }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
