import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

const TIERS = { free: 'Free', paid: 'Paid' };

/** What stays open to a member at any status. `children` are further rows, above Sign out. */
export default function AccountLinks({ children }) {
  const router = useRouter();
  const { user, membership, signOut } = useSession();
  return (
    <Card title="Account">
      <View>
        <ListRow
          icon="diamond-outline"
          label="Membership"
          detail={TIERS[membership?.tier]}
          onPress={() => router.push('/account/membership')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label="House rules"
          onPress={() => router.push('/account/house-rules')}
        />
        {children}
        <ListRow
          icon="log-out-outline"
          label="Sign out"
          detail={user?.email}
          trailing={false}
          onPress={signOut}
        />
      </View>
    </Card>
  );
}
