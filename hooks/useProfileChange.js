import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

const queryKey = queryKeys.account('profile');

/** A change to one's own profile. Changes reach the server one at a time, in the order made. */
export function useProfileChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    scope: { id: 'own-profile' },
    async onSuccess(own) {
      // A fetch that began before the change would undo it on screen.
      await queryClient.cancelQueries({ queryKey });
      // Signing out empties the cache, and a late reply must not refill it.
      queryClient.setQueryData(queryKey, (cached) => cached && own);
    },
    onError: () => haptics.error(),
  });
}
