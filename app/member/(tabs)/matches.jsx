import { Screen } from '@/components/ui';

export default function MatchesRoute() {
  return <Screen title="Matches" />;
}
