import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

import BackButton from './BackButton';
import Column from './Column';
import Text from './Text';

/** A top-level screen gets a large title; one with `back` gets a compact bar. */
export default function Header({
  eyebrow,
  title,
  subtitle,
  back,
  leading,
  trailing,
  wide,
  onGradient,
}) {
  const insets = useSafeAreaInsets();
  return (
    <Column wide={wide} style={[styles.header, { paddingTop: insets.top + space.md }]}>
      {back && <BackButton back={back} variant={onGradient ? 'onGradient' : 'outlined'} />}
      {leading}
      <View style={styles.words}>
        {Boolean(eyebrow) && (
          <Text variant="eyebrow" color={onGradient ? 'onDarkSoft' : 'accent'} numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text
            heading
            variant={back ? 'section' : 'title'}
            color={onGradient ? 'onDark' : 'text'}
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color={onGradient ? 'onDarkSoft' : 'secondary'}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.sm },
  words: { flex: 1 },
});
