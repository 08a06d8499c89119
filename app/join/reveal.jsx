import { Screen } from '@/components/ui';

export default function RevealRoute() {
  return <Screen title="Reveal" />;
}
