import { useQuery } from '@tanstack/react-query';

import { REVIEW_POLL_MS, reviewApi, reviewKey } from '@/src/api/review';

/** `{ total, applications }`, the oldest first. */
export const useApplicantQueue = () =>
  useQuery({
    queryKey: reviewKey('applications'),
    queryFn: reviewApi.applications,
    refetchInterval: REVIEW_POLL_MS,
  });
