import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import NoticeList from '@/components/notices/NoticeList';
import { Button, EmptyState, GradientHeader, QueryState, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLiveMatches } from '@/hooks/useLiveMatches';

import MatchRow from './MatchRow';

const waitingFirst = (matches) =>
  [...matches].sort((one, other) => other.needsAttention - one.needsAttention);

function summarise(matches = []) {
  const waiting = matches.filter((match) => match.needsAttention).length;
  if (waiting === 0) return '48 hours to turn a match into a date';
  return waiting === 1 ? 'One is waiting for you' : `${waiting} are waiting for you`;
}

const noMatches = (
  <EmptyState
    icon="heart-outline"
    title="No matches just now"
    message="When you and one of your picks both want a date, you’ll find them here."
  >
    <Button
      label="See today’s picks"
      variant="secondary"
      onPress={() => router.navigate('/member/today')}
    />
  </EmptyState>
);

export default function MatchList() {
  const query = useLiveMatches();
  return (
    <Screen
      header={<GradientHeader title="Matches" subtitle={summarise(query.data)} />}
      contentStyle={styles.list}
    >
      <NoticeList />
      <QueryState query={query} empty={noMatches}>
        {(matches) =>
          waitingFirst(matches).map((match) => <MatchRow key={match.id} match={match} />)
        }
      </QueryState>
      <Button
        label="Recently ended"
        icon="archive-outline"
        variant="plain"
        compact
        needsConnection
        onPress={() => router.navigate('/member/ended')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.lg },
});
