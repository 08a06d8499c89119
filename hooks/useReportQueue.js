import { useInfiniteQuery } from '@tanstack/react-query';

import { REVIEW_POLL_MS, reviewApi, reviewKey } from '@/src/api/review';

const allReports = (pages) => pages.flatMap(({ reports }) => reports);

// A report that arrives between two pages pushes another onto both.
const joinPages = ({ pages }) => ({
  openCount: pages[0].openCount,
  reports: [...new Map(allReports(pages).map((report) => [report.id, report])).values()],
});

/** `{ openCount, reports }` for the 'open', 'suspended' or 'decided' view, a page at a time. */
export const useReportQueue = (view) =>
  useInfiniteQuery({
    queryKey: reviewKey('reports', view),
    queryFn: ({ pageParam }) => reviewApi.reports(view, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ hasMore }, pages) => (hasMore ? allReports(pages).length : undefined),
    select: joinPages,
    refetchInterval: REVIEW_POLL_MS,
  });
