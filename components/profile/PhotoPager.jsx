import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Photo, Row, Touchable } from '@/components/ui';
import { gradients, radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { haptics } from '@/src/utils/haptics';

// Faces are usually above the middle, so a short frame crops more from below.
const FACE_POSITION = { top: '30%', left: '50%' };

const TURNS = [
  { by: -1, label: 'Previous photo', icon: 'chevron-back', side: 'previous' },
  { by: 1, label: 'Next photo', icon: 'chevron-forward', side: 'next' },
];

/**
 * A member's photos, turned by a tap on either side. All are loaded at once, so turning is instant.
 * `onPress` is for a tap in the middle, and `children` sit on a shade along the bottom edge.
 */
export default function PhotoPager({ profile, inert, onPress, style, children }) {
  const { colors } = useTheme();
  const { photos, nickname } = profile;
  const [chosen, setChosen] = useState(null);
  const current = Math.max(0, photos.indexOf(chosen));

  function turn(by) {
    haptics.choice();
    setChosen(photos[(current + by + photos.length) % photos.length]);
  }

  return (
    <View style={[styles.pager, { backgroundColor: colors.accentTint }, style]}>
      {photos.length === 0 && <Photo placeholderIcon="person" style={StyleSheet.absoluteFill} />}
      {photos.map((path, index) => (
        <Photo
          key={path}
          path={path}
          label={index === current && `${nickname}, photo ${index + 1} of ${photos.length}`}
          contentPosition={FACE_POSITION}
          style={[StyleSheet.absoluteFill, index !== current && styles.hidden]}
        />
      ))}
      {onPress && (
        <Touchable
          aria-hidden
          tabIndex={-1}
          inert={inert}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photos.length > 1 && (
        <>
          <Row gap={space.xs} style={[styles.dots, { backgroundColor: colors.scrim }]}>
            {photos.map((path, index) => (
              <View
                key={path}
                style={[
                  styles.dot,
                  index === current && styles.currentDot,
                  { backgroundColor: index === current ? colors.onDark : colors.glassStrong },
                ]}
              />
            ))}
          </Row>
          {TURNS.map(({ by, label, icon, side }) => (
            <Touchable
              key={side}
              aria-label={label}
              inert={inert}
              onPress={() => turn(by)}
              style={[styles.side, styles[side]]}
            >
              <View style={[styles.arrow, { backgroundColor: colors.scrim }]}>
                <Icon name={icon} size={16} color="onDark" />
              </View>
            </Touchable>
          ))}
        </>
      )}
      <LinearGradient colors={gradients.photoShade} style={styles.shade}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'flex-end', overflow: 'hidden' },
  hidden: { opacity: 0 },
  dots: {
    position: 'absolute',
    top: 14,
    right: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  currentDot: { width: 16 },
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '33%',
    justifyContent: 'center',
    padding: space.sm,
  },
  previous: { left: 0, alignItems: 'flex-start' },
  next: { right: 0, alignItems: 'flex-end' },
  arrow: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    opacity: 0.7,
  },
  shade: { padding: space.lg, paddingTop: space.xxl, pointerEvents: 'none' },
});
