import { ConfirmDialog } from '@/components/ui';
import { useMatches } from '@/hooks/useMatches';
import { usePushPermission } from '@/hooks/usePushPermission';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** Explains notifications once before the system asks, and registers the device that allows them. */
export default function PushPrompt() {
  const { pushToken, shouldAsk, answer } = usePushPermission();
  usePushRegistration(pushToken);
  // A new match's sheet goes first.
  const isClear = Boolean(useMatches().data?.every(({ seen }) => seen));

  return (
    <ConfirmDialog
      visible={shouldAsk && isClear && answer.isIdle}
      icon="notifications"
      title="Don’t miss a match"
      message="A match gives you 48 hours to fix a date. We can tell you about new matches, question cards, proposals and bookings. Notifications never show a name or a message."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={() => answer.mutate(true)}
      onCancel={() => answer.mutate(false)}
    />
  );
}
