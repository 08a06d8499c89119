import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const WAVES = [
  'M0 0H100V17C78 27 58 12 36 19C22 23 10 27 0 25Z',
  'M0 71C18 64 34 67 52 73C70 79 86 77 100 69V100H0Z',
  'M0 86C20 91 38 87 56 83C74 79 88 81 100 85V100H0Z',
];

/** The soft backdrop of Welcome and the sign-up steps. */
export default function Waves() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {WAVES.map((wave) => (
          <Path key={wave} d={wave} fill={colors.petal} opacity={0.07} />
        ))}
      </Svg>
    </View>
  );
}
