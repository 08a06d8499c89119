import { Screen } from '@/components/ui';

export default function ReviewRoute() {
  return <Screen title="Review" />;
}
