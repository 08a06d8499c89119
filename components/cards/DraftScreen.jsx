import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import NothingToDo from '@/components/matches/NothingToDo';
import withMatch from '@/components/matches/withMatch';
import { Button, Note, QueryState, Row, Screen, Text, Waves } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCardDraft } from '@/hooks/useCardDraft';
import { matchPath } from '@/src/utils/matches';

import CardFan from './CardFan';
import DealtCard from './DealtCard';
import QuestionCard from './QuestionCard';

function DraftScreen({ match }) {
  const { partner } = match;
  const { draft, regenerate, send, isOnItsWay } = useCardDraft(match);
  const card = draft.data;
  const { error } = send.submittedAt > regenerate.submittedAt ? send : regenerate;

  if (!match.can.sendCard && !isOnItsWay) {
    return (
      <NothingToDo
        match={match}
        picture={<CardFan />}
        title={`Your card is with ${partner.nickname}`}
        message="You can send another as soon as it’s answered."
      />
    );
  }

  const footer = card && (
    <>
      {error && <Note tone="error">{error.message}</Note>}
      <Row>
        <Button
          label="New questions"
          variant="secondary"
          needsConnection
          disabled={card.regenerated || regenerate.isPending || isOnItsWay}
          onPress={() => regenerate.mutate(card.id)}
        />
        <Button
          label="Send"
          icon="paper-plane"
          needsConnection
          busy={isOnItsWay}
          disabled={regenerate.isPending}
          onPress={() => send.mutate(card.id)}
          style={styles.send}
        />
      </Row>
    </>
  );

  return (
    <Screen
      back={matchPath(match)}
      title="Question card"
      subtitle="Only you can see this draft"
      backdrop={<Waves />}
      footer={footer}
      contentStyle={styles.table}
    >
      <QueryState query={draft}>
        {({ regenerated }) => (
          <>
            <DealtCard
              key={regenerated}
              beneath={regenerated ? 1 : 2}
              isLeaving={send.isSuccess}
              onGone={() => router.dismissTo(matchPath(match))}
            >
              <QuestionCard card={card} partner={partner} caption="Written from their profile" />
            </DealtCard>
            <Text aria-live="polite" variant="caption" color="secondary" centered>
              {regenerated
                ? 'That was your one swap for this card.'
                : 'Not quite right? You can swap all three, once.'}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export default withMatch(DraftScreen);

const styles = StyleSheet.create({
  table: { justifyContent: 'center', gap: space.gutter },
  send: { flex: 1 },
});
