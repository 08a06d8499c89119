import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

import AnsweredCard from './AnsweredCard';
import QuestionCard from './QuestionCard';

function statusOf({ state, mine }) {
  if (state === 'answered') return mine ? 'They answered' : 'You answered';
  return mine ? 'Their turn' : 'Your turn';
}

/** The cards of a match, numbered as they were sent, with the latest on top. */
export default function CardHistory({ cards, partner }) {
  return cards
    .map((card, index) => {
      const Shown = card.state === 'answered' ? AnsweredCard : QuestionCard;
      const name = `Card ${index + 1}`;
      return (
        <Animated.View
          key={`${card.id} ${card.state}`}
          role="article"
          aria-label={name}
          entering={FadeIn.duration(motion.duration)}
        >
          <Shown card={card} partner={partner} caption={`${name} · ${statusOf(card)}`} />
        </Animated.View>
      );
    })
    .reverse();
}
