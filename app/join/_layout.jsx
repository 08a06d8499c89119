import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';
import { useSession } from '@/contexts/SessionContext';

export default function JoinLayout() {
  const { step } = useSession();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={step === 'eligibility'}>
        <Stack.Screen name="eligibility" />
      </Stack.Protected>
      <Stack.Protected guard={step !== 'eligibility'}>
        <Stack.Screen name="questions" />
      </Stack.Protected>
      <Stack.Protected guard={step === 'verification' || step === 'screening'}>
        <Stack.Screen name="reveal" />
        <Stack.Screen name="verification" />
      </Stack.Protected>
      <Stack.Protected guard={step === 'screening'}>
        <Stack.Screen name="status" />
      </Stack.Protected>
    </Stack>
  );
}
