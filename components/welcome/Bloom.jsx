import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, Mark } from '@/components/ui';
import { gradients, radius, shadows } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PASTIMES = ['cafe', 'musical-notes', 'bicycle', 'book', 'camera'];
const ORBIT = 0.41;

/** Welcome's picture: the mark, with a pastime off the tip of each petal. */
export default function Bloom({ size }) {
  const { colors } = useTheme();
  const disc = (share) => [styles.disc, { width: size * share, height: size * share }];

  return (
    <View aria-hidden style={[styles.bloom, { width: size, height: size }]}>
      <View style={[disc(ORBIT * 2), styles.ring, { borderColor: colors.accentLine }]} />
      <LinearGradient
        colors={gradients.header}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[disc(0.52), styles.heart]}
      >
        <Mark size={size * 0.38} color="onDark" />
      </LinearGradient>
      {PASTIMES.map((icon, index) => {
        const angle = (index * 2 * Math.PI) / PASTIMES.length;
        const transform = [
          { translateX: Math.sin(angle) * size * ORBIT },
          { translateY: -Math.cos(angle) * size * ORBIT },
        ];
        const surface = { backgroundColor: colors.card, borderColor: colors.accentLine };
        return (
          <View key={icon} style={[disc(0.18), styles.ring, surface, { transform }]}>
            <Icon name={icon} size={Math.round(size * 0.085)} color="accent" />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bloom: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { borderWidth: 1 },
  heart: { boxShadow: shadows.glow },
});
