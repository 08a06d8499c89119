import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Mark, Note, Row, Text } from '@/components/ui';
import { fonts, gradients, radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useOwnProfile } from '@/hooks/useOwnProfile';

import CardAddress from './CardAddress';

export default function AnsweredCard({ card, partner, caption }) {
  const { colors } = useTheme();
  const { data: own } = useOwnProfile();
  const speaker = card.mine
    ? { profile: partner, label: `${partner.nickname} answered` }
    : { profile: own?.profile, label: 'You answered' };

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={gradients.questionCard}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.band}
      >
        <CardAddress card={card} partner={partner} caption={caption} />
        <Mark size={28} color="onDarkSoft" />
      </LinearGradient>
      <View style={styles.body}>
        {card.questions.map((question, index) => (
          <View key={index} style={styles.exchange}>
            <Text variant="eyebrow" color="accent">
              {card.tags[index]}
            </Text>
            <Text variant="small" style={styles.question}>
              {question}
            </Text>
            {card.answers && (
              <Row style={styles.answer}>
                <Avatar size={28} {...speaker} />
                <View style={[styles.bubble, { backgroundColor: colors.accentTint }]}>
                  <Text>{card.answers[index]}</Text>
                </View>
              </Row>
            )}
          </View>
        ))}
        {!card.answers && <Note icon="eye-off-outline">A reviewer removed these answers.</Note>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.sheet, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  body: { gap: space.gutter, padding: space.gutter },
  exchange: { gap: space.xs },
  question: { fontFamily: fonts.medium },
  answer: { alignItems: 'flex-end', marginTop: space.xs },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomLeftRadius: space.xs,
  },
});
