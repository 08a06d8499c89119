import { Note } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { formatDate } from '@/src/utils/dates';

/** `cause` is what a member might take to have stopped the payments, such as "Leaving". */
export default function RenewalReminder({ cause }) {
  const { membership } = useSession();
  const renews = membership?.autoRenew;
  return (
    <Note tone={renews ? 'warning' : 'accent'} title={`${cause} does not cancel a renewal`}>
      {renews
        ? `Your membership renews on ${formatDate(membership.currentPeriodEnd)} unless you cancel it in your app store.`
        : 'A paid membership renews until it is cancelled in your app store.'}
    </Note>
  );
}
