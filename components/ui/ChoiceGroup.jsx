import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import Chip from './Chip';
import ChoiceRow from './ChoiceRow';
import FieldFrame from './FieldFrame';

/** One of `options` (`{ key, label, icon?, detail? }`), as rows or as `chips`. */
export default function ChoiceGroup({
  label,
  hideLabel,
  options,
  value,
  onChange,
  chips,
  hint,
  error,
}) {
  const Option = chips ? Chip : ChoiceRow;
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={[styles.group, chips && styles.chips]}>
        {options.map(({ key, ...option }) => (
          <Option key={key} {...option} selected={key === value} onPress={() => onChange(key)} />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
});
