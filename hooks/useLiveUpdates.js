import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import throttle from 'throttleit';

import { LIVE_STEPS } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';
import { queryKeys } from '@/src/api/queryKeys';
import {
  BURST_INTERVAL_MS,
  SESSION_ENDED,
  socket,
  SOCKET_CLOSED,
  SOCKET_OPENED,
} from '@/src/api/socket';

import { useSocketEvent } from './useSocketEvent';

const wholeMatch = ({ matchId }) => [queryKeys.matches, queryKeys.match(matchId)];

/** What each server event makes out of date. */
const STALE_AFTER = {
  'match:created': wholeMatch,
  'match:updated': wholeMatch,
  'card:updated': wholeMatch,
  'message:new': wholeMatch,
  'message:removed': wholeMatch,
  'proposal:updated': wholeMatch,
  'booking:updated': wholeMatch,
  'picks:updated': () => [queryKeys.picks],
  'account:updated': () => [
    queryKeys.me,
    queryKeys.account(),
    queryKeys.matches,
    queryKeys.match(),
  ],
  'notice:new': () => [queryKeys.notices],
};

function createRefresher(queryClient) {
  const byKey = new Map();
  return (queryKey) => {
    const hash = hashKey(queryKey);
    const refresh = () => queryClient.invalidateQueries({ queryKey });
    if (!byKey.has(hash)) byKey.set(hash, throttle(refresh, BURST_INTERVAL_MS));
    byKey.get(hash)();
  };
}

/** Holds the session's socket open, and keeps every query in step with it. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const { token, step, refresh, forget } = useSession();
  const isLive = LIVE_STEPS.includes(step);

  useEffect(() => {
    if (!isLive) return undefined;
    socket.connect(token);
    return socket.disconnect;
  }, [isLive, token]);

  useEffect(() => {
    const refreshQuery = createRefresher(queryClient);
    const stops = Object.entries(STALE_AFTER).map(([event, staleKeys]) =>
      socket.subscribe(event, (data) => staleKeys(data).forEach(refreshQuery)),
    );
    return () => stops.forEach((stop) => stop());
  }, [queryClient]);

  // Events sent while there was no socket are gone, so anything may have changed.
  useSocketEvent(SOCKET_OPENED, () => queryClient.invalidateQueries());

  // Asking for the account finds the cause: a new status, or a server that is out of reach.
  useSocketEvent(SOCKET_CLOSED, ({ code }) => (code === SESSION_ENDED ? forget() : refresh()));
}
