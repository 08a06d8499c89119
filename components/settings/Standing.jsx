import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import RedirectHome from '@/components/navigation/RedirectHome';
import { Button, EmptyState, ListRow, Note, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRejoin } from '@/hooks/useRejoin';
import { formatDate } from '@/src/utils/dates';

import AccountLinks from './AccountLinks';
import { WHAT_IS_ERASED } from './erasure';
import RenewalReminder from './RenewalReminder';

const RECHECK_MS = 30_000;

const STANDINGS = {
  suspended: {
    cause: 'A suspension',
    icon: 'pause-circle-outline',
    tone: 'warning',
    title: 'Your account is suspended',
    message:
      'We’re looking into a possible breach of the house rules. Until a reviewer decides, your picks and matches are paused, and any coming date is cancelled.',
  },
  expelled: {
    cause: 'Removal',
    icon: 'ban-outline',
    tone: 'error',
    title: 'You’ve been removed from Sumire',
    message:
      'A reviewer found that you broke the house rules. Your profile is hidden, your matches have ended, and you can’t apply again.',
  },
  left: {
    cause: 'Leaving',
    title: 'You’ve left Sumire',
    message: 'You’re welcome back at any time, and would be screened again like any new member.',
  },
};

function ApplyAgain() {
  const { mutate, isPending, error } = useRejoin();
  return (
    <>
      {error && <Note tone="error">{error.message}</Note>}
      <Button label="Apply again" busy={isPending} needsConnection onPress={() => mutate()} />
    </>
  );
}

export default function Standing() {
  const router = useRouter();
  const { step, user, refresh } = useSession();

  // A suspended member has no socket to hear the reviewer's decision on.
  useEffect(() => {
    if (step !== 'suspended') return undefined;
    const recheck = setInterval(refresh, RECHECK_MS);
    return () => clearInterval(recheck);
  }, [step, refresh]);

  if (!STANDINGS[step]) return <RedirectHome />;

  const { cause, ...explanation } = STANDINGS[step];
  return (
    <Screen footer={step === 'left' && <ApplyAgain />}>
      <EmptyState {...explanation} />
      <RenewalReminder cause={cause} />
      {user.eraseAt && (
        <Note icon="trash">
          On {formatDate(user.eraseAt)} we erase {WHAT_IS_ERASED}.
        </Note>
      )}
      <AccountLinks>
        <ListRow
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/account/settings')}
        />
      </AccountLinks>
    </Screen>
  );
}
