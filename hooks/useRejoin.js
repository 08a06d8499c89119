import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { settingsApi } from '@/src/api/settings';

export function useRejoin() {
  const { refresh } = useSession();
  // A refusal means a sanction that the screen doesn't show yet, so it refreshes too.
  return useMutation({ mutationFn: settingsApi.rejoin, onSettled: refresh });
}
