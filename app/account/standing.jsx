import { Screen } from '@/components/ui';

export default function StandingRoute() {
  return <Screen title="Standing" />;
}
