import { useEffect, useSyncExternalStore } from 'react';

import { expiryOf } from '@/src/utils/matches';
import { serverClock } from '@/src/utils/serverClock';

import { useMatches } from './useMatches';

const hasExpired = (match) => Date.parse(expiryOf(match)) <= serverClock.now();

/** `useMatches`, less each match from the second that it expires, also while offline. */
export function useLiveMatches() {
  const { data, error, refetch } = useMatches();
  // A string, so that a tick of the clock redraws nothing until a deadline passes.
  const expiredIds = useSyncExternalStore(serverClock.subscribe, () =>
    (data ?? [])
      .filter(hasExpired)
      .map(({ id }) => id)
      .join(),
  );

  useEffect(() => {
    if (expiredIds) refetch();
  }, [expiredIds, refetch]);

  return { data: data?.filter(({ id }) => !expiredIds.includes(id)), error, refetch };
}
