import { Platform, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import Text from './Text';

/** The box that text, date and time inputs share. */
export const inputBoxStyle = (colors, { error, focused }) => ({
  minHeight: 52,
  paddingLeft: space.lg,
  paddingRight: space.lg,
  borderRadius: radius.field,
  borderWidth: 1.5,
  borderColor: (error && colors.error) || (focused && colors.accent) || colors.outline,
  backgroundColor: colors.inset,
});

/** A phone's multiline input grows with its text by itself; a browser's must be told to. */
export const growsWithText = Platform.select({ web: { fieldSizing: 'content' } });

/** A label above any control, with its error or hint below. */
export default function FieldFrame({ label, hint, error, counter, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.below}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'quiet'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  below: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
});
