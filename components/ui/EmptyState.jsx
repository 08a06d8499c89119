import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import IconTile from './IconTile';
import Mark from './Mark';
import Text from './Text';

/** Fills a body with one message, under an `icon` or the mark. `children` say what to do next. */
export default function EmptyState({ icon, tone, picture, title, message, children }) {
  return (
    <View style={styles.state}>
      {picture ?? (icon ? <IconTile icon={icon} tone={tone} size={72} /> : <Mark size={84} />)}
      <View style={styles.words}>
        <Text heading variant="section" centered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="secondary" centered>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.next}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    paddingVertical: space.xl,
  },
  words: { gap: space.sm, width: '100%', maxWidth: 320 },
  next: { gap: space.gutter, minWidth: 220 },
});
