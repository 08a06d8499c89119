import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { serverClock } from '@/src/utils/serverClock';

/** Whether the server's time has reached `deadline`; calls `onPassed` once when it does. */
export function useDeadline(deadline, onPassed) {
  const hasPassed = useSyncExternalStore(
    serverClock.subscribe,
    () => Boolean(deadline) && serverClock.now() >= Date.parse(deadline),
  );
  const notify = useEffectEvent(() => onPassed?.());

  useEffect(() => {
    if (hasPassed) notify();
  }, [hasPassed, deadline]);

  return hasPassed;
}
