import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { Button, EmptyState, Screen, Text, Waves } from '@/components/ui';

const EXPLANATIONS = {
  under_age: {
    icon: 'hourglass-outline',
    title: 'You must be 18 or over to join',
    message: 'Sumire is only for adults, so we can’t offer you an account.',
  },
  not_single: {
    icon: 'heart-dislike-outline',
    title: 'Sumire is for single people',
    message:
      'People who are dating someone or married can’t join. Thank you for being honest with us.',
  },
};

export default function Blocked() {
  const router = useRouter();
  const explanation = EXPLANATIONS[useLocalSearchParams().reason];
  if (!explanation) return <Redirect href="/" />;

  return (
    <Screen
      backdrop={<Waves />}
      footer={
        <>
          <Text variant="caption" color="secondary" centered>
            No account was created, and you have been signed out.
          </Text>
          <Button
            label="Back to the start"
            variant="secondary"
            onPress={() => router.dismissTo('/')}
          />
        </>
      }
    >
      <EmptyState {...explanation} />
    </Screen>
  );
}
