import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { settingsApi } from '@/src/api/settings';

export function useLeave() {
  const { user, refresh } = useSession();
  const leaving = useMutation({ mutationFn: settingsApi.leave, onSuccess: refresh });
  const hasLeft = user?.status === 'left';

  // Only once the session shows it, or Standing would send them back to Today.
  useEffect(() => {
    if (leaving.isSuccess && hasLeft) router.dismissTo('/account/standing');
  }, [leaving.isSuccess, hasLeft]);

  return { ...leaving, hasLeft };
}
