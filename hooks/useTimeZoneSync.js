import { useMutation } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { accountApi } from '@/src/api/account';

/** Tells the server when the member has travelled, so that picks keep arriving at their 05:00. */
export function useTimeZoneSync() {
  const { user, refresh } = useSession();
  const [{ timeZone }] = useCalendars();
  const { mutate } = useMutation({ mutationFn: accountApi.setTimeZone, onSuccess: refresh });
  const stored = user?.timeZone;

  useEffect(() => {
    if (stored && timeZone && stored !== timeZone) mutate(timeZone);
  }, [stored, timeZone, mutate]);
}
