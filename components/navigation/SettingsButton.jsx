import { useRouter } from 'expo-router';

import { IconButton } from '@/components/ui';

export default function SettingsButton() {
  const router = useRouter();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => router.push('/account/settings')}
    />
  );
}
