import { Screen } from '@/components/ui';

export default function QuestionsRoute() {
  return <Screen title="Questions" />;
}
