import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';
import { MATCHES_PATH } from '@/src/utils/matches';

/** Never says how it ended. `partner` is unknown when the match was over before it was opened. */
export default function MatchEnded({ partner }) {
  const report = partner
    ? { pathname: '/member/report', params: { targetId: partner.id } }
    : '/member/ended';
  const leave = () => router.dismissTo(MATCHES_PATH);

  return (
    <Screen
      back={leave}
      footer={
        <Button
          label="Report a problem"
          icon="flag-outline"
          variant="plain"
          compact
          needsConnection
          onPress={() => router.push(report)}
        />
      }
    >
      <EmptyState
        title="This match has ended"
        message="Not every match becomes a date. Anything you had planned is off, and new picks arrive each morning."
      >
        <Button label="Back to Matches" variant="secondary" onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
