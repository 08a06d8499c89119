import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { reviewApi, reviewKey } from '@/src/api/review';

const isConflict = (error) => error?.status === 409;

/** A decision on a report, from choosing it, through its confirmation, to the server's answer. */
export function useReportDecision(report) {
  const queryClient = useQueryClient();
  const [chosen, setChosen] = useState(null);

  async function showFreshState() {
    await queryClient.invalidateQueries({ queryKey: reviewKey() });
    setChosen(null);
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (decision) => reviewApi.decideReport(report.id, decision),
    onSuccess: showFreshState,
    onError: (failure) => isConflict(failure) && showFreshState(),
  });

  return {
    chosen,
    isPending,
    failure: isConflict(error) ? null : error,
    conflict: isConflict(error) ? error : null,
    // The version is taken now: a refresh behind the confirmation is one the reviewer never saw.
    choose(action, content) {
      reset();
      setChosen({ action, content, version: report.version });
    },
    confirm: () => mutate(chosen),
    cancel: () => setChosen(null),
  };
}
