import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { radius, shadows } from '@/constants/theme';

import CardBack from './CardBack';

const CARD = { width: 76, height: 106 };

function FannedCard({ side, spread }) {
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * spread.get() * 46 },
      { translateY: Math.abs(side) * spread.get() * 8 },
      { rotate: `${side * spread.get() * 14}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.place, placement]}>
      <CardBack markSize={30} corner={radius.tile} style={styles.card} />
    </Animated.View>
  );
}

/** A picture of three cards that spread like a hand. */
export default function CardFan() {
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withSpring(1)), [spread]);

  return (
    <View aria-hidden style={styles.fan}>
      {[-1, 1, 0].map((side) => (
        <FannedCard key={side} side={side} spread={spread} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: CARD.width, height: CARD.height + 12 },
  place: { position: 'absolute' },
  card: { ...CARD, boxShadow: shadows.raised },
});
