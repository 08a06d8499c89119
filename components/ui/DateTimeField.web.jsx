import { fonts, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import FieldFrame, { inputBoxStyle } from './FieldFrame';

/** The browser's own picker, whose values are already "YYYY-MM-DD" or "HH:mm". */
export default function DateTimeField({
  label,
  mode = 'date',
  value,
  onChange,
  min,
  max,
  hint,
  error,
  style,
}) {
  const { colors, isDark } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...inputBoxStyle(colors, { error }),
          boxSizing: 'border-box',
          width: '100%',
          appearance: 'none',
          borderStyle: 'solid',
          outlineColor: colors.accent,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fonts.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
