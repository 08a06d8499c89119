import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import Badge from './Badge';
import Card from './Card';
import Screen from './Screen';
import Text from './Text';
import Waves from './Waves';

/** A sign-up step: waves, a back button opposite a `stepLabel` pill, and one card. */
export default function WizardFrame({
  stepLabel,
  eyebrow,
  title,
  subtitle,
  below,
  children,
  ...screen
}) {
  return (
    <Screen
      backdrop={<Waves />}
      trailing={stepLabel && <Badge large label={stepLabel} />}
      {...screen}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          {Boolean(eyebrow) && (
            <Text variant="eyebrow" color="accent">
              {eyebrow}
            </Text>
          )}
          <Text heading variant="title">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </Card>
      {below}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, paddingVertical: space.xl, borderRadius: radius.sheet },
  heading: { gap: 6 },
});
