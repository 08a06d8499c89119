import { useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { DECISIONS } from './useDecidePick';

const SETTLE_MS = 300;

/**
 * The order of the undecided picks: the one brought forward with `show`, then those after it.
 * A pick whose decision failed comes back on top.
 */
export function useDeck(picks) {
  const [shownId, show] = useState(null);
  const [restoredAt, setRestoredAt] = useState(0);
  const [settledId, setSettledId] = useState(null);
  const failures = useMutationState({
    filters: { mutationKey: DECISIONS, status: 'error' },
    select: ({ state }) => ({ id: state.variables.pick.id, at: state.submittedAt }),
  });

  const failure = failures.find(({ at }) => at > restoredAt);
  if (failure) {
    setRestoredAt(failure.at);
    show(failure.id);
  }

  const start = Math.max(
    0,
    picks.findIndex(({ id }) => id === shownId),
  );
  const [top, next] = [...picks.slice(start), ...picks.slice(0, start)].filter(
    ({ action }) => action === 'none',
  );

  const topId = top?.id;
  useEffect(() => {
    const settling = setTimeout(() => setSettledId(topId), SETTLE_MS);
    return () => clearTimeout(settling);
  }, [topId]);

  // Decisions are final, so a double tap must not land on a card that has only just appeared.
  return { top, next, show, isSettled: settledId === topId };
}
