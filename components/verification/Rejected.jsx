import { Button, Note, Text, WizardFrame } from '@/components/ui';
import { useApplicationChange } from '@/hooks/useApplicationChange';
import { verificationApi } from '@/src/api/verification';

export default function Rejected({ application, ...frame }) {
  const { mutate, isPending, error } = useApplicationChange(verificationApi.applyAgain);

  return (
    <WizardFrame
      title="We couldn’t approve you this time"
      footer={
        <>
          {error && <Note tone="error">{error.message}</Note>}
          <Button label="Apply again" busy={isPending} needsConnection onPress={() => mutate()} />
        </>
      }
      {...frame}
    >
      <Note tone="warning" title="The reason">
        {application.reason}
      </Note>
      <Text variant="small" color="secondary">
        Your profile is just as you left it, and you’re welcome to apply again straight away.
      </Text>
    </WizardFrame>
  );
}
