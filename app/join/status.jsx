import { Screen } from '@/components/ui';

export default function StatusRoute() {
  return <Screen title="Status" />;
}
