import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import Choice from '@/components/ui/Choice';
import TwoColumns from '@/components/ui/TwoColumns';
import { fonts, radius, sizes, space } from '@/constants/theme';

const TALL_SCREEN = 720;

/** Short options as tiles, two to a row, so that all of them are in sight at once. */
export default function OptionTiles({ label, options, value, onChange }) {
  const isRoomy = useWindowDimensions().height >= TALL_SCREEN;

  return (
    <TwoColumns role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const selected = option.key === value;
        return (
          <Choice
            key={option.key}
            aria-label={option.label}
            selected={selected}
            onPress={() => onChange(option.key)}
            style={[styles.tile, isRoomy && (option.icon ? styles.roomyPicture : styles.roomy)]}
          >
            {option.icon && <Icon name={option.icon} size={isRoomy ? 34 : 24} color="accent" />}
            <Text
              variant="small"
              color={selected ? 'accent' : 'text'}
              centered
              style={styles.label}
            >
              {option.label}
            </Text>
            {selected && (
              <View style={styles.tick}>
                <Icon name="checkmark-circle" size={option.icon ? 20 : 14} color="accent" />
              </View>
            )}
          </Choice>
        );
      })}
    </TwoColumns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  roomy: { minHeight: 58 },
  roomyPicture: { minHeight: 120, gap: space.sm, borderRadius: radius.card },
  label: { fontFamily: fonts.medium },
  tick: { position: 'absolute', top: '5%', right: '4%' },
});
