import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { createChatStore } from '@/src/api/chatStore';
import { completeUpTo, hasEarlier, isLoaded, shownMessages } from '@/src/utils/chatHistory';
import { chatRows } from '@/src/utils/chatRows';

import { useMarkChatRead } from './useMarkChatRead';
import { useSocketEvent } from './useSocketEvent';

/**
 * An open chat: its `store`, a `query` whose data is the rows to draw, and `earlier`, the mutation
 * that fetches the page before them (null at the chat's beginning).
 */
export function useChat(matchId) {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const store = useMemo(() => createChatStore(queryClient, matchId), [queryClient, matchId]);
  const { data: history, error, isFetching, refetch } = useQuery(store.history);
  const { data: unsent } = useQuery(store.outbox);
  const earlier = useMutation({ mutationFn: store.fetchEarlier });

  useSocketEvent('message:new', (message) => {
    if (message.matchId === matchId) store.receive({ messages: [message] });
  });
  useSocketEvent('message:removed', (removal) => {
    if (removal.matchId === matchId) store.receive({ removedIds: [removal.id] });
  });

  const rows = useMemo(
    () => chatRows(shownMessages(history), unsent, userId),
    [history, unsent, userId],
  );
  const seenUpTo = completeUpTo(history);
  useMarkChatRead(matchId, rows.findLast(({ isOwn, seq }) => !isOwn && seq <= seenUpTo)?.seq);

  return {
    store,
    query: {
      data: isLoaded(history) ? rows : undefined,
      error: isFetching ? null : error,
      refetch,
    },
    earlier: hasEarlier(history) ? earlier : null,
  };
}
