import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

/** Approval swaps this screen for Today before it can draw again, so it says why as it closes. */
export function useWelcomeOnApproval() {
  const queryClient = useQueryClient();
  const toast = useToast();

  useEffect(
    () => () => {
      if (queryClient.getQueryData(queryKeys.me)?.step !== 'member') return;
      haptics.success();
      toast({ tone: 'success', title: 'You’re approved', message: 'Welcome to Sumire.' });
    },
    [queryClient, toast],
  );
}
