import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { chaptersOf, poseQuestions } from '@/components/signup/questions';
import { Card, Icon, Screen, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';

function AnswerRow({ question: { key, prompt, answer } }) {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.push(`/account/profile/answers/${key}`)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" color="quiet">
          {prompt}
        </Text>
        <Text variant="strong" color={answer ? 'text' : 'accent'}>
          {answer ?? 'Add an answer'}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="quiet" />
    </Touchable>
  );
}

export default function AnswerList({ own, questionnaire }) {
  return (
    <Screen back title="Your answers">
      <Text variant="small" color="secondary">
        {own.bioEdited
          ? 'Your answers shape your next picks. We’ll ask before touching the bio you edited.'
          : 'Your answers shape your next picks, and your bio is rewritten to match.'}
      </Text>
      {chaptersOf(poseQuestions(questionnaire, own.answers)).map(({ name, steps }) => (
        <Card key={name} title={name}>
          {steps.map((question) => (
            <AnswerRow key={question.key} question={question} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  words: { flex: 1 },
});
