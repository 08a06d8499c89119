import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useConnection } from '@/contexts/ConnectionContext';
import { chatApi } from '@/src/api/chat';
import { queryKeys } from '@/src/api/queryKeys';

import { useIsAppActive } from './useIsAppActive';

/** Marks the partner's messages up to `seq` as read, but only while the member can see them. */
export function useMarkChatRead(matchId, seq) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { isOffline } = useConnection();
  const { mutate } = useMutation({
    mutationFn: (upTo) => chatApi.markRead(matchId, upTo),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.matches });
      queryClient.invalidateQueries({ queryKey: queryKeys.match(matchId) });
    },
  });

  useEffect(() => {
    if (seq && isFocused && isAppActive && !isOffline) mutate(seq);
  }, [seq, isFocused, isAppActive, isOffline, mutate]);
}
