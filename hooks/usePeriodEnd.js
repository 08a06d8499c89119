import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { queryKeys } from '@/src/api/queryKeys';

import { useDeadline } from './useDeadline';

/** No event marks the end of a paid period, so this asks the server what is allowed after it. */
export function usePeriodEnd() {
  const queryClient = useQueryClient();
  const { membership, refresh } = useSession();

  useDeadline(membership?.tier === 'paid' ? membership.currentPeriodEnd : null, async () => {
    // First, since asking for the account is what takes up a renewal.
    await refresh();
    for (const queryKey of [queryKeys.matches, queryKeys.match()]) {
      queryClient.invalidateQueries({ queryKey });
    }
  });
}
