import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

/**
 * A mutation within one match. The match is read again whatever the outcome, since a refusal
 * usually means that it has changed. A success stays pending until the screen can show its result.
 */
export function useMatchAction(matchId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onError() {
      haptics.error();
    },
    async onSettled(_result, error) {
      queryClient.invalidateQueries({ queryKey: queryKeys.matches });
      const reading = queryClient.invalidateQueries({ queryKey: queryKeys.match(matchId) });
      if (!error) await reading;
    },
  });
}
