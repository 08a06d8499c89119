import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';

/** An icon on a tinted tile. `tone` is accent, success, warning or error. */
export default function IconTile({ icon, tone = 'accent', size = 38 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
