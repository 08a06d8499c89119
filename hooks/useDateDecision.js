import { router } from 'expo-router';

import { datesApi } from '@/src/api/dates';
import { haptics } from '@/src/utils/haptics';
import { matchPath } from '@/src/utils/matches';

import { useMatchAction } from './useMatchAction';

/** Accepts, declines or cancels a match's proposal. Accepting leads to the booking's progress. */
export const useDateDecision = (match) =>
  useMatchAction(match.id, {
    mutationFn: (decision) => datesApi.decide(match.id, match.proposal.id, decision),
    onSuccess(_proposal, decision) {
      if (decision !== 'accept') return;
      haptics.success();
      router.navigate(matchPath(match, 'date'));
    },
  });
