import { useQuery } from '@tanstack/react-query';

import { cardsApi } from '@/src/api/cards';
import { queryKeys } from '@/src/api/queryKeys';

function withoutDraft({ cards, maxAnswerLength }) {
  return {
    cards: cards.filter(({ state }) => state !== 'draft'),
    toAnswer: cards.find(({ state, mine }) => state === 'sent' && !mine),
    maxAnswerLength,
  };
}

/** The `cards` sent in a match, oldest first, and the one that is the member's `toAnswer`. */
export const useCards = (matchId) =>
  useQuery({
    queryKey: queryKeys.match(matchId, 'cards'),
    queryFn: () => cardsApi.list(matchId),
    select: withoutDraft,
  });
