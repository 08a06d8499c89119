import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, ListRow, QueryState, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useEndedMatches } from '@/hooks/useEndedMatches';
import { formatDay } from '@/src/utils/dates';

function EndedMatch({ match: { partner, endedAt } }) {
  const router = useRouter();
  const name = partner.nickname ?? 'Former member';
  const params = { targetId: partner.id, name: partner.nickname ?? '' };
  return (
    <Card style={styles.match}>
      <ListRow
        label={name}
        detail={`Ended ${formatDay(endedAt)}`}
        trailing={
          <Button
            label="Report"
            aria-label={`Report ${name}`}
            icon="flag-outline"
            variant="secondary"
            compact
            needsConnection
            onPress={() => router.push({ pathname: '/member/report', params })}
          />
        }
      />
    </Card>
  );
}

export default function EndedMatches() {
  const query = useEndedMatches();
  return (
    <Screen back="/member/matches" title="Ended matches">
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="time-outline"
            title="None have ended lately"
            message="A match is listed here for 30 days after it ends, in case you need to report something."
          />
        }
      >
        {(matches) => (
          <>
            <Text variant="small" color="secondary">
              These ended in the last 30 days. If someone broke the house rules, you can still tell
              us.
            </Text>
            {matches.map((match) => (
              <EndedMatch key={match.id} match={match} />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  match: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
