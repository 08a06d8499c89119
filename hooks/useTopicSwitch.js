import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { settingsApi } from '@/src/api/settings';

import { TOPICS_KEY } from './useNotificationTopics';

/** `{ value, onChange }` for a topic's switch. It moves at once, and moves back if the save fails. */
export function useTopicSwitch({ key, label, enabled }) {
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate, isPending, variables } = useMutation({
    // Quick taps are saved in turn, so the last one stands.
    scope: { id: `topic-${key}` },
    mutationFn: (wanted) => settingsApi.switchTopic(key, wanted),
    async onSuccess(_reply, saved) {
      await queryClient.cancelQueries({ queryKey: TOPICS_KEY });
      queryClient.setQueryData(TOPICS_KEY, (topics) =>
        topics?.map((topic) => (topic.key === key ? { ...topic, enabled: saved } : topic)),
      );
    },
    onError: ({ message }) =>
      showToast({ tone: 'error', title: `“${label}” wasn’t changed`, message }),
  });

  return { value: isPending ? variables : enabled, onChange: mutate };
}
