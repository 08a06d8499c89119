import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Icon, Note, Row, Screen, Text, Waves } from '@/components/ui';
import { space } from '@/constants/theme';
import { useSignIn } from '@/hooks/useSignIn';

import Bloom from './Bloom';

const PROMISES = [
  { icon: 'shield-checkmark', text: 'Every member is screened' },
  { icon: 'sparkles', text: 'Your profile writes itself' },
  { icon: 'restaurant', text: 'A date fixed within two days' },
];

export default function Welcome() {
  const { width, height } = useWindowDimensions();
  const { mutate, isPending, variables, error } = useSignIn();
  const isRoomy = width >= 380 && height >= 720;

  const opening = (intent) => ({
    busy: isPending && variables.intent === intent,
    disabled: isPending && variables.intent !== intent,
    onPress: () => mutate({ intent }),
  });

  const footer = (
    <>
      {error && <Note tone="error">{error.message}</Note>}
      <Button label="Sign up" {...opening('sign-up')} />
      <Button label="Sign in" variant="secondary" {...opening('sign-in')} />
      <Text variant="caption" color="secondary" centered>
        For single people aged 18 and over.
      </Text>
    </>
  );

  return (
    <Screen
      backdrop={<Waves />}
      footer={footer}
      contentStyle={[styles.content, isRoomy && styles.roomy]}
    >
      <Bloom size={Math.max(96, Math.min(280, (height - 400) * 0.6))} />
      <View style={styles.words}>
        <Text variant="section" color="accent" centered>
          Sumire
        </Text>
        <Text heading variant={isRoomy ? 'display' : 'title'} centered>
          Five people a day.{'\n'}One table for two.
        </Text>
      </View>
      <View style={styles.promises}>
        {PROMISES.map(({ icon, text }) => (
          <Row key={icon} gap={space.md}>
            <Icon name={icon} size={17} color="accent" />
            <Text variant="small" color="secondary" style={styles.promise}>
              {text}
            </Text>
          </Row>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
  roomy: { gap: space.xl },
  words: { gap: space.xs },
  promises: { gap: space.sm },
  promise: { flexShrink: 1 },
});
