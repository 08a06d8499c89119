import { Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import AccountLinks from './AccountLinks';
import LeaveService from './LeaveService';
import NotificationSwitches from './NotificationSwitches';

export default function Settings() {
  const { user } = useSession();
  return (
    <Screen back title="Settings">
      <NotificationSwitches />
      <AccountLinks />
      {user?.status !== 'left' && <LeaveService />}
    </Screen>
  );
}
