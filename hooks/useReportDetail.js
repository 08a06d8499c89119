import { useQuery } from '@tanstack/react-query';

import { REVIEW_POLL_MS, reviewApi, reviewKey } from '@/src/api/review';

export const useReportDetail = (id) =>
  useQuery({
    queryKey: reviewKey('report', id),
    queryFn: () => reviewApi.report(id),
    refetchInterval: REVIEW_POLL_MS,
  });
