import { View } from 'react-native';

import PushOffNote from '@/components/notices/PushOffNote';
import { Card, QueryState, SwitchRow, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useNotificationTopics } from '@/hooks/useNotificationTopics';
import { useTopicSwitch } from '@/hooks/useTopicSwitch';

function TopicSwitch({ topic }) {
  const control = useTopicSwitch(topic);
  return <SwitchRow label={topic.label} detail={topic.hint} needsConnection {...control} />;
}

export default function NotificationSwitches() {
  const { step } = useSession();
  const query = useNotificationTopics();
  return (
    <Card title="Notifications">
      {step === 'member' && <PushOffNote />}
      <View>
        <QueryState query={query}>
          {(topics) => topics.map((topic) => <TopicSwitch key={topic.key} topic={topic} />)}
        </QueryState>
      </View>
      <Text variant="caption" color="quiet">
        We always tell you if a date is cancelled or has no table, or if we remove something you
        posted.
      </Text>
    </Card>
  );
}
