import { Badge, Countdown } from '@/components/ui';
import { useDeadline } from '@/hooks/useDeadline';

export default function TimeLeftBadge({ until, ...badge }) {
  const hasPassed = useDeadline(until);
  const timeLeft = (
    <>
      <Countdown until={until} /> left
    </>
  );
  return <Badge icon="time-outline" label={hasPassed ? 'Expired' : timeLeft} {...badge} />;
}
