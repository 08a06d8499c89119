import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { noticesApi } from '@/src/api/notices';
import { queryKeys } from '@/src/api/queryKeys';

const NONE = [];
const queryKey = queryKeys.notices;

/** A new match announces itself, with the Match sheet. */
export const needsTelling = ({ kind }) => kind !== 'match_created';

const select = (notices) => notices.filter(needsTelling);

/** The `unread` notices, newest first, and `markRead(ids)`. */
export function useNotices() {
  const queryClient = useQueryClient();
  const { data: unread = NONE, refetch } = useQuery({
    queryKey,
    queryFn: noticesApi.unread,
    select,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: noticesApi.markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { unread, markRead, refetch };
}
