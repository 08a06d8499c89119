import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import throttle from 'throttleit';

import { useConnection } from '@/contexts/ConnectionContext';
import { chatApi } from '@/src/api/chat';
import { queryKeys } from '@/src/api/queryKeys';
import { BURST_INTERVAL_MS } from '@/src/api/socket';

import { useIsAppActive } from './useIsAppActive';

/** Marks the partner's messages up to `seq` as read, but only while the member can see them. */
export function useMarkChatRead(matchId, seq) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { isOffline } = useConnection();
  const { mutate } = useMutation({
    mutationFn: (upTo) => chatApi.markRead(matchId, upTo),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.matches }),
  });
  const markRead = useMemo(() => throttle(mutate, BURST_INTERVAL_MS), [mutate]);

  useEffect(() => {
    if (seq && isFocused && isAppActive && !isOffline) markRead(seq);
  }, [seq, isFocused, isAppActive, isOffline, markRead]);
}
