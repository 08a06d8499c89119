import { View } from 'react-native';

import { Card, ListRow } from '@/components/ui';

export default function Benefits({ isPaid }) {
  return (
    <Card title={isPaid ? 'Unlocked for you' : 'Membership unlocks'}>
      <View>
        <ListRow icon="restaurant" label="Date proposals" detail="Offer a time and a restaurant" />
        <ListRow icon="chatbubbles" label="Chat" detail="Talk with all your matches" />
      </View>
    </Card>
  );
}
