import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useConnection } from '@/contexts/ConnectionContext';
import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function OfflineBanner() {
  const { colors } = useTheme();
  const { isOffline } = useConnection();
  if (!isOffline) return null;
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" style={styles.words}>
        You’re offline. Read-only for now.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: 6 },
  words: { flexShrink: 1 },
});
