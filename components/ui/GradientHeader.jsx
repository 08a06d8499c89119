import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import { gradients, radius, space } from '@/constants/theme';

import Column from './Column';
import Header from './Header';

/** Header's props on a gradient, with `children` below the title. Pass it as a Screen's `header`. */
export default function GradientHeader({ gradient = 'header', children, ...header }) {
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.gradient}
    >
      {isFocused && <StatusBar style="light" />}
      <Header onGradient {...header} />
      {children && (
        <Column wide={header.wide} style={styles.content}>
          {children}
        </Column>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: {
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  content: { gap: space.md, paddingVertical: space.sm },
});
