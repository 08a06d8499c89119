import { useEffect, useState } from 'react';

import { motion } from '@/constants/theme';

/** The number of the step on screen, and the ways to leave it. */
export function useWizardPlace(start) {
  const [{ place, isLeaving }, setState] = useState({ place: start });

  // One beat shows the tick, and keeps a double tap from answering the next question too.
  useEffect(() => {
    if (!isLeaving) return undefined;
    const beat = setTimeout(() => setState({ place: place + 1 }), motion.duration);
    return () => clearTimeout(beat);
  }, [isLeaving, place]);

  return {
    place,
    isLeaving,
    goTo: (next) => setState({ place: next }),
    moveOnAfterTap: () => setState({ place, isLeaving: true }),
    /** Does nothing if this step has been left meanwhile, as it can be during a slow save. */
    moveOn: () => setState((now) => (now.place === place ? { place: place + 1 } : now)),
  };
}
