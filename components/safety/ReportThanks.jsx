import { Button, EmptyState, Note, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

export default function ReportThanks() {
  const goBack = useGoBack('/member/today');
  return (
    <Screen
      footer={
        <>
          <Note icon="call">If you are in danger, call the police. In Japan, dial 110.</Note>
          <Button label="Done" onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title="Thank you for telling us"
        message="A reviewer will read your report. You won’t be shown to each other again, and they won’t be told who reported them."
      />
    </Screen>
  );
}
