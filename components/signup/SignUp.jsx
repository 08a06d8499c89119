import { Redirect } from 'expo-router';

import SettingsButton from '@/components/navigation/SettingsButton';
import WhenLoaded from '@/components/navigation/WhenLoaded';
import { Waves } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useProfileForm } from '@/hooks/useProfileForm';

import Wizard from './Wizard';

export default function SignUp() {
  const { step } = useSession();
  const form = useProfileForm();
  if (form.data?.own.profile && step !== 'questions') return <Redirect href="/join/reveal" />;

  return (
    <WhenLoaded query={form} backdrop={<Waves />} trailing={<SettingsButton />}>
      {(loaded) => <Wizard {...loaded} />}
    </WhenLoaded>
  );
}
