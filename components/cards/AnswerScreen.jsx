import { useState } from 'react';

import NothingToDo from '@/components/matches/NothingToDo';
import withMatch from '@/components/matches/withMatch';
import { LoadingState, QueryState, Screen } from '@/components/ui';
import { useCards } from '@/hooks/useCards';
import { matchPath } from '@/src/utils/matches';

import AnswerForm from './AnswerForm';
import AnswersSent from './AnswersSent';
import CardFan from './CardFan';

function AnswerScreen({ match }) {
  const query = useCards(match.id);
  const { cards, toAnswer, maxAnswerLength } = query.data ?? {};
  // The screen stays with its card once that is answered, even if the next arrives at once.
  const [cardId, setCardId] = useState(null);
  if (toAnswer && !cardId) setCardId(toAnswer.id);
  const card = cards?.find(({ id }) => id === cardId);

  if (card?.state === 'answered') return <AnswersSent match={match} />;
  if (card) return <AnswerForm match={match} card={card} maxLength={maxAnswerLength} />;
  if (cards && !query.isFetching) {
    return (
      <NothingToDo
        match={match}
        picture={<CardFan />}
        title="Nothing to answer"
        message={`We’ll tell you when ${match.partner.nickname} sends a card.`}
      />
    );
  }
  return (
    <Screen back={matchPath(match)} title="Question card">
      <QueryState query={query}>{() => <LoadingState />}</QueryState>
    </Screen>
  );
}

export default withMatch(AnswerScreen);
