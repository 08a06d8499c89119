import { QueryObserver, useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

/**
 * A chat's `{ text, refusal }`. `useQuery` reports a change a tick late, which would make the
 * composer's caret jump and break Japanese input, so this listens to the query directly.
 */
export function useChatDraft(store) {
  const queryClient = useQueryClient();
  const observer = useMemo(() => new QueryObserver(queryClient, store.draft), [queryClient, store]);
  return useSyncExternalStore(observer.subscribe, () => observer.getCurrentResult().data);
}
