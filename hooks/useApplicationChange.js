import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

const queryKey = queryKeys.account('verification');

/** A change to one's own application. It stays pending until the session's step has followed. */
export function useApplicationChange(mutationFn) {
  const queryClient = useQueryClient();
  const { refresh } = useSession();
  const catchUp = () => Promise.all([queryClient.invalidateQueries({ queryKey }), refresh()]);

  return useMutation({
    mutationFn,
    // A quick decision can overtake the reply, so the application is fetched afresh.
    onSuccess: catchUp,
    onError({ code }) {
      if (code === 'already_submitted') return catchUp();
      return haptics.error();
    },
  });
}
