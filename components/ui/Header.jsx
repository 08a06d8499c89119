import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '@/constants/theme';

import BackButton from './BackButton';
import Column from './Column';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A top-level screen gets a large title; one with `back` gets a compact bar. `onPressTitle` makes
 * `leading` and the words one button.
 */
export default function Header({
  eyebrow,
  title,
  subtitle,
  back,
  leading,
  trailing,
  narrow,
  wide,
  onGradient,
  onPressTitle,
}) {
  const insets = useSafeAreaInsets();
  const Title = onPressTitle ? Touchable : View;
  return (
    <Column
      narrow={narrow}
      wide={wide}
      style={[styles.header, { paddingTop: insets.top + space.md }]}
    >
      {back && <BackButton back={back} variant={onGradient ? 'onGradient' : 'outlined'} />}
      <Title onPress={onPressTitle} style={[styles.title, onPressTitle && styles.target]}>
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
            <Text
              variant="caption"
              color={onGradient ? 'onDarkSoft' : 'secondary'}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </Title>
      {trailing}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  target: { minHeight: sizes.touch },
  words: { flex: 1 },
});
