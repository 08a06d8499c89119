import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';

const COPIED = { tone: 'success', message: 'Code copied.' };
const NOT_COPIED = { tone: 'error', message: 'We couldn’t copy the code. Please type it instead.' };

/** The code that proves a social profile is one's own, above what to do with it. */
export default function SocialCode({ code, children }) {
  const { colors } = useTheme();
  const toast = useToast();
  const copy = async () => toast((await Clipboard.setStringAsync(code)) ? COPIED : NOT_COPIED);

  return (
    <View aria-live="polite" style={[styles.panel, { backgroundColor: colors.accentTint }]}>
      <Row>
        <Text selectable variant="section" color="accent" style={styles.code}>
          {code}
        </Text>
        <IconButton icon="copy-outline" label="Copy code" onPress={copy} />
      </Row>
      <Text variant="small" color="secondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: 14, borderRadius: radius.field },
  code: { flex: 1, letterSpacing: 0.8 },
});
