import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export default function LoadingState({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
