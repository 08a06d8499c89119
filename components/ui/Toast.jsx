import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, shadows, space } from '@/constants/theme';

import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import { TONE_ICONS } from './tones';

const READING_MS = 4000;
const ACTING_MS = 8000;

/** Drops from the top and leaves by itself. Screens show one with `useToast`. */
export default function Toast({ toast, onDismiss }) {
  const insets = useSafeAreaInsets();
  const { title, message, tone = 'accent', icon, actionLabel, onPress } = toast;
  const expire = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => expire(), toast.onPress ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="alert" style={[styles.position, { top: insets.top + space.sm }]}>
      <Animated.View entering={FadeInUp.duration(motion.duration)} style={styles.width}>
        <Card
          onPress={() => {
            onDismiss();
            onPress?.();
          }}
          style={styles.toast}
        >
          <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} />
          <View style={styles.words}>
            {Boolean(title) && <Text variant="label">{title}</Text>}
            <Text variant="small" color={title ? 'secondary' : 'text'}>
              {message}
            </Text>
            {actionLabel && (
              <Text variant="label" color="accent">
                {actionLabel}
              </Text>
            )}
          </View>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  width: { width: '100%', maxWidth: 460 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    boxShadow: shadows.raised,
  },
  words: { flex: 1, gap: 2 },
});
