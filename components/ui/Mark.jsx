import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const PETAL = 'M50 47 C38 39 33 27 36 17 C38 9 45 5 50 5 C55 5 62 9 64 17 C67 27 62 39 50 47Z';
const TURNS = [0, 72, 144, 216, 288];

/** The five-petal violet. `petals` colours each one on its own, clockwise from the top. */
export default function Mark({ size = 48, color = 'petal', petals = [], style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {TURNS.map((turn, index) => (
          <Path
            key={turn}
            d={PETAL}
            fill={colors[petals[index] ?? color]}
            transform={`rotate(${turn} 50 50)`}
          />
        ))}
        <Circle cx={50} cy={50} r={5} fill={colors.gold} />
      </Svg>
    </View>
  );
}
