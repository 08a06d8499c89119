import { Button, Note } from '@/components/ui';
import { usePushPermission } from '@/hooks/usePushPermission';

/** The way back for a member who turned notifications down. Nothing if they are on. */
export default function PushOffNote() {
  const { isOff, answer } = usePushPermission();
  if (!isOff) return null;
  if (answer.data === false) {
    return (
      <Note icon="notifications-off">
        Allow notifications for Sumire in your device’s settings.
      </Note>
    );
  }

  return (
    <Note
      icon="notifications-off"
      action={
        <Button
          compact
          variant="secondary"
          label="Turn on notifications"
          busy={answer.isPending}
          onPress={() => answer.mutate(true)}
        />
      }
    >
      Notifications are off on this device, so news waits until you open Sumire.
    </Note>
  );
}
