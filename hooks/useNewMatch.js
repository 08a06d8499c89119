import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { matchesApi } from '@/src/api/matches';
import { haptics } from '@/src/utils/haptics';

import { useMatches } from './useMatches';

/** The `match` to announce, until `dismiss`. Each is announced once, and several take turns. */
export function useNewMatch() {
  const { data: matches = [], isFetchedAfterMount, isSuccess, refetch } = useMatches();
  const { mutate: markSeen } = useMutation({
    mutationFn: matchesApi.markSeen,
    onSuccess: () => refetch(),
  });
  const [announced, setAnnounced] = useState([]);
  const [openId, setOpenId] = useState(null);

  const current = matches.filter((each) => each.state === 'active' && each.partnerAvailable);
  const match = current.find(({ id }) => id === openId);
  const waiting = current.find(({ id, seen }) => !seen && !announced.includes(id));
  // The offline cache cannot know what has been seen since it was written.
  if (!match && waiting && isFetchedAfterMount && isSuccess) {
    setAnnounced([...announced, waiting.id]);
    setOpenId(waiting.id);
  }

  useEffect(() => {
    if (!openId) return;
    haptics.success();
    markSeen(openId);
  }, [openId, markSeen]);

  return { match, dismiss: () => setOpenId(null) };
}
