import TalkingPoints, {
  TALKING_POINTS_TITLE,
  talkingPointsOn,
} from '@/components/cards/TalkingPoints';
import { Card, QueryState, Text } from '@/components/ui';
import { useCards } from '@/hooks/useCards';

export default function DateTopics({ match }) {
  const query = useCards(match.id);
  return (
    <Card title={TALKING_POINTS_TITLE}>
      <QueryState query={query}>
        {({ cards }) =>
          talkingPointsOn(cards).length > 0 ? (
            <TalkingPoints cards={cards} partner={match.partner} />
          ) : (
            <Text variant="small" color="secondary">
              Swap a question card before you meet, and the answers will be waiting here.
            </Text>
          )
        }
      </QueryState>
    </Card>
  );
}
