import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useToast } from '@/contexts/ToastContext';
import { matchesApi } from '@/src/api/matches';
import { queryKeys } from '@/src/api/queryKeys';
import { MATCHES_PATH } from '@/src/utils/matches';

import { useMatchAction } from './useMatchAction';

export function useUnmatch({ id, partner }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMatchAction(id, {
    mutationFn: () => matchesApi.unmatch(id),
    onSuccess() {
      queryClient.setQueryData(queryKeys.matches, (list) => list?.filter((each) => each.id !== id));
      router.dismissTo(MATCHES_PATH);
      showToast({ message: `You unmatched ${partner.nickname}.` });
    },
  });
}
