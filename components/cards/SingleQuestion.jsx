import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/constants/theme';

import AnswerSteps from './AnswerSteps';
import CardFace from './CardFace';

const SHARE_OF_SCREEN = 0.32;

/** One question on a card of its own. `compact` leaves just its words, for above a keyboard. */
export default function SingleQuestion({ card, step, ready, compact }) {
  const minHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <CardFace style={[styles.face, compact ? styles.compact : { minHeight }]}>
      {!compact && (
        <Text variant="eyebrow" color="gold" centered>
          {card.tags[step]}
        </Text>
      )}
      <Text heading variant={compact ? 'label' : 'section'} color="onDark" centered>
        {card.questions[step]}
      </Text>
      {!compact && <AnswerSteps step={step} ready={ready} />}
    </CardFace>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between' },
  compact: { paddingVertical: space.lg },
});
