import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { queryKeys } from '@/src/api/queryKeys';
import { destinationOf } from '@/src/utils/noticeKinds';

import { useNotices } from './useNotices';

/** Returns a function that marks a notice read and opens its screen. */
export function useOpenNotice() {
  const queryClient = useQueryClient();
  const { markRead } = useNotices();

  return (notice) => {
    const destination = destinationOf(notice, queryClient.getQueryData(queryKeys.matches));
    markRead([notice.id]);
    if (destination) router.navigate(destination);
  };
}
