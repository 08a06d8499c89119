import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';

/** A line or two under the messages. Slimmer than a Note, to leave room beside a keyboard. */
export default function ChatHint({ icon, color = 'secondary', children, ...props }) {
  const Line = props.onPress ? Touchable : View;
  return (
    <Line style={[styles.line, props.onPress && styles.target]} {...props}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.words}>
        {children}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  target: { minHeight: sizes.touch },
  words: { flex: 1 },
});
