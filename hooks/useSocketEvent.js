import { useEffect, useEffectEvent } from 'react';

import { socket } from '@/src/api/socket';

/** Calls `handler(data)` for each such event while the component is mounted. */
export function useSocketEvent(event, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => socket.subscribe(event, (data) => onEvent(data)), [event]);
}
