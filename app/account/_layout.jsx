import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';

export default function AccountLayout() {
  return <Stack screenOptions={stackOptions} />;
}
