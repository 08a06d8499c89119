import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';

import Fact from '../Fact';
import { formatMoment } from '../times';
import Removable from './Removable';

function QuestionCard({ card: { id, from, questions, answers, sentAt }, number, names }) {
  const isForTarget = from === 'reporter';
  const heading = (
    <Text variant="label">
      Questions for {isForTarget ? names.target : names.reporter} · {formatMoment(sentAt)}
    </Text>
  );
  return (
    <View style={styles.card}>
      {isForTarget && answers ? (
        <Removable kind="card_answers" id={id} what={`the answers on card ${number}`}>
          {heading}
        </Removable>
      ) : (
        heading
      )}
      {questions.map((question, index) => (
        <Fact key={index} label={question} color={answers ? 'text' : 'quiet'}>
          {answers?.[index] ?? 'No answer'}
        </Fact>
      ))}
    </View>
  );
}

export default function CardEvidence({ cards, names }) {
  return (
    <Card title="Question cards">
      <View style={styles.cards}>
        {cards.map((card, index) => (
          <QuestionCard key={card.id} card={card} number={index + 1} names={names} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.xl },
  card: { gap: space.sm },
});
