import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import NothingToDo from '@/components/matches/NothingToDo';
import withMatch from '@/components/matches/withMatch';
import { Button, Note, QueryState, Screen, Text, Waves } from '@/components/ui';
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
      <Button
        label="Send this card"
        icon="paper-plane"
        needsConnection
        busy={isOnItsWay}
        disabled={regenerate.isPending}
        onPress={() => send.mutate(card.id)}
      />
      <Button
        label={card.regenerated ? 'New questions used' : 'New questions, once'}
        icon="shuffle"
        variant="plain"
        compact
        needsConnection
        busy={regenerate.isPending}
        disabled={card.regenerated || isOnItsWay}
        onPress={() => regenerate.mutate(card.id)}
        style={styles.regenerate}
      />
    </>
  );

  return (
    <Screen
      back={matchPath(match)}
      title="Question card"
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
            <Text variant="caption" color="secondary" centered>
              Only you can see this card until you send it.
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
  regenerate: { marginVertical: -space.xs },
});
