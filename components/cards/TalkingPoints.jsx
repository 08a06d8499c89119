import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { fonts, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export const TALKING_POINTS_TITLE = 'To talk about';

export const talkingPointsOn = (cards) =>
  cards.flatMap(({ id, questions, answers }) =>
    (answers ?? []).map((answer, at) => ({ key: `${id} ${at}`, question: questions[at], answer })),
  );

function Said({ title, cards }) {
  const { colors } = useTheme();
  const points = talkingPointsOn(cards);
  if (points.length === 0) return null;

  return (
    <View style={styles.said}>
      <Text heading variant="label" color="secondary">
        {title}
      </Text>
      {points.map(({ key, question, answer }) => (
        <View key={key} accessible style={[styles.point, { borderColor: colors.accentLine }]}>
          <Text variant="caption" color="quiet">
            {question}
          </Text>
          <Text style={styles.answer}>{answer}</Text>
        </View>
      ))}
    </View>
  );
}

/** Every answer in a match, gathered by who gave it, the partner's first. */
export default function TalkingPoints({ cards, partner }) {
  return (
    <View style={styles.points}>
      <Said title={`${partner.nickname} said`} cards={cards.filter(({ mine }) => mine)} />
      <Said title="You said" cards={cards.filter(({ mine }) => !mine)} />
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.xl },
  said: { gap: space.md },
  point: { gap: 2, paddingLeft: space.md, borderLeftWidth: 2 },
  answer: { fontFamily: fonts.medium },
});
