import { StyleSheet } from 'react-native';

import { radius, sizes, space } from '@/constants/theme';

import Choice from './Choice';
import Icon from './Icon';
import Text from './Text';

/** A short choice. For a pill that is only read, use Badge. */
export default function Chip({ label, icon, selected, style, ...props }) {
  const ink = selected ? 'accent' : 'secondary';
  const leading = selected ? 'checkmark' : icon;
  return (
    <Choice aria-label={label} selected={selected} style={[styles.chip, style]} {...props}>
      {leading && <Icon name={leading} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Choice>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
