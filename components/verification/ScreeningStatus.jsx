import { useRouter } from 'expo-router';

import SettingsButton from '@/components/navigation/SettingsButton';
import { Button, Mark, QueryState, Screen, Waves } from '@/components/ui';
import { useApplication } from '@/hooks/useApplication';
import { useWelcomeOnApproval } from '@/hooks/useWelcomeOnApproval';

import Pending from './Pending';
import Rejected from './Rejected';

// Any other state lasts only until the session's step catches up and leads away.
const BY_STATE = { pending: Pending, rejected: Rejected };

export default function ScreeningStatus() {
  const router = useRouter();
  const { data: application, error, refetch } = useApplication();
  useWelcomeOnApproval();

  const header = { leading: <Mark size={36} />, trailing: <SettingsButton /> };
  const Status = BY_STATE[application?.state];
  if (!Status) {
    return (
      <Screen backdrop={<Waves />} {...header}>
        <QueryState query={{ error, refetch }} />
      </Screen>
    );
  }

  return (
    <Status
      application={application}
      eyebrow="Screening"
      below={
        <Button
          variant="secondary"
          icon="person-outline"
          label="See or edit my profile"
          onPress={() => router.push('/join/reveal')}
        />
      }
      {...header}
    />
  );
}
