import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';

export default function ReviewLayout() {
  return <Stack screenOptions={stackOptions} />;
}
