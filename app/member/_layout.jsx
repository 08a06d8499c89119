import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';
import { useTimeZoneSync } from '@/hooks/useTimeZoneSync';

export default function MemberLayout() {
  useTimeZoneSync();
  return <Stack screenOptions={stackOptions} />;
}
