import { StyleSheet, View } from 'react-native';

import { fonts, space } from '@/constants/theme';

import IconTile from './IconTile';
import Text from './Text';

/** The layout of every row: an icon, a label over its detail, then `children` at the far end. */
export default function RowContent({ icon, leading, label, detail, danger, children }) {
  return (
    <View style={styles.row}>
      {icon ? <IconTile icon={icon} tone={danger ? 'error' : 'accent'} /> : leading}
      <View style={styles.words}>
        <Text color={danger ? 'error' : 'text'} style={styles.label}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  label: { fontFamily: fonts.medium },
});
