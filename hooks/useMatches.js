import { useQuery } from '@tanstack/react-query';

import { matchesApi } from '@/src/api/matches';
import { queryKeys } from '@/src/api/queryKeys';

/** The member's matches, as an array. Kept for offline use. */
export const useMatches = () => useQuery({ queryKey: queryKeys.matches, queryFn: matchesApi.list });
