import { useTheme } from '@/contexts/ThemeContext';
import { haptics } from '@/src/utils/haptics';

import Touchable from './Touchable';

/** What chips and choice rows share: the radio role, the tint when chosen, and a light tap. */
export default function Choice({ selected, onPress, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(selected)}
      onPress={() => {
        haptics.choice();
        onPress();
      }}
      style={[
        {
          borderWidth: 1.5,
          borderColor: selected ? colors.accent : colors.hairline,
          backgroundColor: selected ? colors.accentTint : colors.card,
        },
        style,
      ]}
      {...props}
    />
  );
}
