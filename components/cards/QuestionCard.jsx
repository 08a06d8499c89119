import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Text } from '@/components/ui';
import { fonts, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useShortScreen } from '@/hooks/useShortScreen';

import CardAddress from './CardAddress';
import CardFace from './CardFace';

/** A card that has no answers yet: whom it is for or from, and its three tagged questions. */
export default function QuestionCard({ card, partner, caption }) {
  const { colors } = useTheme();
  const isShort = useShortScreen();
  const gap = isShort ? 10 : space.lg;

  return (
    <CardFace style={[{ gap }, isShort && styles.short]}>
      <Row gap={space.md}>
        <Avatar profile={partner} size={40} />
        <CardAddress card={card} partner={partner} caption={caption} />
      </Row>
      <View role="list" aria-label="Questions" style={{ gap }}>
        {card.questions.map((question, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            style={[styles.question, { paddingTop: gap, borderColor: colors.glass }]}
          >
            <Text variant="eyebrow" color="gold">
              {card.tags[index]}
            </Text>
            <Text variant={isShort ? 'small' : 'body'} color="onDark" style={styles.words}>
              {question}
            </Text>
          </View>
        ))}
      </View>
    </CardFace>
  );
}

const styles = StyleSheet.create({
  short: { padding: space.gutter },
  question: { gap: space.xs, borderTopWidth: 1 },
  words: { fontFamily: fonts.medium },
});
