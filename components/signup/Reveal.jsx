import { useRouter } from 'expo-router';

import SettingsButton from '@/components/navigation/SettingsButton';
import ProfileView from '@/components/profile/ProfileView';
import BioActions from '@/components/profileEditor/BioActions';
import EditLinks from '@/components/profileEditor/EditLinks';
import { Button, QueryState, Screen, Text, Waves } from '@/components/ui';
import { HOME_BY_STEP } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';
import { useOwnProfile } from '@/hooks/useOwnProfile';

import BioSpotlight from './BioSpotlight';

export default function Reveal() {
  const router = useRouter();
  const { step } = useSession();
  const query = useOwnProfile();

  return (
    <Screen
      backdrop={<Waves />}
      eyebrow="Your profile"
      title="Here you are"
      trailing={<SettingsButton />}
      footer={
        <Button
          label={step === 'screening' ? 'Back to my application' : 'Continue to verification'}
          onPress={() => router.dismissTo(HOME_BY_STEP[step])}
        />
      }
    >
      <QueryState query={query}>
        {({ profile, bioEdited }) => (
          <>
            <BioSpotlight profile={profile}>
              <BioActions bioEdited={bioEdited} />
            </BioSpotlight>
            <Text variant="small" color="secondary" centered>
              This is how others will see you.
            </Text>
            <ProfileView profile={{ ...profile, bio: null }} />
            <EditLinks />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
