import { useLocalSearchParams, useRouter } from 'expo-router';

import ProfileView from '@/components/profile/ProfileView';
import { Button, EmptyState, Note, QueryState, Screen } from '@/components/ui';
import { useDecidePick } from '@/hooks/useDecidePick';
import { useGoBack } from '@/hooks/useGoBack';
import { usePicks } from '@/hooks/usePicks';

import DecisionButtons from './DecisionButtons';
import { DECISION_LOOKS } from './decisions';
import TimeLeftBadge from './TimeLeftBadge';

export default function PickProfile() {
  const { id } = useLocalSearchParams();
  const router = useRouter();
  const goBack = useGoBack('/member/today');
  const query = usePicks();
  const decidePick = useDecidePick();
  const pick = query.data?.picks.find((each) => each.id === id);

  if (!pick) {
    return (
      <Screen back={goBack}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              title="No longer among your picks"
              message="Picks last until the next ones arrive."
            >
              <Button label="Back to Today" variant="secondary" onPress={goBack} />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  function decide(action) {
    decidePick(pick, action);
    goBack();
  }

  const { profile, reason } = pick;
  const look = DECISION_LOOKS[pick.action];
  const footer = look ? (
    <Note icon={look.icon} title={look.outcome}>
      {look.aftermath}
    </Note>
  ) : (
    <DecisionButtons onDecide={decide} />
  );

  return (
    <Screen
      narrow
      back={goBack}
      title={profile.nickname}
      trailing={!look && <TimeLeftBadge until={query.data.refreshAt} tone="accent" />}
      footer={footer}
    >
      <ProfileView profile={profile}>
        <Note icon="sparkles" title="Why we picked them">
          {reason}
        </Note>
      </ProfileView>
      <Button
        label="Report this profile"
        icon="flag-outline"
        variant="plain"
        compact
        needsConnection
        onPress={() =>
          router.push({
            pathname: '/member/report',
            params: { targetId: profile.id, name: profile.nickname },
          })
        }
      />
    </Screen>
  );
}
