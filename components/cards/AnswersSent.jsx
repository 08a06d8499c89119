import { router } from 'expo-router';

import NothingToDo from '@/components/matches/NothingToDo';
import { Button } from '@/components/ui';
import { matchPath } from '@/src/utils/matches';

import CardFan from './CardFan';

export default function AnswersSent({ match }) {
  const { partner, can } = match;
  const offer = can.sendCard ? ' Curious too? We’ll write three questions for you to ask.' : '';
  return (
    <NothingToDo
      match={match}
      picture={<CardFan />}
      title="Answers sent"
      message={`${partner.nickname} can read them now.${offer}`}
    >
      {can.sendCard && (
        <Button
          label="Send a card back"
          icon="albums"
          needsConnection
          onPress={() => router.replace(matchPath(match, 'card'))}
        />
      )}
    </NothingToDo>
  );
}
