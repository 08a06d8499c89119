import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useConnection } from '@/contexts/ConnectionContext';
import { useDecidePick } from '@/hooks/useDecidePick';
import { useDeck } from '@/hooks/useDeck';
import { formatTime } from '@/src/utils/dates';

import DecisionButtons from './DecisionButtons';
import Petals from './Petals';
import PickCard from './PickCard';
import PickStrip from './PickStrip';
import SwipeCard from './SwipeCard';

const FULL_DAY = 5;

/** Today while a pick is undecided. Every card is mounted, so the next one's photo is ready. */
export default function Deck({ picks, refreshAt, eyebrow, compact, onOpen }) {
  const { isOffline } = useConnection();
  const { top, next, show, isSettled } = useDeck(picks);
  const decidePick = useDecidePick();
  // The top card is drawn alone at first, and does not wait for the four that it hides.
  const isDealt = useDeferredValue(true, false);
  const isShort = picks.length < FULL_DAY;

  function decide(pick, action) {
    show(pick.id);
    decidePick(pick, action);
  }

  const strip = (
    <PickStrip
      picks={picks}
      top={top}
      compact={compact}
      onPress={(pick) => (pick.action === 'none' ? show(pick.id) : onOpen(pick))}
    />
  );
  // On a short screen the faces take the title's place, which leaves the room to the photo.
  const heading = compact
    ? { leading: strip }
    : { eyebrow, title: isShort ? 'Today' : 'Today’s five' };

  return (
    <Screen
      narrow
      {...heading}
      trailing={<Petals picks={picks} size={compact ? 36 : 48} />}
      footer={<DecisionButtons paused={!isSettled} onDecide={(action) => decide(top, action)} />}
      contentStyle={styles.content}
    >
      {!compact && strip}
      {isShort && (
        <Text variant="caption" color="secondary">
          Only {picks.length} today. New picks at {formatTime(refreshAt)}.
        </Text>
      )}
      <View style={styles.cards}>
        {(isDealt ? picks : [top]).map((pick) => (
          <SwipeCard
            key={pick.id}
            action={pick.action}
            isTop={pick === top}
            isNext={pick === next}
            canSwipe={!isOffline}
            onSwipe={(action) => decide(pick, action)}
          >
            {(inert) => (
              <PickCard
                pick={pick}
                refreshAt={refreshAt}
                compact={compact}
                inert={inert}
                onOpen={onOpen}
              />
            )}
          </SwipeCard>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  cards: { flexGrow: 1 },
});
