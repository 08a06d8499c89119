import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { queryKeys } from '@/src/api/queryKeys';
import { safetyApi } from '@/src/api/safety';
import { haptics } from '@/src/utils/haptics';

function tabShowing(queryClient, memberId) {
  const matches = queryClient.getQueryData(queryKeys.matches) ?? [];
  const picks = queryClient.getQueryData(queryKeys.picks)?.picks ?? [];
  const isMatch = matches.some(({ partner }) => partner.id === memberId);
  const isPick = picks.some(({ profile }) => profile.id === memberId);
  return isPick && !isMatch ? '/member/today' : '/member/matches';
}

/** Sends a report, then puts the thank-you in place of the pick or match that it has ended. */
export function useSendReport(targetId) {
  const router = useRouter();
  const queryClient = useQueryClient();
  const [tab] = useState(() => tabShowing(queryClient, targetId));

  const mutation = useMutation({
    mutationFn: (report) => safetyApi.report({ targetId, ...report }),
    onSuccess() {
      haptics.success();
      queryClient.invalidateQueries({ queryKey: queryKeys.picks });
      queryClient.invalidateQueries({ queryKey: queryKeys.matches });
    },
    onError: () => haptics.error(),
  });

  // After the render, by when the form has stopped guarding its note.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    router.dismissTo(tab);
    router.push('/member/reported');
  }, [mutation.isSuccess, router, tab]);

  return mutation;
}
