import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { picksApi } from '@/src/api/picks';
import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

export const DECISIONS = ['decisions'];

// The person is gone, the pick was decided on another device, or its day is over.
const BEYOND_RETRY = [404, 409, 410];

export const withDecision = (today, { pick, action }) => ({
  ...today,
  picks: today.picks.map((each) => (each.id === pick.id ? { ...each, action } : each)),
});

/** Returns `decide(pick, action)`. `usePicks` shows the decision while it is still on its way. */
export function useDecidePick() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const picks = { queryKey: queryKeys.picks };

  const { mutate } = useMutation({
    mutationKey: DECISIONS,
    mutationFn: ({ pick, action }) => picksApi.decide(pick.id, action),

    onSuccess({ matchId }, decision) {
      queryClient.setQueryData(queryKeys.picks, (today) => today && withDecision(today, decision));
      // A fetch that began before the decision would bring the card back.
      if (queryClient.isFetching(picks)) queryClient.invalidateQueries(picks);
      if (matchId) queryClient.invalidateQueries({ queryKey: queryKeys.matches });
    },

    async onError({ status, message }, decision) {
      if (status === 401 || status === 403) return;
      haptics.error();
      if (BEYOND_RETRY.includes(status)) {
        showToast({ message });
        await queryClient.invalidateQueries(picks);
        return;
      }
      showToast({
        tone: 'error',
        title: 'Your choice wasn’t saved',
        message,
        actionLabel: 'Try again',
        onPress: () => mutate(decision),
      });
    },
  });

  return (pick, action) => {
    haptics.choice();
    // An earlier failure's "Try again" could contradict this decision.
    showToast(null);
    mutate({ pick, action });
  };
}
