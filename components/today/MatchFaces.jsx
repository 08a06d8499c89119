import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Mark, Photo } from '@/components/ui';
import { gradients, motion, radius, shadows, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useOwnProfile } from '@/hooks/useOwnProfile';

/** The two photos, leaning together under the violet. */
export default function MatchFaces({ partner }) {
  const { colors } = useTheme();
  const { data: own } = useOwnProfile();
  const height = Math.max(88, Math.min(176, (useWindowDimensions().height - 400) / 2));
  const frame = [styles.photo, { height, width: height * 0.8, borderColor: colors.card }];

  return (
    <View style={styles.faces}>
      <Photo
        path={own?.profile?.photos[0]}
        label="You"
        placeholderIcon="person"
        style={[frame, styles.own]}
      />
      <Photo
        path={partner.photos[0]}
        label={partner.nickname}
        placeholderIcon="person"
        style={[frame, styles.partner]}
      />
      <View style={styles.sealRow}>
        <Animated.View entering={ZoomIn.delay(motion.duration).duration(motion.duration)}>
          <LinearGradient
            colors={gradients.header}
            style={[styles.seal, { borderColor: colors.card }]}
          >
            <Mark size={Math.max(24, height / 5)} color="onDark" />
          </LinearGradient>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.md },
  photo: {
    marginHorizontal: -space.xs,
    borderRadius: radius.card,
    borderWidth: 4,
    boxShadow: shadows.raised,
  },
  own: { transform: [{ rotate: '-6deg' }] },
  partner: { transform: [{ rotate: '6deg' }] },
  sealRow: { position: 'absolute', right: 0, bottom: 0, left: 0, alignItems: 'center' },
  seal: { padding: space.sm, borderRadius: radius.pill, borderWidth: 4 },
});
