import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { fonts, space, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { countCharacters } from '@/src/utils/characters';

import FieldFrame, { growsWithText, inputBoxStyle } from './FieldFrame';
import Text from './Text';

/**
 * A labelled TextInput. `limit` adds a counter and an error past it, but never cuts the text,
 * which would lose the end of a paste or split an emoji.
 */
export default function Field({
  label,
  hideLabel,
  hint,
  error,
  limit,
  value,
  multiline,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const count = countCharacters(value);
  const isOver = count > limit;
  const problem = error || (isOver && `Please keep it to ${limit} characters.`);

  const counter = limit && (
    <Text variant="caption" color={isOver ? 'error' : 'quiet'}>
      {count}/{limit}
    </Text>
  );

  return (
    <FieldFrame
      label={!hideLabel && label}
      hint={hint}
      error={problem}
      counter={counter}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputBoxStyle(colors, { error: problem, focused }),
          styles.input,
          multiline && styles.multiline,
          { color: colors.text },
          inputStyle,
        ]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    ...growsWithText,
    minHeight: 132,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
