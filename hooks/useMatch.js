import { useQuery } from '@tanstack/react-query';

import { matchesApi } from '@/src/api/matches';
import { queryKeys } from '@/src/api/queryKeys';
import { expiryOf } from '@/src/utils/matches';

import { useDeadline } from './useDeadline';
import { useMatches } from './useMatches';

/** One match, as `data`, and whether it `hasEnded`. The list's copy shows at once, and offline. */
export function useMatch(id) {
  const list = useMatches();
  const own = useQuery({
    queryKey: queryKeys.match(id, 'overview'),
    queryFn: () => matchesApi.get(id),
  });
  const listed = list.data?.find((match) => match.id === id);
  const data = listed && list.dataUpdatedAt > own.dataUpdatedAt ? listed : own.data;
  const hasExpired = useDeadline(expiryOf(data), own.refetch);
  // A proposal also changes with time alone: a booking runs out, or the hour comes.
  const { bookingDeadline, startAt, past } = data?.proposal ?? {};
  useDeadline(past ? null : (bookingDeadline ?? startAt), own.refetch);

  return {
    data,
    error: own.error,
    refetch: own.refetch,
    hasEnded: hasExpired || own.error?.code === 'match_ended',
  };
}
