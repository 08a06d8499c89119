import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

/**
 * A mutation within one match. The match is read again whatever the outcome, since a refusal
 * usually means that it has changed.
 */
export function useMatchAction(matchId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onError() {
      haptics.error();
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.matches });
      queryClient.invalidateQueries({ queryKey: queryKeys.match(matchId) });
    },
  });
}
