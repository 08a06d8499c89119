import { useQuery } from '@tanstack/react-query';

import { datesApi } from '@/src/api/dates';
import { queryKeys } from '@/src/api/queryKeys';

/** The `areas`, and the `earliest` and `latest` start. Those move with the clock, so none is kept. */
export const useDateOptions = (matchId) =>
  useQuery({
    queryKey: queryKeys.match(matchId, 'dateOptions'),
    queryFn: datesApi.options,
    gcTime: 0,
  });
