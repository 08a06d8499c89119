import { useRouter } from 'expo-router';

import { Button, EmptyState, Screen, Waves } from '@/components/ui';

export default function NotFoundRoute() {
  const router = useRouter();
  return (
    <Screen backdrop={<Waves />}>
      <EmptyState title="There’s nothing here" message="The link may be mistyped or out of date.">
        <Button label="Back to Sumire" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
