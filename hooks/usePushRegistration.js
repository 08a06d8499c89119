import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnection } from '@/contexts/ConnectionContext';
import { noticesApi } from '@/src/api/notices';

/** The server keeps a push token with its session, so each sign-in has to register it again. */
export function usePushRegistration(pushToken) {
  const { isOffline } = useConnection();
  const { mutate } = useMutation({ mutationFn: noticesApi.registerPushToken, retry: 2 });

  useEffect(() => {
    if (pushToken && !isOffline) mutate(pushToken);
  }, [pushToken, isOffline, mutate]);
}
