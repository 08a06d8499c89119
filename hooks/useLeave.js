import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useSession } from '@/contexts/SessionContext';
import { settingsApi } from '@/src/api/settings';

export function useLeave() {
  const router = useRouter();
  const { refresh } = useSession();
  return useMutation({
    mutationFn: settingsApi.leave,
    async onSuccess() {
      await refresh();
      router.dismissTo('/account/standing');
    },
  });
}
