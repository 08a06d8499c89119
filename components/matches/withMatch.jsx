import { useLocalSearchParams } from 'expo-router';

import WhenLoaded from '@/components/navigation/WhenLoaded';
import { useMatch } from '@/hooks/useMatch';
import { MATCHES_PATH } from '@/src/utils/matches';

import MatchEnded from './MatchEnded';

/** Gives a screen the live `match` that its route names, and stands in while there is none. */
export default function withMatch(MatchScreen) {
  return function MatchRoute() {
    const { id } = useLocalSearchParams();
    const query = useMatch(id);

    if (query.hasEnded) return <MatchEnded partner={query.data?.partner} />;
    return (
      <WhenLoaded query={query} back={MATCHES_PATH} title="Match">
        {(match) => <MatchScreen key={id} match={match} />}
      </WhenLoaded>
    );
  };
}
