import { StyleSheet, View } from 'react-native';

import { sizes, space } from '@/constants/theme';

/** Gutters on a phone; a centred column of readable width on a laptop. */
export default function Column({ narrow, wide, style, ...props }) {
  return (
    <View style={[styles.column, narrow && styles.narrow, wide && styles.wide, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  narrow: { maxWidth: sizes.narrowColumn },
  wide: { maxWidth: sizes.wideColumn },
});
