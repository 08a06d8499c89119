import { useRouter } from 'expo-router';

import SettingsButton from '@/components/navigation/SettingsButton';
import {
  Button,
  Card,
  EmptyState,
  LoadingState,
  Note,
  QueryState,
  Screen,
  Text,
  Waves,
} from '@/components/ui';
import { useApplication } from '@/hooks/useApplication';
import { useApplicationChange } from '@/hooks/useApplicationChange';
import { useWelcomeOnApproval } from '@/hooks/useWelcomeOnApproval';
import { verificationApi } from '@/src/api/verification';

import SocialCode from './SocialCode';

function Pending({ application: { socialCode, socialUrl } }) {
  return (
    <>
      <EmptyState
        icon="hourglass-outline"
        title="Your application is pending"
        message="A reviewer is checking your ID and social account. We’ll e-mail you the decision, so there’s no need to wait here."
      />
      <Card title="Until then">
        <SocialCode code={socialCode}>Keep this code on {socialUrl}</SocialCode>
      </Card>
    </>
  );
}

function Rejected({ application: { reason } }) {
  return (
    <>
      <EmptyState
        icon="document-text-outline"
        tone="warning"
        title="We couldn’t approve you this time"
        message="Your profile is just as you left it, and you’re welcome to apply again straight away."
      />
      <Card title="The reason">
        <Text>{reason}</Text>
      </Card>
    </>
  );
}

// Any other state lasts only until the session's step catches up and moves on.
const BY_STATE = { pending: Pending, rejected: Rejected };

export default function ScreeningStatus() {
  const router = useRouter();
  const query = useApplication();
  const again = useApplicationChange(verificationApi.applyAgain);
  const Outcome = BY_STATE[query.data?.state];
  useWelcomeOnApproval();

  return (
    <Screen
      backdrop={<Waves />}
      eyebrow="Your application"
      title="Screening"
      trailing={<SettingsButton />}
      footer={
        Outcome === Rejected && (
          <>
            {again.error && <Note tone="error">{again.error.message}</Note>}
            <Button
              label="Apply again"
              busy={again.isPending}
              needsConnection
              onPress={() => again.mutate()}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {(application) => (Outcome ? <Outcome application={application} /> : <LoadingState />)}
      </QueryState>
      <Button
        variant="secondary"
        icon="person-outline"
        label="See or edit my profile"
        onPress={() => router.push('/join/reveal')}
      />
    </Screen>
  );
}
