import { useQuery, useQueryClient } from '@tanstack/react-query';

import { cardsApi } from '@/src/api/cards';
import { queryKeys } from '@/src/api/queryKeys';
import { haptics } from '@/src/utils/haptics';

import { useMatchAction } from './useMatchAction';

/** The member's unsent card, with `regenerate` and `send`, which both take its id. */
export function useCardDraft(match) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.match(match.id, 'draft');

  const regenerate = useMatchAction(match.id, {
    mutationFn: (cardId) => cardsApi.regenerate(match.id, cardId),
    onSuccess(card) {
      haptics.choice();
      queryClient.setQueryData(queryKey, card);
    },
  });
  const send = useMatchAction(match.id, {
    mutationKey: queryKey,
    mutationFn: (cardId) => cardsApi.send(match.id, cardId),
    onSuccess() {
      haptics.success();
    },
  });
  const isOnItsWay = send.isPending || send.isSuccess;

  const draft = useQuery({
    queryKey,
    queryFn: () => cardsApi.openDraft(match.id),
    // Asking again once the card has gone would be asking for the next one.
    enabled: () =>
      match.can.sendCard && !isOnItsWay && !queryClient.isMutating({ mutationKey: queryKey }),
    gcTime: 0,
  });

  return { draft, regenerate, send, isOnItsWay };
}
