import { StyleSheet, View } from 'react-native';

import { Mark } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import CardStock from './CardStock';

const RIPPLES = [1.5, 2.2, 2.9, 3.6];

/** A card lying face down: the violet, with gold ripples spreading from it. */
export default function CardBack({ markSize = 88, corner, style }) {
  const { colors } = useTheme();
  return (
    <CardStock corner={corner} style={[styles.back, style]}>
      {RIPPLES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.ripple,
            { width: markSize * scale, opacity: 0.7 / scale ** 1.5, borderColor: colors.gold },
          ]}
        />
      ))}
      <Mark size={markSize} color="onDarkSoft" />
    </CardStock>
  );
}

const styles = StyleSheet.create({
  back: { alignItems: 'center', justifyContent: 'center' },
  ripple: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill, borderWidth: 1 },
});
