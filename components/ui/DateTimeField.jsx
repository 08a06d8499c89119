import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDate, fromCalendarDate, toCalendarDate, toClockTime } from '@/src/utils/dates';

import FieldFrame, { inputBoxStyle } from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    read: (value) => fromCalendarDate(value),
    write: toCalendarDate,
    show: (value) => formatDate(fromCalendarDate(value)),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    read: (value) => fromCalendarDate(toCalendarDate(new Date()), value),
    write: toClockTime,
    show: (value) => value,
  },
};

/**
 * The platform's own picker. `value`, `min`, `max` and `opensAt` (where an empty picker starts)
 * are "YYYY-MM-DD" or "HH:mm" by `mode`, never instants, so no time zone can shift them.
 */
export default function DateTimeField({
  label,
  mode = 'date',
  value,
  onChange,
  min,
  max,
  opensAt,
  hint,
  error,
  style,
}) {
  const { colors, isDark } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const { icon, placeholder, read, write, show } = MODES[mode];
  // Android shows a dialog that closes itself; iOS shows wheels under the field.
  const isDialog = Platform.OS === 'android';
  const shown = value || opensAt || min || write(new Date());

  function toggle() {
    // Wheels report only a change, so what they first show must already be the value.
    if (!isDialog && !value) onChange(shown);
    setOpen(!isOpen);
  }

  function choose(_event, date) {
    if (isDialog) setOpen(false);
    onChange(write(date));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? show(value) : placeholder}
        aria-expanded={isOpen}
        onPress={toggle}
        style={[inputBoxStyle(colors, { error, focused: isOpen }), styles.box]}
      >
        <Text color={value ? 'text' : 'quiet'} style={styles.value}>
          {value ? show(value) : placeholder}
        </Text>
        <Icon name={icon} color="accent" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={isDialog ? 'default' : 'spinner'}
          value={read(shown)}
          minimumDate={min && read(min)}
          maximumDate={max && read(max)}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
          style={styles.wheels}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
