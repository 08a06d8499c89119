import { usePathname, useRouter } from 'expo-router';

import { useApplicantQueue } from './useApplicantQueue';
import { useReportQueue } from './useReportQueue';

/** The console's two queues and how many wait in each, in the shape that SegmentedTabs takes. */
export function useReviewSections() {
  const router = useRouter();
  const pathname = usePathname();
  const applicants = useApplicantQueue().data?.total;
  const reports = useReportQueue('open').data?.openCount;
  return {
    tabs: [
      { key: '/review', label: 'Applicants', icon: 'id-card-outline', count: applicants },
      { key: '/review/reports', label: 'Reports', icon: 'flag-outline', count: reports },
    ],
    value: pathname,
    onChange: (path) => path !== pathname && router.replace(path),
  };
}
