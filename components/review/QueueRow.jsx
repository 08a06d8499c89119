import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { formatMoment } from './times';

export default function QueueRow({ id, selection, leading, title, at, children }) {
  const { colors } = useTheme();
  const isOpen = selection.openId === id;
  return (
    <Card
      aria-current={isOpen}
      onPress={() => selection.open(id)}
      style={[
        styles.row,
        isOpen && { borderColor: colors.accent, backgroundColor: colors.accentTint },
      ]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {formatMoment(at)}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.field,
  },
  words: { flex: 1 },
});
