import { useMutationState, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { picksApi } from '@/src/api/picks';
import { queryKeys } from '@/src/api/queryKeys';

import { useDeadline } from './useDeadline';
import { DECISIONS, withDecision } from './useDecidePick';

const ASK_AGAIN_MS = 3000;

/** Today's picks, kept for offline use, and replaced by the next five when their day ends. */
export function usePicks() {
  const { data, error, refetch } = useQuery({ queryKey: queryKeys.picks, queryFn: picksApi.today });
  const isOver = useDeadline(data?.refreshAt);
  // Laid over the data and never written into it, so a failure has nothing to undo.
  const onTheirWay = useMutationState({
    filters: { mutationKey: DECISIONS, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  useEffect(() => {
    if (!isOver) return undefined;
    const ask = () => refetch({ cancelRefetch: false });
    ask();
    const asking = setInterval(ask, ASK_AGAIN_MS);
    return () => clearInterval(asking);
  }, [isOver, refetch]);

  return { data: data && onTheirWay.reduce(withDecision, data), error, refetch };
}
