import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { reviewApi, reviewKey } from '@/src/api/review';

const OUTCOMES = { approve: 'approved', reject: 'rejected' };

const queryKey = reviewKey('applications');

const without = ({ total, applications }, id) => ({
  total: total - 1,
  applications: applications.filter((application) => application.id !== id),
});

export function useDecideApplication({ id, profile }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (decision) => reviewApi.decideApplication(id, decision),
    onSuccess(_reply, { verdict }) {
      // Taken off at once, so that the next applicant opens without waiting for the server.
      queryClient.setQueryData(queryKey, (queue) => queue && without(queue, id));
      showToast({ tone: 'success', message: `${profile.nickname} was ${OUTCOMES[verdict]}.` });
    },
    onError({ status, message }) {
      // The application is about to leave the screen, and any message on it would go too.
      if (status === 409) showToast({ tone: 'warning', title: 'Not applied', message });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
