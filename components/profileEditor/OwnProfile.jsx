import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import SettingsButton from '@/components/navigation/SettingsButton';
import ProfileView from '@/components/profile/ProfileView';
import { Button, Card, ListRow, Note, QueryState, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useOwnProfile } from '@/hooks/useOwnProfile';

import BioActions from './BioActions';
import EditLinks from './EditLinks';

const TIERS = { free: 'Free', paid: 'Paid, with chat and date proposals' };

export default function OwnProfile() {
  const router = useRouter();
  const { membership } = useSession();
  const query = useOwnProfile();

  return (
    <Screen eyebrow="As others see you" title="Profile" trailing={<SettingsButton />}>
      <QueryState query={query}>
        {({ profile, bioEdited }) => (
          <>
            {profile.photos.length === 0 && (
              <Note
                tone="warning"
                title="Your profile has no photo"
                action={
                  <Button
                    compact
                    label="Add a photo"
                    onPress={() => router.push('/account/profile/photos')}
                  />
                }
              >
                People like to see who they’d be meeting.
              </Note>
            )}
            <ProfileView profile={profile} bioActions={<BioActions bioEdited={bioEdited} />}>
              <EditLinks />
            </ProfileView>
          </>
        )}
      </QueryState>
      <Card style={styles.membership}>
        <ListRow
          icon="diamond-outline"
          label="Membership"
          detail={TIERS[membership?.tier]}
          onPress={() => router.push('/account/membership')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  membership: { paddingVertical: space.sm },
});
