import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { safetyApi } from '@/src/api/safety';

/** Keyed under the live matches, so that whatever refreshes those refreshes these. */
export const useEndedMatches = () =>
  useQuery({ queryKey: [...queryKeys.matches, 'ended'], queryFn: safetyApi.endedMatches });
