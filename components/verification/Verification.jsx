import { Redirect, useRouter } from 'expo-router';

import SettingsButton from '@/components/navigation/SettingsButton';
import WhenLoaded from '@/components/navigation/WhenLoaded';
import { Waves } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useApplication } from '@/hooks/useApplication';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useWelcomeOnApproval } from '@/hooks/useWelcomeOnApproval';

import VerificationForm from './VerificationForm';

export default function Verification() {
  const router = useRouter();
  const { step } = useSession();
  const query = useApplication();
  const back = () => router.replace('/join/reveal');
  useHardwareBack(back);
  useWelcomeOnApproval();
  if (step === 'screening') return <Redirect href="/join/status" />;

  const frame = { back, title: 'Verification', backdrop: <Waves />, trailing: <SettingsButton /> };
  return (
    <WhenLoaded query={query} {...frame}>
      {(application) => <VerificationForm application={application} {...frame} />}
    </WhenLoaded>
  );
}
