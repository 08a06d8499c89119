import { Screen } from '@/components/ui';

import AccountLinks from './AccountLinks';
import LeaveService from './LeaveService';
import NotificationSwitches from './NotificationSwitches';

export default function Settings() {
  return (
    <Screen back title="Settings">
      <NotificationSwitches />
      <AccountLinks />
      <LeaveService />
    </Screen>
  );
}
